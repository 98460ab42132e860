export const PAIN_TYPES = [
  { value: 'aching', label: 'Aching', description: 'Dull, sore, heavy or tight' },
  { value: 'sharp', label: 'Sharp', description: 'Intense, shooting or gripping' },
  { value: 'burning', label: 'Burning', description: 'Hot or scalding' },
  { value: 'distending', label: 'Distending', description: 'Full, swollen or throbbing' },
  { value: 'stabbing', label: 'Stabbing', description: 'Like a needle, in one fixed spot' },
  { value: 'cold', label: 'Cold', description: 'Feels chilled, and warmth eases it' },
] as const;
export type PainType = (typeof PAIN_TYPES)[number]['value'];

/** `phrase` completes "I have had it for …". */
export const PAIN_DURATIONS = [
  { value: '<1wk', label: 'Less than 1 week', phrase: 'less than a week' },
  { value: '1–4wk', label: '1 to 4 weeks', phrase: 'between one and four weeks' },
  { value: '>1mo', label: 'More than 1 month', phrase: 'more than a month' },
] as const;
export type PainDuration = (typeof PAIN_DURATIONS)[number]['value'];

/** `phrase` completes "It comes on or gets worse …". */
export const PAIN_TRIGGERS = [
  { value: 'cold-weather', label: 'Cold weather', phrase: 'in cold weather' },
  { value: 'damp-weather', label: 'Damp weather', phrase: 'in damp weather' },
  { value: 'hot-weather', label: 'Hot weather', phrase: 'in the heat' },
  { value: 'stress', label: 'Stress', phrase: 'under stress' },
  { value: 'tiredness', label: 'Tiredness', phrase: 'with tiredness' },
  { value: 'movement', label: 'Movement', phrase: 'with movement' },
  { value: 'inactivity', label: 'Keeping still', phrase: 'after a long time in one position' },
  { value: 'overuse', label: 'Overuse', phrase: 'after overuse' },
  { value: 'injury', label: 'An injury', phrase: 'after an injury' },
  { value: 'night', label: 'Night-time', phrase: 'at night' },
  { value: 'rich-food', label: 'Heavy or spicy meals', phrase: 'after heavy or spicy meals' },
  { value: 'cold-food', label: 'Chilled food or drink', phrase: 'after chilled food or drink' },
  { value: 'period', label: 'My period', phrase: 'around a period' },
] as const;
export type PainTrigger = (typeof PAIN_TRIGGERS)[number]['value'];
