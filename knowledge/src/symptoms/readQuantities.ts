import { replaceNumberWords } from '../text/replaceNumberWords';

/** Turns a number in the text into a symptom. `pattern` captures the amount and, optionally, a unit. */
interface QuantityRule {
  /** The sentence must be about this. */
  context: RegExp;
  pattern: RegExp;
  getSymptomId: (amount: number, unit: string) => string | undefined;
}

const VAGUE_AMOUNTS = new Map([
  ['a', 1],
  ['half a', 0.5],
  ['a few', 3],
  ['few', 3],
  ['several', 4],
  ['many', 10],
]);
const UNSTATED_AMOUNT = 3;
const MAX_CELSIUS_READING = 50;
const DAYS_PER_UNIT = new Map([
  ['hour', 1 / 24],
  ['day', 1],
  ['week', 7],
  ['month', 30],
  ['year', 365],
]);

/** Returns a function that names the amounts up to `low` and from `high`. */
function createClassifier(
  low: number,
  lowId: string,
  high: number,
  highId: string,
): (amount: number) => string | undefined {
  return (amount) => {
    if (amount <= low) return lowId;
    return amount >= high ? highId : undefined;
  };
}

const classifyDuration = createClassifier(7, 'recent-onset', 90, 'long-standing');
const classifyCycle = createClassifier(23, 'early-periods', 36, 'late-periods');
const classifyCelsius = createClassifier(38.2, 'mild-fever', 38.6, 'high-fever');

function convertToCelsius(degrees: number): number {
  const isFahrenheit = degrees > MAX_CELSIUS_READING;
  return isFahrenheit ? (degrees - 32) / 1.8 : degrees;
}

function countDays(amount: number, unit: string): number {
  return amount * (DAYS_PER_UNIT.get(unit) ?? 1);
}

const RULES: readonly QuantityRule[] = [
  {
    context: /hour|day|week|month|year/,
    pattern:
      /\b(?:for|past|lasted|started|began) (?:(?:the|last|past|over|about|nearly|almost|more|than|around) )*(\d+|half a|a few|few|several|many|a)? ?(hour|day|week|month|year)s?\b(?![ -]old| after| before| period)/,
    getSymptomId: (amount, unit) => classifyDuration(countDays(amount, unit)),
  },
  {
    context: /period|cycle|menstru/,
    pattern:
      /\b(?:every|cycles?\b[^,\d]{0,30}) (1[4-9]|[2-9]\d|\d(?=(?: to \d| or \d|-\d)? [wm]))(?:(?: to | or | and |[-–])\d+)? (day|week|month)s\b(?! (?:early|late|now))/,
    getSymptomId: (amount, unit) => classifyCycle(countDays(amount, unit)),
  },
  {
    context: /stool|bowel|poo\b|poop|pooed|toilet|only go/,
    pattern: /\b(?:every|once in|pooped in|pooed in) ([2-9])(?:(?: to | or |[-–])\d+)? days/,
    getSymptomId: () => 'days-between-stools',
  },
  {
    context: /stool|bowel|poos?\b|poop/,
    pattern: /\b([3-9]|1\d) times a day/,
    getSymptomId: () => 'diarrhoea',
  },
  {
    context: /fever|temp|°/,
    pattern: /\b(37\.[5-9]|(?:3[89]|4[01]|10[0-5])(?:\.\d)?)(?![\ds]| ?-?y)/,
    getSymptomId: (degrees) => classifyCelsius(convertToCelsius(degrees)),
  },
];

/** Returns the symptoms that a sentence gives as numbers: "for ten years", "a period every 45 days". */
export function readQuantities(sentence: string): string[] {
  const lowerCaseSentence = sentence.toLowerCase();
  const rules = RULES.filter(({ context }) => context.test(lowerCaseSentence));
  if (rules.length === 0) return [];
  const text = replaceNumberWords(lowerCaseSentence);
  return rules.flatMap(({ pattern, getSymptomId }) => {
    const match = pattern.exec(text);
    if (!match) return [];
    const [, amount, unit] = match;
    return getSymptomId(VAGUE_AMOUNTS.get(amount) ?? Number(amount ?? UNSTATED_AMOUNT), unit) ?? [];
  });
}
