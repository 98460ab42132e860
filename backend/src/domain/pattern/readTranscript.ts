import type { AiRequest } from '@fragrant-path/knowledge/api/contract';
import { NONE_CHOICE, UNSURE_CHOICE } from '@fragrant-path/knowledge/api/limits';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { getPresentIds, type Finding } from '@fragrant-path/knowledge/symptoms/findings';
import { readSubject, type Subject } from '@fragrant-path/knowledge/symptoms/readSubject';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import { getExcludedIds, getSimilarIds } from '@fragrant-path/knowledge/symptoms/relations';
import { scoreComplaints } from '@fragrant-path/knowledge/symptoms/scoreComplaints';
import { SENTENCE_BOUNDARY } from '@fragrant-path/knowledge/symptoms/terms';
import { getConversation } from '../conversation';

export interface Transcript {
  /** What the person typed or selected, in order of mention. */
  statedFindings: Finding[];
  /** Weak denials of the chips that were left unselected. */
  unselectedFindings: Finding[];
  subject: Subject;
  offeredIds: Set<string>;
  questionTexts: string[];
}

interface Answer {
  selectedIds: string[];
  typedText: string;
  /** False when the answer says nothing about the chips that it leaves out. */
  isExhaustive: boolean;
}

const UNSELECTED_WEIGHT = 0.5;
/** For chips that were selected together with their opposite. */
const CONTRADICTED_WEIGHT = 0.3;
/** Exceeds the sentence count of any message, so that sentence indexes rise through the interview. */
const SENTENCES_PER_MESSAGE = 2000;

const NONE_ANSWER =
  /^(no|nope|nah|none|neither|nothing|not really|no none)( of (these|those|them|the above))?[.!]*$/;
const ALL_ANSWER = /^(yes,? )?(all|both)( of (these|those|them|the above))?[.!]*$/;

const SUBJECT_CUE =
  /\d|\b(old|aged?|preg|expecting|trimester|bab|toddler|child|kid|teen|son|daughter|boy|girl|man\b|woman|male|female)|ties\b/;

const getIdsByLabel = memoize(
  () => new Map(symptoms.getAll().map(({ id, label }) => [label.toLowerCase(), id])),
);

function findSymptomIds(labels: readonly string[]): string[] {
  return labels.flatMap((label) => getIdsByLabel().get(label.toLowerCase()) ?? []);
}

function parseAnswer(text: string, choices: readonly string[]): Answer {
  const labels = new Set(
    [...choices, NONE_CHOICE, UNSURE_CHOICE].map((label) => label.toLowerCase()),
  );
  const parts = text.split(';').map((part) => part.trim().toLowerCase());
  const isAllSelected = parts.some((part) => ALL_ANSWER.test(part));
  const selectedIds = findSymptomIds(
    isAllSelected ? choices : parts.filter((part) => labels.has(part)),
  );
  return {
    selectedIds,
    typedText: parts.filter((part) => !labels.has(part)).join('; '),
    isExhaustive: selectedIds.length > 0 || parts.some((part) => NONE_ANSWER.test(part)),
  };
}

/** Reading a profile is slow, so after the opening only sentences that may state one are read. */
function readInterviewSubject([opening, ...answers]: readonly string[]): Subject {
  const sentences = answers.flatMap((answer) => answer.split(SENTENCE_BOUNDARY));
  return readSubject(
    [opening, ...sentences.filter((sentence) => SUBJECT_CUE.test(sentence))].join('\n'),
  );
}

/** A later statement corrects an earlier one, and a repeated one keeps its first position. */
function recordFinding(findings: Map<string, Finding>, finding: Finding): void {
  const earlier = findings.get(finding.symptomId);
  if (earlier?.isPresent !== finding.isPresent) findings.delete(finding.symptomId);
  if (!findings.has(finding.symptomId) || finding.isMain) findings.set(finding.symptomId, finding);
}

/** Rebuilds the interview's state from the request. `modelFindings` only fill the reader's gaps. */
export function readTranscript(request: AiRequest, modelFindings: readonly Finding[]): Transcript {
  const conversation = getConversation(request);
  const turns = conversation.flatMap(({ role, text }, index) => {
    const choices = conversation[index - 1]?.choices ?? [];
    return role === 'user'
      ? [{ ...parseAnswer(text, choices), choiceIds: findSymptomIds(choices) }]
      : [];
  });
  const subject = readInterviewSubject(turns.map(({ typedText }) => typedText));

  const findings = new Map<string, Finding>();
  turns.forEach(({ selectedIds, typedText }, turnIndex) => {
    const firstIndex = turnIndex * SENTENCES_PER_MESSAGE;
    const isComplaintAnswer =
      selectedIds.length > 0 && scoreComplaints([...findings.values()], subject).size === 0;
    for (const symptomId of selectedIds) {
      recordFinding(findings, {
        symptomId,
        isPresent: true,
        sentenceIndex: isComplaintAnswer ? firstIndex : undefined,
        weight: getExcludedIds(symptomId).some((id) => selectedIds.includes(id))
          ? CONTRADICTED_WEIGHT
          : 1,
      });
    }
    for (const finding of typedText ? readSymptoms(typedText) : []) {
      recordFinding(findings, {
        ...finding,
        sentenceIndex: firstIndex + (finding.sentenceIndex ?? 0),
      });
    }
  });
  for (const finding of modelFindings) {
    if (findings.has(finding.symptomId) || !symptoms.findById(finding.symptomId)) continue;
    findings.set(finding.symptomId, {
      ...finding,
      sentenceIndex: turns.length * SENTENCES_PER_MESSAGE,
    });
  }

  const statedFindings = [...findings.values()];
  const presentIds = getPresentIds(statedFindings);
  const questions = request.messages.filter(({ role }) => role === 'assistant');
  return {
    statedFindings,
    unselectedFindings: turns
      .flatMap(({ choiceIds, isExhaustive }) => (isExhaustive ? choiceIds : []))
      .filter(
        (id) =>
          !findings.has(id) &&
          ![id, ...getSimilarIds(id)].some((otherId) => presentIds.has(otherId)),
      )
      .map((symptomId) => ({ symptomId, isPresent: false, weight: UNSELECTED_WEIGHT })),
    subject,
    offeredIds: new Set(questions.flatMap(({ choices = [] }) => findSymptomIds(choices))),
    questionTexts: questions.map(({ text }) => text),
  };
}
