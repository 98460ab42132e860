import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles, terms } from '@fragrant-path/knowledge/library/articles';
import { conditions, isPediatric } from '@fragrant-path/knowledge/library/conditions';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import type { Article } from '@fragrant-path/knowledge/schemas/article';
import { TOPIC_ANSWERS } from '../content';
import { isBackgroundCondition } from '../reading/complaint';

/** A searchable piece of the library. */
export interface Passage {
  text: string;
  /** Names the passage's subject. It is searched, but not shown. */
  title: string;
  /** Library records, as "<type>:<id>". */
  refs: string[];
}

/** Headings, numbered steps, tables and list introductions mean nothing on their own. */
const DEPENDENT_LINE = /^(#|\d|\||$)|:$/;
/** Routines have their cautions in another section, and seasonal advice needs its season. */
const UNQUOTABLE_ARTICLE_ID = /^(acupressure|gua-sha|tuina|living-with)-/;

/** Articles use only links, emphasis and block markers. */
export function stripMarkdown(line: string): string {
  return line.replace(/\[([^\]]+)\]\([^)]+\)/g, '$1').replace(/^[>-] |\*/g, '');
}

function splitArticle({ id, title, body }: Article): Passage[] {
  return body.split(/\n(?=#)/).flatMap((section) => {
    const lines = section.split('\n');
    const heading = section.startsWith('#') ? lines[0] : '';
    return lines
      .filter((line) => !DEPENDENT_LINE.test(line))
      .map((line) => ({
        text: stripMarkdown(line),
        title: `${title} ${heading}`,
        refs: [`article:${id}`],
      }));
  });
}

export function listQuotablePassages(): Passage[] {
  return [
    ...terms.getAll().map(({ id, name, aliases, definition }) => ({
      text: definition,
      title: [name, ...aliases].join(' '),
      refs: [`term:${id}`],
    })),
    ...TOPIC_ANSWERS.filter(({ restriction }) => !restriction).map(
      ({ id, paragraphs, refs = [] }) => ({ text: paragraphs.join(' '), title: id, refs }),
    ),
    ...articles
      .getAll()
      .filter(({ id }) => !UNQUOTABLE_ARTICLE_ID.test(id))
      .flatMap(splitArticle),
  ];
}

/** Omits the conditions that take a diagnosis or a stated person, which loose words cannot imply. */
export function listComplaintPassages(): Passage[] {
  return conditions
    .getAll()
    .filter((condition) => !isPediatric(condition) && !isBackgroundCondition(condition))
    .filter(({ assumedCautions }) => assumedCautions.length === 0)
    .flatMap(({ id, name, aliases, complaintSymptoms }) => {
      const { group, phrases } = symptoms.getById(complaintSymptoms[0]);
      if (group === 'diagnoses') return [];
      return {
        text: phrases.join(' '),
        title: [name, ...aliases].join(' '),
        refs: [`condition:${id}`],
      };
    });
}

export function listLocationPassages(): Passage[] {
  return acupoints
    .getAll()
    .filter(({ school }) => school === 'classical')
    .map(({ id, location }) => ({ text: location, title: 'point', refs: [`acupoint:${id}`] }));
}
