import { findAcupointMentions } from '../acupoints/mentions';
import { groupBy } from '../arrays';
import { conditions } from '../library/conditions';
import { oils, singleOils } from '../library/oils';
import { memoize } from '../memoize';
import type { ContentType } from '../taxonomy';
import { removeOverlaps } from '../text/textRanges';
import { createNameMatcher, type NameEntry } from './nameMatcher';
import { isOilInContext } from './oilContext';
import type { Mention } from './types';

const ABBREVIATION = /^[A-Z]{3,}/;
/** A condition's alias is linked only if it names a complaint; "cold" or "long periods" may not. */
const COMPLAINT_ALIAS =
  /(?:itis|osis|rrho?ea|[a-z]{4}ia|ism|[a-z]tension|aches?|rrhoids?|menopause)$|\b(?:pain|cramps?|infection|sickness|syndrome|disease|cough|bites|reflux|indigestion|vertigo|palsy|nightmares|hot fl[au]shes|head cold|frozen shoulder|tennis elbow|(?:blocked|stuffy) nose)$/;

function createEntries(type: ContentType, id: string, names: string[]): NameEntry[] {
  // A single Chinese character is usually part of another word.
  return names
    .filter((name) => name.length > 1)
    .map((name) => ({ type, id, name, requiredPrefix: ABBREVIATION.exec(name)?.[0] }));
}

/** A species that yields several oils, such as Citrus aurantium, identifies none of them. */
function listLatinEntries(): NameEntry[] {
  return [...groupBy(singleOils.getAll(), ({ latinName }) => latinName).values()]
    .filter((group) => group.length === 1)
    .flat()
    .flatMap(({ id, latinName }) => createEntries('oil', id, [latinName]));
}

const getMatcher = memoize(() =>
  createNameMatcher([
    ...oils.getAll().flatMap((oil) => createEntries('oil', oil.id, [oil.name, oil.chineseName])),
    ...oils.getAll().flatMap(({ id, aliases }) => createEntries('oil', id, [id, ...aliases])),
    ...listLatinEntries(),
    ...conditions
      .getAll()
      .flatMap(({ id, name, medicalName, chineseName }) =>
        createEntries('condition', id, [name, `${name}s`, id, medicalName, chineseName]),
      ),
    ...conditions.getAll().flatMap(({ id, aliases }) => {
      const safeAliases = aliases.filter(
        (alias) => ABBREVIATION.test(alias) || COMPLAINT_ALIAS.test(alias),
      );
      return createEntries('condition', id, safeAliases);
    }),
  ]),
);

/** Finds oils, blends, conditions and acupoints in `text`, in text order and without overlaps. */
export function findMentions(text: string): Mention[] {
  const nameMentions = getMatcher()(text).filter(
    (mention, index, mentions) =>
      mention.type !== 'oil' ||
      isOilInContext(text, mention, { previous: mentions[index - 1], next: mentions[index + 1] }),
  );
  const acupointMentions = findAcupointMentions(text).map(
    ({ acupointId, start, end }): Mention => ({ type: 'acupoint', id: acupointId, start, end }),
  );
  return removeOverlaps([...acupointMentions, ...nameMentions]);
}
