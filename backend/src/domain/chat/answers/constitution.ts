import { formatList } from '@fragrant-path/knowledge/formatting';
import { terms as glossary } from '@fragrant-path/knowledge/library/articles';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import { citeRecords } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { CONSTITUTION_CONCEPTS } from '../content';
import { canShowRecipe } from '../reading/person';
import type { Question } from '../reading/question';
import { formatOils, joinSentences, uncapitalize } from '../wording';
import { listSuitableOils } from './remedy';

export function answerConstitution({ has, person }: Question): Answer | undefined {
  const concept =
    has('body-type') || has('food') || has('habits') ? CONSTITUTION_CONCEPTS.find(has) : undefined;
  if (!concept) {
    if (!has('body-type')) return undefined;
    const { definition } = glossary.getById('constitution');
    const names = constitutions.getAll().map(({ name }) => uncapitalize(name));
    return {
      paragraphs: [
        !has('enumeration') && definition,
        `TCM describes nine body types, or constitutions: ${formatList(names)}. They are tendencies, not illnesses.`,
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
