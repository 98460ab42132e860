import { isPediatricSubject } from '@fragrant-path/knowledge/symptoms/readSubject';
import { createWordSet } from '@fragrant-path/knowledge/text/wordSet';
import { createOpenSymptomFilter, MAX_CHIP_COUNT, type Question } from './chips';
import type { Transcript } from './readTranscript';

const QUESTION_TEXTS = [
  'What is the main trouble? Choose it below, or describe it in a few words, such as “a dry cough for two weeks”.',
  'I haven’t found the main complaint yet. Is it one of these? You can also tell me where in the body it is and how it feels.',
];

const ADULT_COMPLAINT_IDS = createWordSet(`headache insomnia fatigue stomach-pain cough head-cold
  low-back-pain joint-pain anxiety low-mood dizziness bloating constipation diarrhoea neck-pain
  blocked-nose sore-throat itchy-skin palpitations tinnitus nausea acid-reflux`);
const CHILD_COMPLAINT_IDS = createWordSet(`head-cold cough poor-appetite abdominal-pain diarrhoea
  constipation bedwetting restless-sleep sore-throat blocked-nose heavy-sweating nasal-allergy eczema
  hives mouth-ulcers insect-bites headache nausea`);

/** Returns undefined once every way of asking has been tried. */
export function askForComplaint(transcript: Transcript): Question | undefined {
  const text: string | undefined = QUESTION_TEXTS[transcript.questionTexts.length];
  if (!text) return undefined;
  const complaintIds = isPediatricSubject(transcript.subject)
    ? CHILD_COMPLAINT_IDS
    : ADULT_COMPLAINT_IDS;
  return {
    text,
    symptomIds: [...complaintIds]
      .filter(createOpenSymptomFilter(transcript))
      .slice(0, MAX_CHIP_COUNT),
  };
}
