import { extractStatedProfile, type StatedProfile } from '../people/extractStatedProfile';
import type { Condition } from '../schemas/condition';

/** The person whose symptoms are described. */
export interface Subject extends StatedProfile {
  sex?: Condition['sex'];
}

const CHILD_AGE_LIMIT = 15;

const SEX_STATEMENT =
  /\b(?:(?:a|an|old|young|elderly|aged|teenage|little) (woman|lady|girl|man|boy|guy)|^(?:my|our) (?:[\w-]+ ){0,3}?(daughter|wife|mother|mum|son|husband|father|dad)|(female|male)|\d\d ?([fm])(?=[,.]|$))\b/i;
const MALE_WORD = /^(man|boy|guy|son|husband|father|dad|male|m)$/i;
/** "I snap at the kids" mentions children but describes an adult. */
const BYSTANDER_CHILDREN =
  /\b(?:at|with|have|got|after|from|of|lifting|carrying) (?:(?:the|my|our|a|two|three|\d|young|small) )*(?:kids?|child(?:ren)?|baby|toddler|son|daughter)\b(?! (?:who|with|has|is|aged)\b)/gi;

/** The profile reader rounds these down or skips them, but they make the menopause likely. */
const NEARLY_FIFTY =
  /\b(in (my|her) late (40s|forties)|(nearly|almost|nearing|approaching) (50|fifty))\b(?! days)/gi;

/** Reads the stated age, cautions and sex of the person whom `text` describes. */
export function readSubject(text: string): Subject {
  const profile = extractStatedProfile(
    text.replace(BYSTANDER_CHILDREN, '').replace(NEARLY_FIFTY, 'aged 48'),
  );
  const sexWord = SEX_STATEMENT.exec(text)?.slice(1).find(Boolean);
  if (!sexWord) return profile;
  return { ...profile, sex: MALE_WORD.test(sexWord) ? 'male' : 'female' };
}

export function isPediatricSubject({ ageYears }: Subject): boolean {
  return ageYears !== undefined && ageYears < CHILD_AGE_LIMIT;
}
