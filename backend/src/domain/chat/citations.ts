import type { Citation } from '@fragrant-path/knowledge/api/contract';
import { capitalize, formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles, terms } from '@fragrant-path/knowledge/library/articles';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { parseContentReference } from '@fragrant-path/knowledge/library/references';
import type { ContentType } from '@fragrant-path/knowledge/taxonomy';

const TITLE_GETTERS: Record<ContentType, (id: string) => string> = {
  oil: (id) => oils.getById(id).name,
  condition: (id) => conditions.getById(id).name,
  acupoint: (id) => formatAcupointName(acupoints.getById(id)),
  article: (id) => articles.getById(id).title,
  term: (id) => capitalize(terms.getById(id).name),
};

export function citeRecords(type: ContentType, records: readonly { id: string }[]): Citation[] {
  return records.map(({ id }) => ({ title: TITLE_GETTERS[type](id), ref: `${type}:${id}` }));
}

/** Cites library records given as "<type>:<id>". */
export function citeRefs(...refs: string[]): Citation[] {
  return refs
    .flatMap((ref) => parseContentReference(ref) ?? [])
    .flatMap((reference) => citeRecords(reference.type, [reference]));
}
