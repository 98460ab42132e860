import { normalizeText } from '../text/normalizeText';
import { replaceNumberWords } from '../text/replaceNumberWords';

export interface StatedAge {
  years: number;
  /** True when the age stands for a word such as "toddler" and was not given as a number. */
  isAssumed: boolean;
}

const MAX_AGE_YEARS = 120;
/** A decimal above this with no unit is a body temperature: "she is 38.5". */
const MIN_TEMPERATURE_CELSIUS = 35;
/** Keyed by the first letter of the unit. */
const UNITS_PER_YEAR: Readonly<Record<string, number>> = { y: 1, m: 12, w: 52, d: 365 };

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const UNIT = '(years?|yrs?|months?|mths?|mos?|weeks?|wks?|days?)';
const CHILD =
  'baby|infant|newborn|toddler|child|children|kids?|(?:grand|step)?(?:son|daughter)s?|boys?|girls?|twins|niece|nephew|little 1|youngest|eldest|teen(?:ager)?';
const PERSON = `${CHILD}|i|he|she|they|who|mum|mother|dad|father|wife|husband|partner|sister|brother|friend|aunt|uncle|gran(?:ny|dma|dpa|dd?ad|dmother|dfather)?|nan|nana|man|woman|male|female|client|patient`;
const ANIMAL = 'cat|kitten|dog|puppy|pup|bird|parrot|rabbit|horse|labrador|spaniel|terrier';

function compilePatterns(sources: string[]): RegExp[] {
  return sources.map((source) => new RegExp(`\\b${source}\\b`, 'g'));
}

/** These state an age outright. Each captures a number and, optionally, its unit. */
const EXPLICIT_AGE_PATTERNS = compilePatterns([
  `${NUMBER} ?${UNIT} ?(?:olds?|of age)`,
  `${NUMBER}(?:, \\d+)* (?:and|&|or|to) \\d+ ${UNIT} olds`,
  `${NUMBER} ?(yo|y/o|y\\.o|y o|y old|m/o|m old)`,
  `(?:aged?|age of|turned):? ${NUMBER}(?: ?${UNIT})?`,
]);

/** These attach a number to a person, so they give an age unless OTHER_MEASURE_SUFFIX follows. */
const IMPLICIT_AGE_PATTERNS = compilePatterns([
  `(?:(?:${PERSON}) (?:is|am|are)|sons|daughters)(?: (?:only|just|now|about|over))? ${NUMBER}(?: ?${UNIT})?`,
  `(?:${CHILD}|they) (?:are|aged) (?:\\d+, )*\\d+ and ${NUMBER}(?: ?${UNIT})?`,
  `(?:${PERSON})(?:, | ?\\()${NUMBER}(?: ?${UNIT})?(?= ?[,.)]|$)`,
  `(?:${CHILD})(?: of|,)? ${NUMBER} ?(months?|mths?|mos?|weeks?|wks?|years?|yrs?)`,
  `${NUMBER} ?${UNIT} (?:${CHILD})`,
  `(?:my|our|for an?) ${NUMBER} ?(mo|mths?|yr|wk)`,
  `^${NUMBER} ?(months?)(?=$|[,.?])`,
  `^(?:i am )?(\\d\\d) ?[mf]`,
]);

/** Follows a number that measures gestation, time, weight or an amount. */
const OTHER_MEASURE_SUFFIX =
  /^(?:[.:]\d| ?[%/°]| ?(?:preg\w*|gone|along|gestation|post\w*|pp|ago|late|overdue|early|into|in to|after|sober|off|out|away|from|kg|kilos?|lbs?|pounds|stone|st|ft|foot|feet|cm|percent|degrees|hours?|minutes?|mins?|times|drops?|ml|of|tired|years?|months?|weeks?|days?)\b)/;
/** These surround the age of an animal or an object, or an age in the past. */
const OTHER_SUBJECT_PREFIX = new RegExp(
  `\\b(?:(?:${ANIMAL}|oils?|bottle|blend|it) (?:is|are|who is)|(?:since|from)(?: the)?|(?:since|when) \\w+ was)(?: about| over| only)? $`,
);
const OTHER_SUBJECT_SUFFIX = new RegExp(
  `^ (?:${ANIMAL}|bottle of|injury|(?:\\w+ )?oil (?:is|has|smells))\\b`,
);
/** "I am 20 weeks" is a pregnancy, because an adult's age is given in years. */
const ADULT_SUBJECT = /^(?:i|wife|partner|sister|friend|client) /;

const DECADES = 'twenties thirties forties fifties sixties seventies eighties nineties'.split(' ');
const DECADE_PATTERN = new RegExp(
  `\\bin (?:my|his|her|their) (?:early |mid |late )?(?:([2-9]0)s?|(${DECADES.join('|')}))\\b`,
  'g',
);

/** `years` is the cautious reading. A stated age below `maxYears` is taken as that person's. */
const AGE_WORDS = [
  { pattern: /\b(new ?borns?|neonates?)\b/, years: 0, maxYears: 1 },
  { pattern: /\b(baby|babys|babies|infants?|bub)\b/, years: 0.5, maxYears: 4 },
  { pattern: /\btodd?lers?\b/, years: 1, maxYears: 5 },
  { pattern: /\bpre ?schoolers?\b/, years: 3, maxYears: 7 },
  { pattern: /\b(teens?|teenagers?|teenage|adolescents?)\b/, years: 13, maxYears: 20 },
  {
    pattern: /\b((grand)?(child|childs|children|kids?)|kiddo|little (1|ones|boy|girl))\b/,
    years: 2,
    maxYears: 18,
  },
  {
    pattern: /\b(my|our) (little |young )?(grand|step)?(son|daughter)s?\b/,
    years: 2,
    maxYears: 18,
  },
  { pattern: /\b(elderly|pensioner)\b/, years: 75, maxYears: MAX_AGE_YEARS },
];

