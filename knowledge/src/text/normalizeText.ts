/** Keyed without apostrophes, so that "can’t", "can't" and "cant" expand alike. */
const EXPANSIONS: Readonly<Record<string, string>> = {
  cant: 'cannot',
  cnt: 'cannot',
  wont: 'will not',
  aint: 'is not',
  im: 'i am',
  ive: 'i have',
  hes: 'he is',
  shes: 'she is',
  thats: 'that is',
  theres: 'there is',
  whats: 'what is',
  whos: 'who is',
  youre: 'you are',
  theyre: 'they are',
  youve: 'you have',
  weve: 'we have',
  theyve: 'they have',
  wanna: 'want to',
  gonna: 'going to',
  dunno: 'do not know',
};

/** Applied to whole words. The content is written in British English. */
const BRITISH_SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/\b((?:dis)?col|od|vap|flav|lab|tum|behavi|fav|neighb)or(s|ed|ing|less|ites?)?\b/g, '$1our$2'],
  [/rrh?o?ea\b/g, 'rrhoea'],
  [/\bhem(?=orr|oph|ato|ogl)/g, 'haem'],
  [/(\ban|leuk|glyc|septic|isch)emi/g, '$1aemi'],
  [/\b(edema|esophag|estrogen)/g, 'o$1'],
  [/\bpediatr/g, 'paediatr'],
  [/\bgynec/g, 'gynaec'],
  [/\bgray/g, 'grey'],
  [/\b(cent|lit|millilit|fib)er(s?)\b/g, '$1re$2'],
  [/\bfec(es|al)\b/g, 'faec$1'],
  [/\bmom(s?|my)\b/g, 'mum$1'],
  [/\bcamomile/g, 'chamomile'],
  [/iz(?<=[a-z]{3}[^aeiou\W]iz)(e[sdr]?|ing|ation)\b/g, 'is$1'],
];

/** Most texts need no conversion, and one search is faster than a replace per pattern. */
const CONVERTIBLE_SPELLING = new RegExp(BRITISH_SPELLINGS.map(([{ source }]) => source).join('|'));

const NEGATIVE_CONTRACTION =
  /\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must|need)nt\b/g;
const EXPANDABLE_WORD = new RegExp(`\\b(?:${Object.keys(EXPANSIONS).join('|')})\\b`, 'g');
/** Printable ASCII without the backtick, which needs no folding beyond its case. */
const PLAIN_TEXT = /^[\n -_a-~]*$/;

/** Folds case, accents, full-width forms and typographic punctuation. Rewrites no word. */
function foldText(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.toLowerCase();
  return text
    .replace(/[‘’‛ʼ´`′]/g, "'")
    .replace(/º/g, '°')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u200b\u00ad\ufeff]/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[‐‑‒–−]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',');
}

function removeApostrophes(text: string): string {
  if (!text.includes("'")) return text;
  return text
    .replace(/\b(he|she|it|that|there|what|who)'s\b/g, '$1 is')
    .replace(/\b'(s|d)\b/g, '')
    .replace(/\b'll\b/g, ' will')
    .replace(/\b're\b/g, ' are')
    .replace(/\b've\b/g, ' have')
    .replace(/'/g, '');
}

function expandContractions(text: string): string {
  return removeApostrophes(text)
    .replace(NEGATIVE_CONTRACTION, '$1 not')
    .replace(EXPANDABLE_WORD, (word) => EXPANSIONS[word] ?? word)
    .replace(/\bcan\s+not\b/g, 'cannot');
}

function convertSpellings(text: string): string {
  if (!CONVERTIBLE_SPELLING.test(text)) return text;
  return BRITISH_SPELLINGS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/**
 * Folds `text`, expands contractions, drops possessives and converts to British spelling.
 * Punctuation and line breaks are kept, because they delimit clauses.
 */
export function normalizeText(text: string): string {
  return convertSpellings(expandContractions(foldText(text)))
    .replace(/\s{2,}|[^\S ]/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}
