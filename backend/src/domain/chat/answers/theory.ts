import { formatList } from '@fragrant-path/knowledge/formatting';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import type { Term } from '@fragrant-path/knowledge/schemas/article';
import { citeRecords } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { CONSTITUTION_CONCEPTS } from '../content';
import { canShowRecipe } from '../reading/person';
import type { Question } from '../reading/question';
import { formatOils, joinSentences, uncapitalize } from '../wording';
import { listSuitableOils } from './remedy';

const MAX_TERM_COUNT = 3;
/** These frame a question, as in "what is qi in TCM?", and are seldom its subject. */
const FRAMING_TERM_IDS = new Set(['tcm', 'essential-oil', 'pattern', 'channel']);

export function listSpecificTerms({ getTerms }: Question): Term[] {
  return getTerms().filter(({ id }) => !FRAMING_TERM_IDS.has(id));
}

function defineTerms(terms: readonly Term[]): Answer | undefined {
  const [first, ...others] = terms.slice(0, MAX_TERM_COUNT);
  return (
    first && {
      paragraphs: [first.definition, ...others.map(({ definition }) => markOptional(definition))],
      citations: citeRecords('term', [first, ...others]),
      rewordableText: first.definition,
    }
  );
}

export function answerDefinition(question: Question): Answer | undefined {
  const { has } = question;
  if (has('oil-list') || has('benefit') || has('safety')) return undefined;
  const isImplied =
    has('theory') &&
    !has('oil-word') &&
    !has('food') &&
    (listSpecificTerms(question).length > 1 || !question.getComplaint());
  if (!has('definition') && !has('comparison') && !isImplied) return undefined;
  const terms = listSpecificTerms(question);
  if (terms.length > 0) return defineTerms(terms);
  return has('framing-definition') ? defineTerms(question.getTerms().slice(0, 1)) : undefined;
}

/** The last resort for a question that contains a glossary term. */
export function answerTerms(question: Question): Answer | undefined {
  if (question.has('acupoints') && question.has('stated-purpose')) return undefined;
  return (
    defineTerms(listSpecificTerms(question)) ??
    defineTerms(question.getTerms().filter(({ id }) => id === 'channel' || id === 'pattern'))
  );
}

export function answerConstitution({ has, person }: Question): Answer | undefined {
  const concept =
    has('body-type') || has('food') || has('habits') ? CONSTITUTION_CONCEPTS.find(has) : undefined;
  if (!concept) {
    if (!has('body-type')) return undefined;
    const names = constitutions.getAll().map(({ name }) => uncapitalize(name));
    return {
      paragraphs: [
        `TCM describes nine body types, or constitutions: ${formatList(names)}. They are long-term tendencies, not illnesses, and many people are a mixture.`,
        'The Body Type Assessment in this app scores you on all nine. You can also ask me about any of them.',
      ],
      citations: citeRecords('term', [{ id: 'constitution' }]),
    };
  }
  const { name, guidance, traits, food, habits, protocol, articleIds } = constitutions.getById(
    concept.id,
  );
  const oils = canShowRecipe(person) ? listSuitableOils({ protocol }, person) : [];
  const citations = citeRecords('article', [{ id: articleIds[0] }]);
  if (has('food') || has('habits')) {
    return {
      paragraphs: [
        `For ${uncapitalize(name)}, tradition advises the following.`,
        has('food') && joinSentences(...food),
        has('habits') && joinSentences(...habits),
      ],
      citations,
    };
  }
  return {
    paragraphs: [
      `${name}: ${guidance}`,
      markOptional(`Typical signs: ${traits.map(uncapitalize).join('; ')}.`),
      oils.length > 0 &&
        `Oils traditionally chosen for this type: ${formatOils(oils)}, always diluted.`,
      markOptional(joinSentences(...food)),
    ],
    citations: [...citations, ...citeRecords('oil', oils)],
  };
}
