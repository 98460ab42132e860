import type { Mention } from '../mentions/types';
import type { ContentType } from '../taxonomy';

/** Vocabularies match these words, which also keeps "tea tree" from reading as "tea". */
const PLACEHOLDERS: Partial<Record<ContentType, string>> = {
  oil: ' oilname ',
  acupoint: ' pointname ',
};

/** Replaces the oils and acupoints among `mentions` with placeholders. */
export function maskNames(text: string, mentions: readonly Mention[]): string {
  return mentions.reduceRight((masked, { type, start, end }) => {
    const placeholder = PLACEHOLDERS[type];
    return placeholder ? masked.slice(0, start) + placeholder + masked.slice(end) : masked;
  }, text);
}
