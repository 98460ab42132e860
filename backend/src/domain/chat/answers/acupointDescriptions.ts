import { sortByFrequency } from '@fragrant-path/knowledge/arrays';
import { formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { MIN_AGE_YEARS } from '@fragrant-path/knowledge/recipes/limits';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import { markOptional, type ParagraphInput } from '../composeReply';
import { canShowRecipe, hasCaution } from '../reading/person';
import type { Question } from '../reading/question';
import { formatMeridian, formatOils, joinSentences, uncapitalize } from '../wording';
import { listSuitableOils } from './remedy';
import { describeSkinLimit } from './skinLimit';

const MAX_OIL_COUNT = 3;

export function describePressureCautions({ person }: Question): string {
  return joinSentences(
    hasCaution(person, 'pregnancy') &&
      'In pregnancy, ask your midwife first and keep the pressure light.',
    hasCaution(person, 'anticoagulants') &&
      'On blood thinners, press only lightly, as you may bruise.',
    (person.ageGroup === 'child' || person.ageGroup === 'toddler') &&
      `A child needs a much lighter touch, and none under ${MIN_AGE_YEARS}.`,
  );
}

export function describeUses({ uses }: Acupoint): string {
  return `It is traditionally used for ${uses.map(uncapitalize).join('; ')}.`;
}

function describeSchool({ school, channel }: Acupoint): string {
  if (school === 'dong') return 'one of Master Dong’s (Tung’s) points';
  return channel === 'extra' ? 'an extra point' : `${formatMeridian(channel)} channel`;
}

export function describeAcupoint(acupoint: Acupoint, { has }: Question): ParagraphInput[] {
  const name = `${formatAcupointName(acupoint)} (${acupoint.chineseName}, “${acupoint.englishName}”, ${describeSchool(acupoint)})`;
  const finding = `To find it, ${uncapitalize(joinSentences(...acupoint.findingSteps))}`;
  const cautions = joinSentences(...acupoint.cautions);
  const allCautions = joinSentences(
    acupoint.avoid.includes('pregnancy') &&
      !/pregnan/i.test(cautions) &&
      'Do not press it in pregnancy.',
    cautions,
  );
  if (has('location'))
    return [
      `${name}: ${uncapitalize(acupoint.location)}`,
      finding,
      markOptional(acupoint.howToPress),
      markOptional(describeUses(acupoint)),
      allCautions,
    ];
  if (has('pressing') || has('frequency') || has('usage'))
    return [
      acupoint.howToPress,
      'Once or twice a day is plenty. Aim for a dull ache, never sharp pain.',
      `${name}: ${uncapitalize(acupoint.location)}`,
      allCautions,
    ];
  return [
    `${name}: ${uncapitalize(acupoint.location)}`,
    describeUses(acupoint),
    markOptional(finding),
    markOptional(acupoint.howToPress),
    allCautions,
  ];
}

export function explainCun(points: readonly Acupoint[]): ParagraphInput {
  return markOptional(
    points.some(({ location }) => location.includes(' cun')) &&
      'A cun is the width of the person’s own thumb.',
  );
}

export function summarizeAcupoint(acupoint: Acupoint, detail?: string | false): ParagraphInput {
  return markOptional(
    joinSentences(
      `${formatAcupointName(acupoint)}: ${uncapitalize(acupoint.location)}`,
      detail,
      ...acupoint.cautions,
    ),
  );
}

/** Names the oils of the recipes that use `acupoint`, unless the question has its own. */
export function describeOilsForPoint(acupoint: Acupoint, question: Question): string {
  const { person } = question;
  const patternIds = question.oils.length === 0 && canShowRecipe(person) ? acupoint.patternIds : [];
  const oils = sortByFrequency(
    patternIds.flatMap((id) => listSuitableOils(patterns.getById(id), person)),
  ).slice(0, MAX_OIL_COUNT);
  return joinSentences(
    oils.length > 0 &&
      `This guide’s recipes most often pair ${acupoint.code} with ${formatOils(oils, 'or')}. ${describeSkinLimit(oils, question)}`,
    'Points are pressed with dry fingers, since oil makes them slide, so massage a diluted blend in separately.',
  );
}
