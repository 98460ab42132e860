import { sumBy } from '@fragrant-path/knowledge/arrays';
import { normalizeText } from '@fragrant-path/knowledge/text/normalizeText';
import { replaceNumberWords } from '@fragrant-path/knowledge/text/replaceNumberWords';

export interface Quantities {
  carrierMl?: number;
  /** The kitchen measure that `carrierMl` was converted from. */
  unit?: VolumeUnit;
  dilutionPct?: number;
  /** The total of every drop count in the text. */
  dropCount?: number;
  /** Each drop count, in text order. */
  dropCounts?: number[];
}

interface VolumeUnit {
  name: string;
  ml: number;
}

/** Of a range such as "2-3 drops", only the upper bound is next to the unit, and so is read. */
function createAmountPattern(unitSource: string): RegExp {
  return new RegExp(String.raw`(?<![\d.])(\d{0,6}\.?\d{1,4})[ -]?(?:${unitSource})(?![a-z])`, 'g');
}

const DROPS = createAmountPattern('drops?|drps|gtts?');
const PERCENT = createAmountPattern('(?:%|per ?cent|pct)(?! (?:pure|natural|organic|safe|sure))');
const MILLILITRES = createAmountPattern('mls?|mils?|millilitres?|cc');
const KITCHEN_UNITS = [
  { name: 'a teaspoon', ml: 5, pattern: createAmountPattern('tea ?spoons?(?:ful)?|tsps?') },
  {
    name: 'a tablespoon',
    ml: 15,
    pattern: createAmountPattern('table ?spoons?(?:ful)?|tbsps?|tbs|tblsp'),
  },
  {
    name: 'a fluid ounce',
    ml: 30,
    pattern: createAmountPattern(String.raw`(?:fl\.? ?|fluid )?(?:oz|ounces?)`),
  },
  { name: 'a cup', ml: 240, pattern: createAmountPattern('cups?') },
  { name: 'a litre', ml: 1000, pattern: createAmountPattern('litres?') },
];
const UNIT_AHEAD =
  '(?=tea ?spoon|table ?spoon|tsp|tbsp|ounce|oz|fluid|cup|litre|ml|per ?cent|drop)';
const HALF_UNIT = new RegExp(String.raw`\bhalf (?:of )?(?:an? )?${UNIT_AHEAD}`, 'g');
const QUARTER_UNIT = new RegExp(String.raw`\bquarter (?:of )?(?:an? )?${UNIT_AHEAD}`, 'g');
const SINGLE_UNIT = new RegExp(String.raw`\b(?:an?|per|each|every) ${UNIT_AHEAD}`, 'g');
/** The follow-up "and in 50?" leaves out the unit. */
const BARE_VOLUME = /^(?:and |what about |how about )?in (\d+)\??$/;

function normalizeNumbers(text: string): string {
  return replaceNumberWords(normalizeText(text.replace(/(\d)([¼½¾⅓])/g, '$1 $2')))
    .replace(/\b(?:a|(\d)) hundred\b/g, (_, digit = '1') => `${digit}00`)
    .replace(/(\d),(\d{3})(?!\d)/g, '$1$2')
    .replace(/(\d),(\d)(?!\d)/g, '$1.$2')
    .replace(/(\d) and a half/g, '$1.5')
    .replace(/\b(?:(\d) )?([1-3])[/⁄]([2-8])(?!\d)/g, (_, whole = '0', numerator, denominator) =>
      (Number(whole) + numerator / denominator).toFixed(4),
    )
    .replace(BARE_VOLUME, '$1 ml')
    .replace(HALF_UNIT, '0.5 ')
    .replace(QUARTER_UNIT, '0.25 ')
    .replace(SINGLE_UNIT, '1 ');
}

function readAmounts(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)]
    .map(([, amount]) => Number(amount))
    .filter((amount) => amount > 0);
}

/** Reads the amounts in a question. Keys are present only for the amounts found. */
export function readQuantities(rawText: string): Quantities {
  const text = normalizeNumbers(rawText);
  const [dilutionPct] = readAmounts(text, PERCENT);
  const dropCounts = readAmounts(text, DROPS);
  const dropCount = sumBy(dropCounts, (count) => count);
  const [volume] = [
    ...readAmounts(text, MILLILITRES).map((carrierMl) => ({ carrierMl })),
    ...KITCHEN_UNITS.flatMap((unit) =>
      readAmounts(text, unit.pattern).map((count) => ({
        carrierMl: Number((count * unit.ml).toPrecision(3)),
        unit,
      })),
    ),
  ];
  return {
    ...volume,
    ...(dilutionPct > 0 && { dilutionPct }),
    ...(dropCount > 0 && { dropCount, dropCounts }),
  };
}
