import { CONTENT_TYPES, type ContentReference } from '../taxonomy';

/** Parses "<type>:<id>", the form used by article links and knowledge base citations. */
export function parseContentReference(text: string): ContentReference | undefined {
  const [typeName, id] = text.split(':');
  const type = CONTENT_TYPES.find((contentType) => contentType === typeName);
  return type && id ? { type, id } : undefined;
}
