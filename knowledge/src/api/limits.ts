export const MAX_PROMPT_LENGTH = 1000;
export const MAX_ANSWER_LENGTH = 1500;
/** Holds a complete interview: the opening description and six question-answer pairs. */
export const MAX_HISTORY_MESSAGES = 12;
export const MAX_CHOICE_COUNT = 12;
export const MAX_CHOICE_LENGTH = 80;
export const MAX_RECEIPT_LENGTH = 20_000;

export const MIN_QUESTION_COUNT = 2;
export const MAX_QUESTION_COUNT = 6;

export const CHOICE_SEPARATOR = '; ';
export const NONE_CHOICE = 'None of these';
export const UNSURE_CHOICE = 'Not sure';
