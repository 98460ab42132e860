import { groupBy, sortAscending } from '../arrays';
import { createWordSet } from '../text/wordSet';
import { extractDescription } from './extractDescription';
import { findCandidates, type Candidate } from './findCandidates';
import type { Finding } from './findings';
import { readQuantities } from './readQuantities';
import { isDenied, selectMatches } from './selectMatches';
import { readTerms, SENTENCE_BOUNDARY, type Term } from './terms';
import { getTypoCorrector } from './typoCorrector';
import { DURATION_WORDS, EMPHASIS_WORDS, LASTING_WORDS } from './wordClasses';

const MAX_EMPHASIS_DISTANCE = 3;
/** In a sentence about periods, these are period pain however far apart the words are. */
const PELVIC_PAIN_IDS = createWordSet('abdominal-pain lower-abdominal-pain pain-cramping');

/** A match that refers back to a topic is located at its description. */
function getPosition({ indexes, reach }: Candidate): number {
  return reach === 'topic' ? Math.max(...indexes) : Math.min(...indexes);
}

/** True when the segment says "always", "chronic", "for years" or the like. */
function isLastingSegment(
  terms: readonly Term[],
  segmentIndex: number,
  isLongStanding: boolean,
): boolean {
  return terms
    .filter((term) => term.segmentIndex === segmentIndex)
    .some(({ stem }) => LASTING_WORDS.has(stem) || (isLongStanding && DURATION_WORDS.has(stem)));
}

function createFindings(
  terms: readonly Term[],
  match: Candidate,
  isLongStanding: boolean,
): Finding[] {
  const position = getPosition(match);
  const { sentenceIndex, segmentIndex } = terms[position];
  const isMain = terms
    .slice(Math.max(0, position - MAX_EMPHASIS_DISTANCE), position + MAX_EMPHASIS_DISTANCE + 1)
    .some((term) => term.segmentIndex === segmentIndex && EMPHASIS_WORDS.has(term.stem));
  const finding = {
    symptomId: match.phrase.symptom.id,
    isPresent: !isDenied(terms, match),
    sentenceIndex,
    ...(isMain && { isMain }),
    ...(isLastingSegment(terms, segmentIndex, isLongStanding) && { isLasting: true }),
  };
  const isPeriodPain =
    finding.isPresent &&
    PELVIC_PAIN_IDS.has(finding.symptomId) &&
    terms.some(
      (term) => term.sentenceIndex === sentenceIndex && term.stem === 'period' && !term.isNegated,
    );
  return isPeriodPain ? [{ ...finding, symptomId: 'period-pain' }, finding] : [finding];
}

/**
 * Reads lay text into present and denied symptoms, one finding for each, in order of mention.
 * A symptom that is both reported and denied counts as present. Implied symptoms are not listed.
 */
export function readSymptoms(text: string): Finding[] {
  const description = extractDescription(text);
  const terms = readTerms(description, getTypoCorrector());
  const matches = selectMatches(terms, findCandidates(terms));
  const quantityFindings = description.split(SENTENCE_BOUNDARY).flatMap((sentence, sentenceIndex) =>
    readQuantities(sentence).map((symptomId): Finding => ({
      symptomId,
      isPresent: true,
      sentenceIndex,
    })),
  );
  const isLongStanding = [
    ...matches.map(({ phrase }) => phrase.symptom.id),
    ...quantityFindings.map(({ symptomId }) => symptomId),
  ].includes('long-standing');
  const phraseFindings = sortAscending(matches, (match) => getPosition(match)).flatMap((match) =>
    createFindings(terms, match, isLongStanding),
  );
  const findings = sortAscending(
    [...phraseFindings, ...quantityFindings],
    ({ sentenceIndex = 0 }) => sentenceIndex,
  );
  return [...groupBy(findings, ({ symptomId }) => symptomId).values()].map(
    (mentions) =>
      mentions.find(({ isMain }) => isMain) ??
      mentions.find(({ isPresent }) => isPresent) ??
      mentions[0],
  );
}
