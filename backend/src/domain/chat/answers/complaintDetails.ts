import { formatCount, formatList } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { getIngredients } from '@fragrant-path/knowledge/recipes/ingredients';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import { citeRecords } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { askForAge, canShowRecipe, canSuggestOil } from '../reading/person';
import type { Question } from '../reading/question';
import { formatOil, formatSchedule, joinSentences, uncapitalize } from '../wording';
import { addAssumedCautions, buildRemedy } from './remedy';

function describeWhenToSeeDoctor(condition: Condition): Answer {
  const [mostUrgent, ...others] = condition.seeDoctor;
  return {
    paragraphs: [mostUrgent, ...others.map(markOptional), markOptional(condition.medicineNote)],
    citations: citeRecords('condition', [condition]),
  };
}

function describePersistence(condition: Condition): Answer {
  return mergeAnswers(
    {
      paragraphs: [
        `If ${uncapitalize(condition.name)} is lasting or not improving, see a doctor before you try more oils or points.`,
      ],
    },
    describeWhenToSeeDoctor(condition),
  );
}

/** Answers "when should I see a doctor?", "how do I use them?", "how often?" and "how many drops?". */
export function answerComplaintDetail(question: Question): Answer | undefined {
  const { has, oils, quantities, isAboutSuggestions } = question;
  const asksForDirections =
    (has('amount') || has('usage') || has('frequency')) &&
    (oils.length === 0 || isAboutSuggestions) &&
    !quantities.dilutionPct &&
    !quantities.dropCount &&
    !quantities.carrierMl;
  const reportsPersistence = has('persistence') && isAboutSuggestions && !has('substitute');
  const complaint =
    has('doctor') || reportsPersistence || asksForDirections ? question.getComplaint() : undefined;
  if (!complaint) return undefined;
  const {
    condition,
    patterns: [pattern],
  } = complaint;
  if (has('doctor')) return describeWhenToSeeDoctor(condition);
  if (reportsPersistence) return describePersistence(condition);
  const person = addAssumedCautions(question.person, condition);
  if (!canShowRecipe(person)) return undefined;

  const { plan, healthWarning } = buildRemedy(pattern, condition, person);
  if (plan.oils.length === 0) return undefined;
  const amounts = plan.oils.map(
    ({ oilId, dropCount }) =>
      `${formatCount(dropCount, 'drop')} of ${formatOil(singleOils.getById(oilId))}`,
  );
  const schedule = formatSchedule(plan);
  return {
    paragraphs: [
      has('frequency') && schedule,
      joinSentences(
        `For ${uncapitalize(condition.name)}, mix ${formatList(amounts)} into ${plan.carrierMl} ml of carrier oil. The card below has other bottle sizes.`,
        healthWarning,
      ),
      markOptional(
        joinSentences(
          ...plan.steps,
          plan.acupoints.length > 0 &&
            `The points are ${formatList(plan.acupoints.map(({ name }) => name))}.`,
        ),
      ),
      markOptional(schedule),
      markOptional(joinSentences(...plan.cautions)),
      askForAge(person),
    ],
    citations: citeRecords('condition', [condition]),
    patternId: pattern.id,
  };
}

/** Answers "why those?" with the reason that the recipes give for each suggested oil. */
export function answerSuggestionReasons(question: Question): Answer | undefined {
  const { has, oils, isAboutSuggestions } = question;
  const complaint = has('cause') && isAboutSuggestions ? question.getComplaint() : undefined;
  const ingredients = complaint?.patterns.flatMap(({ protocol }) => getIngredients(protocol)) ?? [];
  const reasons = oils
    .filter((oil) => canSuggestOil(oil, question.person))
    .flatMap((oil) => ingredients.find((ingredient) => ingredient.oil === oil) ?? []);
  if (reasons.length === 0) return undefined;
  return {
    paragraphs: [
      ...reasons.map(({ oil, reason }) => `${oil.name}: ${uncapitalize(reason)}`),
      'These reasons come from tradition. Ask me for the evidence if you would like it.',
    ],
    citations: citeRecords('oil', oils),
  };
}
