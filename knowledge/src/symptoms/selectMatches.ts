import { groupBy, sortDescending } from '../arrays';
import { createWordSet } from '../text/wordSet';
import { REACHES, type Candidate } from './findCandidates';
import type { Term } from './terms';
import { LIGHT_WORDS, SHAREABLE_WORDS, SUBJECTS } from './wordClasses';

/** "Relieved by heat" reports no heat, so these groups' matches reserve their words. */
const CIRCUMSTANCE_GROUPS = createWordSet('better worse cause thirst');

const MAX_CIRCUMSTANCE_GAP = 2;
const CIRCUMSTANCE_BONUS = 0.7;
/** Exceeds any quality, so that candidates are ordered by reach first. */
const REACH_PENALTY = 100;

/** These hold even inside a longer match: "dull headache", "diarrhoea after eating". */
const NESTABLE_SYMPTOM_IDS = createWordSet(`headache diarrhoea constipation dizziness cough
  fever dry-mouth dry-throat palpitations vomiting belching period-clots loose-stools
  sneezing abdominal-pain low-back-pain sore-throat flatulence piles eczema chills cold-limbs`);

function isCircumstance({ phrase }: Candidate): boolean {
  return CIRCUMSTANCE_GROUPS.has(phrase.symptom.group);
}

function isPainQuality({ phrase }: Candidate): boolean {
  return phrase.symptom.group === 'pain-quality';
}

/** "Dull pain" leaves the word "pain" free for the match that says where it is. */
function isClaimed(candidate: Candidate, { stem }: Term): boolean {
  return !(isPainQuality(candidate) && stem === 'pain');
}

function getPriority(candidate: Candidate): number {
  return (
    candidate.quality +
    (isCircumstance(candidate) ? CIRCUMSTANCE_BONUS : 0) -
    REACH_PENALTY * REACHES.indexOf(candidate.reach)
  );
}

function isNestedIn(inner: Candidate, outer: Candidate): boolean {
  return (
    inner.indexes.length < outer.indexes.length &&
    inner.indexes.every((index) => outer.indexes.includes(index))
  );
}

/** A cue that is part of the match, as in "no appetite", does not deny the match. */
export function isDenied(terms: readonly Term[], { phrase, indexes, reach }: Candidate): boolean {
  if (phrase.stems.includes('no')) return false;
  return indexes.some((index) => {
    // "No stool for days, and it's hard" does not deny hard stools.
    if (reach !== 'segment' && SUBJECTS.has(terms[index].stem)) return false;
    const previous: Term | undefined = terms[index - 1];
    return (
      terms[index].isNegated ||
      (previous?.stem === 'no' && previous.segmentIndex === terms[index].segmentIndex)
    );
  });
}

/**
 * Chooses among overlapping candidates, best first. A match needs one word that no better match
 * explains, so "yellow greasy coating" gives two signs and "pale face, red tongue" no red face.
 */
export function selectMatches(
  terms: readonly Term[],
  candidates: readonly Candidate[],
): Candidate[] {
  const usedIndexes = new Set<number>();
  const isSubject = (index: number): boolean => SUBJECTS.has(terms[index].stem);
  const allSubjectIndexes = [...terms.keys()].filter(isSubject);
  // "My back is fine" rules the back out of every match.
  const reservedIndexes = new Set(
    allSubjectIndexes.filter((index) => terms[index + 1]?.stem === 'fine'),
  );
  const subjectsBySegment = groupBy(allSubjectIndexes, (index) => terms[index].segmentIndex);

  const hasOwnSubject = (index: number): boolean =>
    subjectsBySegment.has(terms[index].segmentIndex);

  /** True when a subject would take a description that belongs to another subject. */
  function isMisattached({ indexes, skipped }: Candidate): boolean {
    const subjectIndexes = indexes.filter(isSubject);
    if (subjectIndexes.length === 0) return false;
    const subjectIndex = Math.min(...subjectIndexes);
    // "My head is heavy, I sweat" lists two subjects and is no sweaty head.
    if (subjectIndexes.length === indexes.length) return true;
    const isInSegment = (term?: Term): boolean =>
      term?.segmentIndex === terms[subjectIndex].segmentIndex;
    const outsideIndexes = indexes.filter((index) => !isInSegment(terms[index]));

    // In "I'm pale, my tongue is red", the tongue starts a new statement.
    const startsStatement =
      !isInSegment(terms[subjectIndex - 1]) && isInSegment(terms[subjectIndex + 1]);
    if (
      startsStatement &&
      outsideIndexes.some((index) => index < subjectIndex && !hasOwnSubject(index))
    )
      return true;
    // In "my face and eyes are red", the face has no description of its own and shares one.
    if (subjectIndexes.some((index) => !usedIndexes.has(index))) return false;
    return (
      outsideIndexes.some(hasOwnSubject) ||
      skipped.some((term) => SUBJECTS.has(term.stem) && !isInSegment(term))
    );
  }

  function hasUnusedWord(candidate: Candidate): boolean {
    const { indexes, reach } = candidate;
    return indexes.some(
      (index) =>
        !usedIndexes.has(index) &&
        isClaimed(candidate, terms[index]) &&
        !LIGHT_WORDS.has(terms[index].stem) &&
        (reach !== 'topic' || index > Math.min(...indexes)),
    );
  }

  function isAcceptable(candidate: Candidate): boolean {
    const { indexes, reach, skipped } = candidate;
    if (indexes.some((index) => reservedIndexes.has(index))) return false;
    // In "burning stomach pain", "burning" describes both the stomach and the pain.
    const isPainModifier =
      isPainQuality(candidate) &&
      reach === 'segment' &&
      skipped.every(({ stem }) => SUBJECTS.has(stem));
    if (!isPainModifier && !hasUnusedWord(candidate)) return false;
    if (reach === 'topic') return !hasOwnSubject(Math.max(...indexes));
    if (reach !== 'sentence') return true;
    if (isCircumstance(candidate) && skipped.length > MAX_CIRCUMSTANCE_GAP) return false;
    if (isPainQuality(candidate) && hasOwnSubject(Math.max(...indexes))) return false;
    return !isMisattached(candidate);
  }

  const accepted: Candidate[] = [];
  const prioritised = candidates.map((candidate) => ({
    candidate,
    priority: getPriority(candidate),
  }));
  for (const { candidate } of sortDescending(prioritised, ({ priority }) => priority)) {
    if (!isAcceptable(candidate)) continue;
    accepted.push(candidate);
    for (const index of candidate.indexes) {
      if (isClaimed(candidate, terms[index])) usedIndexes.add(index);
      if (isCircumstance(candidate) && !SHAREABLE_WORDS.has(terms[index].stem))
        reservedIndexes.add(index);
    }
  }

  const isNested = (candidate: Candidate): boolean =>
    accepted.some((outer) => isNestedIn(candidate, outer));
  // "Always chilly" is a tendency to feel cold, not the chills of an infection.
  const isChilliness = (candidate: Candidate): boolean =>
    candidate.phrase.symptom.id === 'chills' &&
    accepted.some(
      (outer) => outer.phrase.symptom.id === 'feels-cold' && isNestedIn(candidate, outer),
    );
  const nestedMatches = candidates.filter(
    (candidate) =>
      NESTABLE_SYMPTOM_IDS.has(candidate.phrase.symptom.id) &&
      !isDenied(terms, candidate) &&
      !isChilliness(candidate) &&
      isNested(candidate),
  );
  return [...nestedMatches, ...accepted.filter((candidate) => !isNested(candidate))];
}
