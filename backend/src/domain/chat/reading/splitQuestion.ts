const MAX_PART_COUNT = 3;
const QUESTION_OPENING = String.raw`(?:what|whats|which|where|how|why|when (?:should|do|to)|(?:is|are|can|could|should|do|does|will|would) (?:i|it|that|they|there|you|we|she|he|those|these)\b|any (?:evidence|research|studies|points|oils))`;
const PART_BOUNDARY = new RegExp(
  String.raw`(?<=\?)\s+(?:(?:and|also|plus),? (?=${QUESTION_OPENING}))?|,? (?:and also|and|also|plus),? (?:if (?:so|not),? )?(?=${QUESTION_OPENING})`,
  'i',
);
const QUESTION_CUE =
  /\?|\b(?:what|whats|which|where|how|why|(?:can|could|should) (?:i|you|we))\b|^(?:is|are|does|do|can|will|any|best|tell)\b/i;

/** Splits a message into its questions. A statement stays with the question next to it. */
export function splitQuestion(text: string): string[] {
  const parts: string[] = [];
  for (const segment of text.split(PART_BOUNDARY)) {
    const lastPart = parts.at(-1);
    const startsPart =
      lastPart === undefined ||
      (parts.length < MAX_PART_COUNT && QUESTION_CUE.test(lastPart) && QUESTION_CUE.test(segment));
    if (startsPart) parts.push(segment);
    else parts[parts.length - 1] = `${lastPart}, ${segment}`;
  }
  return parts;
}
