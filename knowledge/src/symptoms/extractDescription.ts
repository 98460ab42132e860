import { findMentions } from '../mentions/findMentions';
import { normalizeText } from '../text/normalizeText';
import { maskNames } from './maskNames';

/** "3 year old" is no duration. */
const AGE =
  /\b(?:\d+(?:\.\d)?[ -]?|[a-z]+[ -])(?:year|yr|month|week|day)s?[ -](?:olds?|of age)\b|\b(?:aged?|am|is) \d+ (?:year|month)s?\b(?! (?:old|of age|late|overdue|early|after|post))/g;
const GESTATION =
  /\b\w+[ -](?:week|month)s? (?=pregnant)|(?<=pregnant),? \(?(?:at |for )?\d+ (?:week|month)s?\b/g;

/** "Oils for cold" means the illness. */
const COLD_WITHOUT_ARTICLE =
  /(?<=\b(?:for|has|have|helps?|eases?|relieves?|(?:helps?|old|pregnant) with) )cold(?= ?(?:[.,?!]|$))/g;

const CLAUSE = /[^.,;:!?\n]+/g;
/** Starts a description inside a request ("oils for a pain that rubbing helps"), or the reverse. */
const SUBCLAUSE_START =
  /(?<!\b(?:oils?|blends?|points?|anything|something|one)) (?=(?:that|which|when|if|because|but|so|what|how|where|and (?:it|i|my))\b)/;

/** A clause that matches any of these asks for a remedy. */
const REQUEST_CUES: readonly RegExp[] = [
  /\b(?:oils?|oilname|pointname|blends?|recipes?|remed(?:y|ies)|aromatherapy|acupressure|acupoints?|(?:pressure|which|best|any) points?|points? (?:for|to)|recommend|suggest|please|tips)\b/,
  /^ ?(?:what|how|where)\b(?! (?:helps|eases|relieves)(?: it| me| most)* is\b)/,
  /^ ?(?:can|could|should|would|will|does|do|is|are)\b(?! not\b)/,
  /\b(?:something|anything|ways?) (?:\w+ )?(?:for|to|that)\b/,
  /\b(?:need|want|like|looking for|trying) (?:some )?(?:help|relief|better|to (?:\w+ better|ease|relieve|soothe|improve|help))\b/,
  /^ ?(?:help|relieve|soothe|ease|improve|(?:the )?best|relief (?:for|from)|better sleep)\b/,
  /^ ?(?:an? )?(?:\w+ )?(?:massage|rub|compress|bath|soak|fix|cure) (?:for|to)\b/,
  /^ ?(?:\w*[^s ] help|sleep better)$/,
  /(?<!\b(?:give|gives|gave|bring|brings|brought|get|gets|got|is|no)\b.*)\brelief$/,
  /\bdrops? (?:for|to|in \d+)\b/,
];

/** What names the remedy in a request, and is therefore no sign. Applied in order. */
const REQUEST_PHRASES: readonly RegExp[] = [
  // The subject of "does heat help…?" is a remedy that the person has not tried.
  /^ ?(?:can|could|would|will|does|do|is|are) (?:\w+ ){1,5}?(?=(?:help|relieve|soothe|ease(?! with)|(?:good|better|best) for) \w)/g,
  /\b(?:warm|hot|heat|cool|cold|ice)(?: or \w+)? +(?:essential )?(?:oils?|blends?|compress(?:es)?|packs?|massage|rub|(?:foot ?)?baths?|soak)\b/g,
  /(?<=\b(?:to|i|you|something|anything|help|helps|will|can) )(?:warm|cool)(?: (?:up|down))?\b/g,
  /\b(?:warming|cooling|warms|cools)(?: (?:up|down))?\b/g,
  /\b(?:gentle|mild|strong|light|sweet|quick|fast|deep|simple)(?:r|st|er|est)? (?:essential )?(?:oils?|blends?|massage|rub|remedy|recipe|relief|fix|cure|way)\b/g,
  /(?<=\b(?:what|to|oils?|(?:can|do|should) i) )(?:stops?|reduces?|clears?(?: up)?|works?|put on|take|smell|sniff|inhale|fix(?:es)?|burn)\b/g,
  /(?<=\b(?:how|what)\b.*\b(?:treat|cure|rid of|helps?|eases?|relieves?)\b.*) (?:fast|quickly)$/g,
  /(?<!blood )\bpressure points?\b/g,
  /\b(?:(?:how many|a few|\d+) drops?|drops (?=for|to)|\d+ ?ml)\b/g,
  /(?<!\b(?:with|by|after|on) )\b(?:massag(?:e|es|ing)|rub|rubbing|press|pressing)\b/g,
  /\b(?:helps?|helping|relief|relieves?|relieving|soothes?|soothing|please|best|good(?= for))\b/g,
  // "Something for my throat" is not something in the throat.
  /\b(?:something|anything)(?= +(?:for|to|that)\b)/g,
  // "A pain better with warmth" is a sign, even in a request.
  /\b(?:better|eases?|easing|improves?|improving)\b(?! (?:with|after|by|on|from|lying)\b)/g,
];

function removeRequestPhrases(clause: string): string {
  if (!REQUEST_CUES.some((cue) => cue.test(clause))) return clause;
  return REQUEST_PHRASES.reduce((result, phrase) => result.replace(phrase, ' '), clause);
}

/**
 * Returns normalised `text` without the words that describe no symptom: ages, gestations, the names
 * of oils and acupoints, and the wording of a request. Sentence boundaries are kept.
 */
export function extractDescription(text: string): string {
  return normalizeText(maskNames(text, findMentions(text)))
    .replace(COLD_WITHOUT_ARTICLE, 'a cold')
    .replace(GESTATION, ' ')
    .replace(AGE, ' ')
    .replace(CLAUSE, (clause) => clause.split(SUBCLAUSE_START).map(removeRequestPhrases).join(' '));
}
