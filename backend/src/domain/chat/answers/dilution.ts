import { formatCount, formatList } from '@fragrant-path/knowledge/formatting';
import {
  AGE_LIMITS,
  BOTTLE_SIZES_ML,
  countDrops,
  DROPS_PER_ML,
  EPSILON,
  getDilutionPct,
  PREGNANCY_MAX_PCT,
} from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { GROUP_ADVICE } from '../content';
import { askForAge, canShowRecipe, describeCircumstances, hasCaution } from '../reading/person';
import type { Quantities } from '../reading/quantities';
import type { Question } from '../reading/question';
import { formatNumber, formatOil, formatOils, joinSentences } from '../wording';
import { assessOils, MAX_DETAILED_OIL_COUNT } from './oilSafety';
import { describeHealthConflicts, describeGroupRestrictions } from './oilWarnings';
import {
  formatDilutionAsDrops,
  EVERYDAY_DILUTION_PCT,
  getSkinLimit,
  describeSunWarning,
  type SkinLimit,
} from './skinLimit';

const formatPct = (pct: number): string => `${formatNumber(pct)}%`;
const formatMl = (ml: number): string => `${formatNumber(ml)} ml`;
const formatDrops = (pct: number, ml: number): string => formatCount(countDrops(pct, ml), 'drop');
const formatLimit = ({ maxPct, scope }: SkinLimit): string =>
  `the ${formatPct(maxPct)} limit ${scope}`;

function getCarrierMl(dropCount: number, dilutionPct: number): number {
  return Math.ceil(getDilutionPct(dropCount, 1) / dilutionPct - EPSILON);
}

function describeDropCount(dilutionPct: number, carrierMl: number): string {
  if (countDrops(dilutionPct, carrierMl) === 0) {
    return `Even 1 drop in ${formatMl(carrierMl)} is stronger than ${formatPct(dilutionPct)}. One drop needs at least ${formatMl(getCarrierMl(1, dilutionPct))} of carrier oil.`;
  }
  const isRounded =
    getDilutionPct(countDrops(dilutionPct, carrierMl), carrierMl) < dilutionPct - EPSILON;
  return `For a ${formatPct(dilutionPct)} dilution in ${formatMl(carrierMl)} of carrier oil, use ${formatDrops(dilutionPct, carrierMl)} in total${isRounded ? ', rounded down' : ''}.`;
}

function describeBottles(dilutionPct: number): string {
  const amounts = BOTTLE_SIZES_ML.filter((ml) => countDrops(dilutionPct, ml) > 0).map(
    (ml) => `${formatDrops(dilutionPct, ml)} in ${formatMl(ml)}`,
  );
  return `A ${formatPct(dilutionPct)} dilution is ${amounts.length > 0 ? `${formatList(amounts, 'or')} of carrier oil` : formatDilutionAsDrops(dilutionPct)}.`;
}

function describeMixture(dropCount: number, carrierMl: number, limit: SkinLimit): string {
  const dilutionPct = getDilutionPct(dropCount, carrierMl);
  const result = `${formatCount(dropCount, 'drop')} in ${formatMl(carrierMl)} makes a ${formatPct(dilutionPct)} dilution`;
  if (dilutionPct <= limit.maxPct + EPSILON)
    return `${result}, which is within ${formatLimit(limit)}.`;
  const topUp = `the carrier oil up to ${formatMl(getCarrierMl(dropCount, limit.maxPct))}`;
  return joinSentences(
    `That is too strong: ${result}, above ${formatLimit(limit)}.`,
    countDrops(limit.maxPct, carrierMl) > 0
      ? `Use no more than ${formatDrops(limit.maxPct, carrierMl)}, or bring ${topUp}.`
      : `Bring ${topUp}.`,
  );
}

function describeArithmetic(
  { carrierMl, dilutionPct, dropCount }: Quantities,
  limit: SkinLimit,
): string {
  if (dropCount && carrierMl) return describeMixture(dropCount, carrierMl, limit);
  const targetPct = Math.min(dilutionPct ?? EVERYDAY_DILUTION_PCT, limit.maxPct);
  const isTooStrong = dilutionPct !== undefined && dilutionPct > limit.maxPct;
  return joinSentences(
    isTooStrong && `${formatPct(dilutionPct)} is too strong: it is above ${formatLimit(limit)}.`,
    carrierMl !== undefined && describeDropCount(targetPct, carrierMl),
    dropCount !== undefined &&
      `For a ${formatPct(targetPct)} dilution, mix ${formatCount(dropCount, 'drop')} into ${formatMl(getCarrierMl(dropCount, targetPct))} of carrier oil.`,
    !carrierMl && !dropCount && describeBottles(targetPct),
    !isTooStrong &&
      targetPct === limit.maxPct &&
      `That is the limit ${limit.scope}, so go no higher.`,
    !dilutionPct &&
      targetPct < limit.maxPct &&
      `That is the everyday strength for an adult. Never go above ${formatLimit(limit)}${carrierMl ? `, which is ${formatDrops(limit.maxPct, carrierMl)}` : ''}.`,
    dilutionPct !== undefined &&
      targetPct < limit.maxPct &&
      `That is within ${formatLimit(limit)}.`,
  );
}

