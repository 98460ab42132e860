import { contentLoaders } from '../../content';
import type { AssessmentQuestion, AuthoredQuestion } from '../schemas/constitution';

export const ANSWER_OPTIONS: { value: number; label: string }[] = [
  { value: 1, label: 'Never' },
  { value: 2, label: 'Rarely' },
  { value: 3, label: 'Sometimes' },
  { value: 4, label: 'Often' },
  { value: 5, label: 'Always' },
];

/** Returns each question once. The recall period, the past year, is not repeated in `text`. */
export function getAssessmentQuestions(): AssessmentQuestion[] {
  const questions = contentLoaders.assessmentQuestions() as AuthoredQuestion[];
  return questions.map(({ id, text }) => ({ id, text }));
}
