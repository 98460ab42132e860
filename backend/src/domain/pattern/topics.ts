export interface Wording {
  question: string;
  childQuestion: string;
}

/** Symptom groups that one question can cover. */
export interface Topic extends Wording {
  groupIds: readonly string[];
}

export const TOPICS: readonly Topic[] = [
  {
    groupIds: ['temperature', 'sweating', 'thirst', 'mouth'],
    question:
      'Do you run hot or cold, and have you noticed any sweating, thirst or change in your mouth?',
    childQuestion:
      'Does your child run hot or cold, and is there any sweating, thirst or change in the mouth?',
  },
  {
    groupIds: ['appetite', 'digestion', 'stool', 'urine'],
    question: 'How are your appetite, your digestion and your trips to the toilet?',
    childQuestion: 'How are your child’s appetite, digestion and trips to the toilet?',
  },
  {
    groupIds: ['energy', 'sleep', 'mood', 'complexion'],
    question: 'How have you been in yourself: your energy, sleep, mood and colour?',
    childQuestion: 'How are your child’s energy, sleep, mood and colour?',
  },
  {
    groupIds: ['head', 'ears', 'eyes'],
    question: 'Have you noticed any of these in your head, eyes or ears?',
    childQuestion: 'Does your child have any of these in the head, eyes or ears?',
  },
  {
    groupIds: ['nose', 'throat', 'cough', 'chest'],
    question: 'How are your nose, throat and chest?',
    childQuestion: 'How are your child’s nose, throat and chest?',
  },
  {
    groupIds: ['pain-quality', 'pain-site', 'limbs'],
    question: 'Do any of these describe your aches or discomfort?',
    childQuestion: 'If anything aches or feels wrong, how does your child describe it?',
  },
  {
    groupIds: ['cause', 'timing', 'better', 'worse'],
    question: 'How did it begin, and what makes it better or worse?',
    childQuestion: 'How did it begin, and what makes your child better or worse?',
  },
  {
    groupIds: ['periods', 'pregnancy'],
    question: 'Do any of these apply to your periods, breasts or women’s health?',
    childQuestion: 'If she has periods, what are they like?',
  },
  {
    groupIds: ['sexual-health', 'urine'],
    question: 'Do any of these more private signs apply to you?',
    childQuestion: 'Have you noticed anything when your child passes water?',
  },
  {
    groupIds: ['skin', 'hair'],
    question: 'What are your skin and hair like?',
    childQuestion: 'What are your child’s skin and hair like?',
  },
  {
    groupIds: ['tongue-body', 'tongue-coating'],
    question: 'In a mirror and good light, how do your tongue and its coating look?',
    childQuestion: 'In good light, how do your child’s tongue and its coating look?',
  },
];

/** The tongue needs a mirror, and "Came on suddenly" beside another sign reads as a red flag. */
export const UNMIXED_GROUP_IDS: readonly string[] = ['tongue-body', 'tongue-coating', 'timing'];

/** For the signs that best separate the remaining patterns, whatever their groups. Used in order. */
export const MIXED_WORDINGS: readonly Wording[] = [
  {
    question: 'Which of these have you noticed as well?',
    childQuestion: 'Which of these have you noticed in your child?',
  },
  {
    question: 'A few patterns still fit. Do any of these sound like you?',
    childQuestion: 'A few patterns still fit. Do any of these sound like your child?',
  },
  {
    question: 'To narrow it down, do any of these apply?',
    childQuestion: 'To narrow it down, does your child have any of these?',
  },
];