/** Uses of the words in AGE_WORDS that name no child who would receive the oil. */
const NON_CHILD_PHRASES = new RegExp(
  [
    '(?:as|was|like) an? (?:little )?(?:baby|child|kid|toddler|teen(?:ager)?)',
    '(?:in|since) my teens',
    'baby (?:oil|blues|aspirin|shampoo|powder|weight|brain|is due|due)',
    'childs? pose',
    '(?:for|want|wanting|planning) (?:a|another) baby(?= for| since)',
    '(?:trying for|try for|expecting|having|had|birth to|birth of|unborn|lost) (?:a |my |our |the |another |her )?(?:first |second |third |\\d )?(?:baby|child|children|kids|son|daughter)',
    '(?:since|after) (?:my|our|the) (?:\\w+ )?(?:baby|child|son|daughter)',
    '(?:breast ?feeding|nursing|looking after|caring for|no|adult|grown up|grown) (?:my |the |a |\\d )?(?:newborn|baby|toddler|child|children|kids|son|daughter)',
    `(?:son|daughter)(?: is|,| who is| aged)? \\(?(?:1[89]|[2-9]\\d)`,
    'daughter is (?:\\d+ \\w+ )?pregnant',
  ]
    .map((source) => `\\b${source}\\b`)
    .join('|'),
  'g',
);
/** "Nearly 2" and "under 2" must not pass an age limit of 2. */
const UNREACHED_AGE = new RegExp(
  `\\b(${CHILD}|babies|(?:${PERSON}) (?:is|am)|my) (?:nearly|almost|not quite|not yet|under) ([1-9]\\d?)\\b(?! ?(?:mo|mth|week|wk|day|kg|lb|stone))`,
  'g',
);
/** "My 3 year old and the baby" names a second, younger child. */
const SECOND_CHILD = /\band (?:the|my|our|a) baby\b|\bbaby and (?:the |my |our |a )?\d/;
const PREGNANCY_WORDS = /\b(preg\w+|trimester|expecting|weeks (along|gone))\b/;

function matchAges(text: string, patterns: RegExp[], excludedSuffix: RegExp): number[] {
  // matchAll copies its pattern, which costs more than a search that finds nothing.
  const matches = patterns
    .filter((pattern) => text.search(pattern) >= 0)
    .flatMap((pattern) => [...text.matchAll(pattern)]);
  return matches.flatMap((match) => {
    const [phrase, amount, unit = 'years'] = match;
    const unitsPerYear = UNITS_PER_YEAR[unit.charAt(0)] ?? 1;
    const years = Number(amount) / unitsPerYear;
    const isGestation = unitsPerYear > 1 && ADULT_SUBJECT.test(phrase);
    const isTemperature = !match[2] && years > MIN_TEMPERATURE_CELSIUS && !Number.isInteger(years);
    const isExcluded =
      excludedSuffix.test(text.slice(match.index + phrase.length)) ||
      (/^(\d|age)/.test(phrase) && OTHER_SUBJECT_PREFIX.test(text.slice(0, match.index)));
    return isGestation || isTemperature || isExcluded ? [] : [years];
  });
}

function extractNumericAges(text: string): number[] {
  if (!/\d|ties\b/.test(text)) return [];
  const ages = [
    ...matchAges(text, EXPLICIT_AGE_PATTERNS, OTHER_SUBJECT_SUFFIX),
    ...matchAges(text, IMPLICIT_AGE_PATTERNS, OTHER_MEASURE_SUFFIX),
  ];
  const decades = [...text.matchAll(DECADE_PATTERN)].map(([, digits, word = '']) =>
    digits ? Number(digits) : (DECADES.indexOf(word) + 2) * 10,
  );
  return [...ages, ...decades].filter((years) => years <= MAX_AGE_YEARS);
}

/** Returns the ages of the people in `rawText`, in no particular order. */
export function extractAges(rawText: string): StatedAge[] {
  const text = replaceNumberWords(normalizeText(rawText))
    .replace(/-/g, ' ')
    .replace(
      UNREACHED_AGE,
      (_, subject: string, years: string) => `${subject} aged ${Number(years) - 1}`,
    )
    .replace(/(\d)(?: and a half| ?1[/⁄]2)/g, '$1.5')
    .replace(/\b(?:a|my) (year|month|week) old\b/g, '1 $1 old')
    .replace(/\b(\d+) years?(?: and|,)? \d+ months?\b/g, '$1 years');
  const ages = extractNumericAges(text).map((years) => ({ years, isAssumed: false }));
  if (!AGE_WORDS.some(({ pattern }) => pattern.test(text))) return ages;

  let childText = text.replace(NON_CHILD_PHRASES, '');
  if (PREGNANCY_WORDS.test(text)) childText = childText.replace(/\bbabys?\b/g, '');
  const secondChildText = SECOND_CHILD.exec(childText)?.[0] ?? '';
  for (const { pattern, years, maxYears } of AGE_WORDS) {
    const isSecondChild = pattern.test(secondChildText);
    const hasStatedAge = !isSecondChild && ages.some((age) => age.years < maxYears);
    if (pattern.test(childText) && !hasStatedAge) {
      ages.push({ years, isAssumed: true });
    }
  }
  return ages;
}
