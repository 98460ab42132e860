import { sortByFrequency, sortDescending } from '@fragrant-path/knowledge/arrays';
import { capitalize } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { getIngredients } from '@fragrant-path/knowledge/recipes/ingredients';
import { getMaxDilutionPct, MAX_DILUTION_PCT } from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Plan } from '@fragrant-path/knowledge/schemas/plan';
import { citeRecords } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { GROUP_ADVICE } from '../content';
import { isBackgroundCondition, type Complaint } from '../reading/complaint';
import {
  askForAge,
  canShowRecipe,
  canSuggestOil,
  describeCircumstances,
  hasCaution,
  isElderly,
  type Person,
} from '../reading/person';
import { getPatient, isYesNoQuestion, type Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import {
  formatAcupoints,
  formatOils,
  formatPattern,
  getCopula,
  getFirstSentence,
  joinSentences,
  uncapitalize,
} from '../wording';
import { assessOils } from './oilSafety';
import {
  describeAbsentWarning,
  describeExclusions,
  describeSelection,
  describeHealthConflicts,
  describeGroupRestrictions,
} from './oilWarnings';
import {
  addAssumedCautions,
  buildRemedy,
  formatKeySigns,
  formatSigns,
  getAcupressureProfile,
  listDoctorAdvice,
  listSharedAcupoints,
  listSuitableOils,
  summarizeRemedy,
} from './remedy';
import { describeSkinLimit } from './skinLimit';

const MAX_OTHER_PATTERN_COUNT = 2;
const MAX_OTHER_PATTERN_OIL_COUNT = 2;
const MAX_USUAL_OIL_COUNT = 3;
const MAX_ACUPOINT_COUNT = 4;

export function describeScreening(person: Person): string {
  const circumstances = describeCircumstances(person);
  const maxPct = getMaxDilutionPct(person.profile);
  return joinSentences(
    circumstances &&
      `${describeSelection(person)}${maxPct < MAX_DILUTION_PCT ? `, at no more than ${maxPct}%` : ''}.`,
    hasCaution(person, 'pregnancy') &&
      'Ask your midwife first, and avoid pressing LI4, SP6 and any point on the belly or lower back.',
    hasCaution(person, 'anticoagulants') &&
      'Press lightly, as you may bruise, and tell your pharmacist what you use.',
    person.ageGroup !== 'adult' && maxPct < MAX_DILUTION_PCT && 'Keep it away from a child’s face.',
    isElderly(person) && 'Older skin needs a weak blend and a light touch.',
    hasCaution(person, 'breastfeeding') && 'Keep it off the breasts and away from the baby.',
    hasCaution(person, 'asthma') && 'Do not inhale or diffuse them.',
    person.getHealthTopics().length > 0 &&
      !hasCaution(person, 'anticoagulants') &&
      'Check with your pharmacist or doctor first.',
  );
}

function describeLeftOutOils({ leftOut }: Plan, { profile }: Person): string | false {
  const oils = leftOut
    .flatMap(({ id }) => singleOils.findById(id) ?? [])
    .filter((oil) => !isSuitable(oil, profile));
  return oils.length > 0 && `Avoid ${formatOils(oils)}, which the usual recipe has.`;
}

function describeOtherPatterns({ condition, patterns }: Complaint, person: Person): string {
  const descriptions = patterns.slice(1, 1 + MAX_OTHER_PATTERN_COUNT).map((pattern) => {
    const oils = listSuitableOils(pattern, person).slice(0, MAX_OTHER_PATTERN_OIL_COUNT);
    return `${pattern.name} (${formatKeySigns(pattern, condition)}) ${oils.length > 0 ? `calls for ${formatOils(oils)}` : 'is another possibility'}.`;
  });
  return joinSentences(
    'Other signs would change the choice.',
    ...descriptions,
    'Find My Pattern can narrow it down.',
  );
}

/** No oil is suggested around a baby, but a parent can still press their own points. */
function describeCareAroundInfant(complaint: Complaint, question: Question): Answer {
  const { condition, patterns } = complaint;
  const citations = citeRecords('condition', [condition]);
  if (getPatient(question).ageYears !== undefined) {
    return {
      paragraphs: [GROUP_ADVICE.infant, GROUP_ADVICE['unwell-infant']],
      citations,
    };
  }
  const points = listSharedAcupoints(patterns, getAcupressureProfile(question, condition)).slice(
    0,
    MAX_ACUPOINT_COUNT,
  );
  return {
    paragraphs: [
      joinSentences(
        'You mentioned a baby, and no essential oil is used on or around a child under 2, so I won’t suggest one here.',
        points.length > 0 &&
          `For your own ${uncapitalize(condition.name)}, acupressure needs no oil: try ${formatAcupoints(points)}, for about a minute each.`,
      ),
      ...listDoctorAdvice(condition, question.person),
    ],
    citations: [...citations, ...citeRecords('acupoint', points)],
  };
}

function introducePattern({ condition, patterns, signIds }: Complaint, person: Person): string {
  const name = uncapitalize(condition.name).replace(/^common cold/, 'the common cold');
  const [pattern] = patterns;
  if (signIds.length > 0)
    return `From what you describe (${formatSigns(signIds)}), the closest TCM pattern of ${name} is ${formatPattern(pattern)}.`;
  // The commonest pattern counts double, so that the oils named first tend to be on its card.
  const usualOils = sortByFrequency(
    [pattern, ...patterns].flatMap((candidate) => listSuitableOils(candidate, person)),
  ).slice(0, MAX_USUAL_OIL_COUNT);
  return joinSentences(
    usualOils.length > 0 &&
      `For ${name}, this guide’s usual choice is ${formatOils(usualOils, 'or')}${person.ageGroup === 'toddler' ? ', from age 2 only' : ''}.`,
    `The best mix depends on the TCM pattern, and a common one is ${formatPattern(pattern)} (${formatKeySigns(pattern, condition)}).`,
  );
}

/** Describes the first pattern of `complaint` with its oils and points, after `introduction`. */
export function describeComplaint(
  complaint: Complaint,
  question: Question,
  introduction?: string,
): Answer {
  if (question.person.ageGroup === 'infant') return describeCareAroundInfant(complaint, question);
  const {
    condition,
    patterns: [pattern],
    signIds,
  } = complaint;
  const person = addAssumedCautions(question.person, condition);
  const { plan, oils, oilPhrase, healthWarning } = buildRemedy(pattern, condition, person);
  const points = listSharedAcupoints([pattern], person.profile).slice(0, MAX_ACUPOINT_COUNT);
  const isForParent =
    person.stated === question.person.stated && getPatient(question).ageYears === undefined;
  const asksWhy = question.has('cause') || question.has('theory');
  const explanation = signIds.length > 0 ? pattern.explanation : asksWhy && condition.summary;
  return {
    paragraphs: [
      introduction ?? introducePattern(complaint, person),
      markOptional(explanation),
      joinSentences(
        oilPhrase
          ? `The recipe for that pattern uses ${oilPhrase}.`
          : 'None of its usual oils is suitable here.',
        points.length > 0 && `For acupressure, use ${formatAcupoints(points)}.`,
        describeScreening(person),
      ),
      healthWarning,
      markOptional(describeLeftOutOils(plan, person)),
      markOptional(describeOtherPatterns(complaint, person)),
      ...listDoctorAdvice(condition, question.person),
      askForAge(person) && isForParent
        ? 'I allowed for a young child because you mentioned one. Use no oil around a child under 2.'
        : askForAge(person),
    ],
    citations: [...citeRecords('condition', [condition]), ...citeRecords('oil', oils)],
    patternId: canShowRecipe(person) ? pattern.id : undefined,
    rewordableText: pattern.explanation,
  };
}

export function answerComplaint(question: Question): Answer | undefined {
  const complaint = question.getComplaint();
  if (!complaint) return undefined;
  if (!question.has('cause') || complaint.signIds.length > 0)
    return describeComplaint(complaint, question);
  // "Why would the Kidney cause backache?" asks about the pattern that has that word in its name.
  const { condition, patterns } = complaint;
  const complaintKeywords = listKeywords([condition.name, ...condition.aliases].join(' '));
  const [askedName] = rankTexts(
    patterns.map(({ name }) => name),
    listKeywords(question.text).filter((keyword) => !complaintKeywords.includes(keyword)),
  );
  const [pattern, ...others] = sortDescending(patterns, ({ name }) => Number(name === askedName));
  return describeComplaint(
    { ...complaint, patterns: [pattern, ...others] },
    question,
    askedName
      ? `TCM calls that pattern ${formatPattern(pattern)}. ${pattern.explanation}`
      : `${condition.summary} A common pattern is ${formatPattern(pattern)}.`,
  );
}

/** Answers "is lavender good for headaches?". */
export function answerOilForComplaint(question: Question): Answer | undefined {
  const { oils, has } = question;
  const complaint = oils.length > 0 ? question.getComplaint() : undefined;
  if (!complaint) return undefined;
  const { condition, patterns } = complaint;
  const asksOnlySafety = isBackgroundCondition(condition)
    ? !has('benefit')
    : question.isAboutSuggestions && !has('benefit');
  if (asksOnlySafety) return undefined;
  if (question.person.ageGroup === 'infant') return describeComplaint(complaint, question);

  const person = addAssumedCautions(question.person, condition);
  const usableOils = oils.filter((oil) => canSuggestOil(oil, person));
  if (!oils.some((oil) => isSuitable(oil, person.profile))) {
    const remedy = summarizeRemedy(complaint, { ...question, person });
    return mergeAnswers(assessOils({ ...question, person }, !remedy), remedy, {
      paragraphs: [markOptional(condition.seeDoctor[0])],
    });
  }
  const asksPermission = isYesNoQuestion(question);
  const verdict = joinSentences(
    describeExclusions(oils, person),
    describeHealthConflicts(oils, person),
  );
  const [match] = patterns.flatMap((pattern) =>
    getIngredients(pattern.protocol)
      .filter(({ oil }) => usableOils.includes(oil))
      .map((ingredient) => ({ ...ingredient, pattern })),
  );
  const name = uncapitalize(condition.name);
  const citations = citeRecords('oil', oils);
  if (!match) {
    const mismatch =
      usableOils.length > 0 &&
      joinSentences(
        `${capitalize(formatOils(usableOils))} ${getCopula(usableOils)} not in this guide’s recipes for ${name}.`,
        usableOils.length === 1 &&
          `Its profile reads: “${getFirstSentence(usableOils[0].summary)}”`,
      );
    return mergeAnswers(
      { paragraphs: [verdict, mismatch], citations },
      describeComplaint(complaint, question),
    );
  }

  const { oil, pattern, reason } = match;
  const { oilPhrase, healthWarning } = buildRemedy(pattern, condition, person);
  return {
    paragraphs: [
      verdict ||
        (asksPermission &&
          describeCircumstances(person) &&
          person.ageGroup !== 'toddler' &&
          (describeAbsentWarning(usableOils, person) ||
            `Yes, with care: ${formatOils(usableOils)} can be used ${describeCircumstances(person)}, well diluted.`)),
      `${oil.name} is traditionally used for ${name}, when the pattern is ${formatPattern(pattern)} (${formatKeySigns(pattern, condition)}). ${reason}`,
      markOptional(
        has('closed-question') &&
          !asksPermission &&
          'That is traditional use, not proof that it works.',
      ),
      joinSentences(
        oilPhrase && `The full recipe uses ${oilPhrase}.`,
        describeSkinLimit([oil], { ...question, person }),
        healthWarning,
      ),
      markOptional(describeGroupRestrictions([oil], person) || describeScreening(person)),
      ...listDoctorAdvice(condition, question.person),
      askForAge(person),
    ],
    citations: [...citations, ...citeRecords('condition', [condition])],
    patternId: canShowRecipe(person) ? pattern.id : undefined,
  };
}
