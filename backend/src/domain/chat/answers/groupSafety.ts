import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { GROUP_ADVICE, type Intent } from '../content';
import { isBackgroundCondition } from '../reading/complaint';
import {
  askForAge,
  describeCircumstances,
  findHealthPrecautions,
  hasCaution,
  hasWarningOnlyCaution,
  hasSensitiveSkin,
  isElderly,
  type Person,
} from '../reading/person';
import { getPatient, type Question } from '../reading/question';
import { formatOils, joinSentences } from '../wording';
import { listEverydayOils } from './alternatives';
import { describeOilWarnings } from './oilWarnings';

const RELEVANT_INTENTS: readonly Intent[] = [
  'oil-word',
  'oil-list',
  'permission',
  'safety',
  'treatment',
];
const MAX_SUGGESTED_OIL_COUNT = 8;
/** Widely sold oils outside the free set, which a list of oils to avoid must not omit. */
const HOUSEHOLD_OIL_IDS = [
  'wintergreen',
  'birch-sweet',
  'clove-bud',
  'cinnamon-bark',
  'fennel-sweet',
  'sage',
  'hyssop',
  'camphor-white',
  'pennyroyal',
  'oregano',
  'thyme-thymol',
  'ylang-ylang',
  'pine-scots',
];

function listGroupAdvice(person: Person): string[] {
  return [
    ...(person.ageGroup === 'adult' ? [] : [GROUP_ADVICE.child]),
    ...person.profile.cautions.map((caution) => GROUP_ADVICE[caution]),
    ...person.getHealthTopics().map(({ advice }) => advice),
    ...(isElderly(person) ? [GROUP_ADVICE.elderly] : []),
  ];
}

/** Lists familiar oils that the person must avoid, and some that they can use. */
export function describeOilsForPerson(person: Person): Answer {
  const isScreened = describeCircumstances(person) !== '' || person.getHealthTopics().length === 0;
  const familiarOils = [
    ...singleOils.getAll().filter(({ free }) => free),
    ...HOUSEHOLD_OIL_IDS.map(singleOils.getById),
  ];
  const avoidedOils = removeDuplicates(familiarOils).filter(
    (oil) =>
      !isSuitable({ ...oil, hazardous: false }, person.profile) ||
      findHealthPrecautions(oil, person).length > 0,
  );
  const suggestedOils =
    isScreened || hasSensitiveSkin(person)
      ? listEverydayOils(person).slice(0, MAX_SUGGESTED_OIL_COUNT)
      : [];
  const generalLead = hasWarningOnlyCaution(person)
    ? 'Oils with no warning on record, which is not proof of safety,'
    : 'Oils that can be used, well diluted,';
  const suggestionLead = hasCaution(person, 'pets')
    ? 'For people in the home, and never on the animal, oils with no warning on record'
    : generalLead;
  return {
    paragraphs: [
      avoidedOils.length > 0 &&
        `${isScreened ? 'Oils to avoid' : 'Oils with a relevant caution on record'} include ${formatOils(avoidedOils)}. There are others, so ask me about any oil by name.`,
      suggestedOils.length > 0 && `${suggestionLead} include ${formatOils(suggestedOils)}.`,
    ],
    citations: citeRecords('oil', suggestedOils),
  };
}

function describeSafetyForPerson(person: Person): Answer | undefined {
  const citations = citeRefs('article:mixing-a-blend');
  if (person.ageGroup === 'infant') return { paragraphs: [GROUP_ADVICE.infant], citations };
  const [advice, ...moreAdvice] = listGroupAdvice(person);
  if (!advice) return undefined;
  return mergeAnswers({ paragraphs: [advice], citations }, describeOilsForPerson(person), {
    paragraphs: [...moreAdvice.map(markOptional), askForAge(person)],
  });
}

/** Answers a safety question that names no oil. */
export function answerGroupSafety({ has, person, getComplaint }: Question): Answer | undefined {
  const isAboutOils = has('generic') || has('oil-word');
  if (!has('safety') && !(has('permission') && has('generic'))) return undefined;
  const condition = getComplaint()?.condition;
  if (condition && !isBackgroundCondition(condition)) return undefined;
  if (has('unlisted-oil')) return undefined;
  const answer = describeSafetyForPerson(person);
  if (answer || !isAboutOils) return answer;
  return {
    paragraphs: [
      'Most healthy adults can use essential oils if they are diluted, but natural does not mean harmless. The commonest trouble is skin irritation or allergy, and the most serious is poisoning from swallowing one.',
      joinSentences(...safetyTopics.getById('basics').items),
      'Age, pregnancy, breastfeeding, epilepsy, asthma, medicines and pets all change which oils are suitable. Tell me who it is for and which oil, and I’ll check.',
    ],
    citations: citeRefs('article:mixing-a-blend'),
  };
}

/** Answers a message that says who the oils are for, and names no complaint that the library has. */
export function answerStatedPerson({ person, has }: Question): Answer | undefined {
  if (person.ageGroup === 'infant' && has('child')) return describeSafetyForPerson(person);
  if (has('unlisted-oil') && person.ageGroup !== 'infant') return undefined;
  const isRelevant = RELEVANT_INTENTS.some(has) || (has('self-description') && !has('request'));
  return (has('background') || (person.getHealthTopics().length > 0 && !has('stated-purpose'))) &&
    isRelevant
    ? describeSafetyForPerson(person)
    : undefined;
}

/** A feverish, wheezing or vomiting child gets advice on medical care, and no recipe. */
export function answerIllChild(question: Question): Answer | undefined {
  const { has, oils, person } = question;
  const isChildPatient = person.ageGroup !== 'adult' && getPatient(question).ageYears !== undefined;
  if (!isChildPatient || !has('acute-illness')) return undefined;
  if (person.ageGroup === 'infant')
    return { paragraphs: [GROUP_ADVICE.infant, GROUP_ADVICE['unwell-infant']] };
  return {
    paragraphs: [GROUP_ADVICE['unwell-child'], describeOilWarnings(oils, person)],
    citations: citeRecords('oil', oils),
  };
}