/** In a mixture, the total has one limit and each strong oil a lower one of its own. */
function describeOwnLimits(
  { oils, quantities: { carrierMl } }: Question,
  total: SkinLimit,
): string | false {
  const limits = oils
    .filter(({ maxDermalPct }) => maxDermalPct < total.maxPct)
    .map(
      (oil) =>
        `${formatOil(oil)} to ${formatPct(oil.maxDermalPct)}${carrierMl ? ` (${formatDrops(oil.maxDermalPct, carrierMl)})` : ''}`,
    );
  if (limits.length > MAX_DETAILED_OIL_COUNT)
    return 'Several of those oils have lower limits of their own, so ask me about each.';
  return limits.length > 0 && `Whatever the total, keep ${formatList(limits)}.`;
}

/** Reads "3 drops each of lavender and lemon" as one count for every oil. */
function distributeDrops({ oils, quantities, text }: Question): Quantities {
  const { dropCounts = [] } = quantities;
  if (dropCounts.length !== 1 || oils.length < 2 || !/\beach\b/i.test(text)) return quantities;
  return {
    ...quantities,
    dropCount: dropCounts[0] * oils.length,
    dropCounts: oils.map(() => dropCounts[0]),
  };
}

function describeExcessOils(
  oils: readonly Oil[],
  { carrierMl, dropCounts }: Quantities,
): string | false {
  if (!carrierMl || oils.length < 2 || dropCounts?.length !== oils.length) return false;
  const excessive = oils.filter(
    ({ maxDermalPct }, index) => dropCounts[index] > countDrops(maxDermalPct, carrierMl),
  );
  return (
    excessive.length > 0 && `That is too much ${formatOils(excessive)}. Counting all the oils,`
  );
}

function describeGroupLimits(): string {
  const childLimits = AGE_LIMITS.slice(1, -1).map(({ label, maxPct }) => `${maxPct}% for ${label}`);
  return `Lower limits apply to some people: ${childLimits.join(', ')}, ${PREGNANCY_MAX_PCT}% in pregnancy, and no oils at all under 2.`;
}

function asksForAmount({
  has,
  quantities: { carrierMl, dilutionPct, dropCount },
}: Question): boolean {
  const amountCount = [carrierMl, dilutionPct, dropCount].filter(Boolean).length;
  return (
    has('amount') ||
    amountCount > 1 ||
    (dilutionPct !== undefined &&
      (has('oil-word') || has('safety') || has('closed-question') || has('permission')))
  );
}

export function answerDilution(question: Question): Answer | undefined {
  if (!asksForAmount(question)) return undefined;
  const { oils, person, has } = question;
  const quantities = distributeDrops(question);
  const citations = [...citeRecords('oil', oils), ...citeRefs('article:mixing-a-blend')];
  if (person.ageGroup === 'infant')
    return { paragraphs: [`No amount is suitable. ${GROUP_ADVICE.infant}`], citations };
  if (oils.some((oil) => !isSuitable(oil, person.profile))) return assessOils(question);

  const { carrierMl, unit, dilutionPct, dropCount } = quantities;
  const limit = getSkinLimit(oils.length === 1 ? oils : [], question);
  const isConversion = has('drop-size') && carrierMl !== undefined && !dilutionPct && !dropCount;
  return {
    paragraphs: [
      oils.length > 1 &&
        dropCount !== undefined &&
        quantities.dropCounts?.length !== oils.length &&
        `I read that as ${formatCount(dropCount, 'drop')} in all. If it is more, give me the total.`,
      isConversion &&
        `${formatMl(carrierMl)} of essential oil is about ${formatDrops(100, carrierMl)}, though droppers vary. Far fewer go into a blend.`,
      joinSentences(
        describeExcessOils(oils, quantities),
        describeArithmetic(isConversion && carrierMl <= 1 ? {} : quantities, limit),
        describeOwnLimits(question, limit),
        describeSunWarning(oils),
      ),
      joinSentences(describeHealthConflicts(oils, person), describeGroupRestrictions(oils, person)),
      person.ageGroup === 'child' && person.stated.isAgeAssumed && GROUP_ADVICE.child,
      markOptional(
        joinSentences(
          `I count ${DROPS_PER_ML} drops to 1 ml${unit ? `, and ${unit.name} as ${formatMl(unit.ml)}` : ''}.`,
          describeCircumstances(person)
            ? oils.length === 0 &&
                `Not every oil can be used ${describeCircumstances(person)}, so tell me which you have in mind.`
            : describeGroupLimits(),
          oils.length === 0 &&
            !describeCircumstances(person) &&
            'Some oils have a lower limit of their own.',
          hasCaution(person, 'pregnancy') && 'Ask your midwife first.',
        ),
      ),
      askForAge(person),
    ],
    citations,
    blendId: canShowRecipe(person) ? oils.find(({ kind }) => kind === 'blend')?.id : undefined,
  };
}
