import { groupBy, sortDescending } from '../arrays';
import { createWordSet } from '../text/wordSet';
import { getSkippedTerms, REACHES, type Candidate } from './findCandidates';
import type { Term } from './terms';
import { LIGHT_WORDS, SHAREABLE_WORDS, SUBJECTS } from './wordClasses';

/** "Relieved by heat" reports no heat, so these groups' matches keep their words to themselves. */
const CIRCUMSTANCE_GROUPS = createWordSet('better worse cause thirst');

/** These hold even inside a longer match: "dull headache", "diarrhoea after eating". */
const NESTABLE_SYMPTOM_IDS = createWordSet(`headache diarrhoea constipation dizziness cough thirst
  fever dry-mouth dry-throat palpitations vomiting belching bloating period-clots loose-stools
  sneezing abdominal-pain low-back-pain sore-throat flatulence piles eczema chills cold-limbs`);

function isCircumstance({ phrase }: Candidate): boolean {
  return CIRCUMSTANCE_GROUPS.has(phrase.symptom.group);
}

function getPriority(candidate: Candidate): number {
  return (
    candidate.quality +
    (isCircumstance(candidate) ? 0.7 : 0) -
    100 * REACHES.indexOf(candidate.reach)
  );
}

function isNestedIn(inner: Candidate, outer: Candidate): boolean {
  return (
    inner.indexes.length < outer.indexes.length &&
    inner.indexes.every((index) => outer.indexes.includes(index))
  );
}

/** A cue that is part of the match, as in "no appetite", does not deny the match. */
export function isDenied(terms: readonly Term[], { phrase, indexes }: Candidate): boolean {
  if (phrase.stems.includes('no')) return false;
  return indexes.some((index) => {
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
  const reservedIndexes = new Set<number>();
  const isSubject = (index: number): boolean => SUBJECTS.has(terms[index].stem);
  const subjectsBySegment = groupBy(
    [...terms.keys()].filter(isSubject),
    (index) => terms[index].segmentIndex,
  );

  /** True when a subject that is already described would take another subject's description. */
  function isMisattached({ indexes }: Candidate): boolean {
    const subjectIndexes = indexes.filter(isSubject);
    if (subjectIndexes.length === 0 || subjectIndexes.some((index) => !usedIndexes.has(index)))
      return false;
    const subjectIndex = Math.min(...subjectIndexes);
    const { segmentIndex } = terms[subjectIndex];
    const startsSegment = terms[subjectIndex - 1]?.segmentIndex !== segmentIndex;
    return (
      getSkippedTerms(terms, indexes).some(
        (term) => SUBJECTS.has(term.stem) && term.segmentIndex !== segmentIndex,
      ) ||
      indexes.some(
        (index) =>
          terms[index].segmentIndex !== segmentIndex &&
          (subjectsBySegment.has(terms[index].segmentIndex) ||
            (startsSegment && index < subjectIndex)),
      )
    );
  }

  function isAcceptable(candidate: Candidate): boolean {
    const { indexes, reach } = candidate;
    if (indexes.some((index) => reservedIndexes.has(index))) return false;
    const ownIndexes =
      reach === 'topic' ? indexes.filter((index) => index > Math.min(...indexes)) : indexes;
    if (ownIndexes.every((index) => usedIndexes.has(index) || LIGHT_WORDS.has(terms[index].stem)))
      return false;
    if (reach === 'topic') return !subjectsBySegment.has(terms[ownIndexes[0]].segmentIndex);
    return reach !== 'sentence' || !isMisattached(candidate);
  }

  const accepted: Candidate[] = [];
  for (const candidate of sortDescending(candidates, getPriority)) {
    if (!isAcceptable(candidate)) continue;
    accepted.push(candidate);
    for (const index of candidate.indexes) {
      usedIndexes.add(index);
      if (isCircumstance(candidate) && !SHAREABLE_WORDS.has(terms[index].stem))
        reservedIndexes.add(index);
    }
  }

  const isNested = (candidate: Candidate): boolean =>
    accepted.some((outer) => isNestedIn(candidate, outer));
  const nestedMatches = candidates.filter(
    (candidate) =>
      NESTABLE_SYMPTOM_IDS.has(candidate.phrase.symptom.id) &&
      !isDenied(terms, candidate) &&
      isNested(candidate),
  );
  return [...nestedMatches, ...accepted.filter((candidate) => !isNested(candidate))];
}
