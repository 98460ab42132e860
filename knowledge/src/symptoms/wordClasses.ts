import { stemWord } from '../text/stemWord';
import { createWordSet } from '../text/wordSet';

/** The words are the terms of content/symptom-synonyms.json, not their variants. */
function createStemSet(words: string): Set<string> {
  return new Set([...createWordSet(words)].map(stemWord));
}

/** What a description can be about. */
export const SUBJECTS = createStemSet(`head face cheek eye ear nose mouth lip tongue coating throat
  tooth gum neck shoulder chest rib breast heart stomach belly back limb arm hand palm finger nail leg
  knee ankle foot sole joint muscle skin hair body anus stool diarrhoea urine phlegm snot leucorrhoea
  period cycle milk cough hiccup tinnitus rash sweat voice breath appetite sleep memory vomit belch
  fever ulcer`);

/** Subjects that a later sentence can describe as "it": "I cough up phlegm. It is yellow." */
export const TOPICS = createStemSet(`pain tongue coating stool diarrhoea urine phlegm snot
  leucorrhoea period milk cough hiccup tinnitus ear rash joint knee fever throat stomach belly back
  bedwetting nose ulcer head cycle hive`);

/** These add no distance between the words around them, and are no evidence alone. */
export const LIGHT_WORDS = createStemSet('feel look sensation slight keep go come up out');

/** In a phrase, the word after one of these must also follow it in the text. */
export const ORDERED_WORDS = createStemSet('no after before during difficult');

/** Alone, these describe the person only if they describe nothing else: "pale", "always cold". */
export const BARE_ADJECTIVES = createStemSet(`pale weak cold hot thin heavy sick cramp itch
  distended burning dull sharp lustreless flushed fixed severe undigested down tight faint plump sluggish swollen stiff`);

/** A phrase about what helps or harms shares only these with other phrases. */
export const SHAREABLE_WORDS = createStemSet(`better worse want dislike after before no pain head
  stool diarrhoea period distended thirst mouth throat dry cough dizzy eat food drink`);

export const COMPARATIVES = createStemSet('better worse');

/** Marks the complaint in the same sentence as the main one. */
export const EMPHASIS_WORDS = createStemSet('main biggest chief primary');

/** Marks the symptoms in the same segment as lasting traits. */
export const LASTING_WORDS = createStemSet('always chronic');

/** These do the same in a text that gives a long duration, but not in "a cold this month". */
export const DURATION_WORDS = createStemSet('year month decade childhood long');
