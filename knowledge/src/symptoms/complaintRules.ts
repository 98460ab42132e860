import { createWordSet } from '../text/wordSet';
import type { Subject } from './readSubject';

/** Recognises a condition that shows as a combination, or under another condition's complaint. */
export interface ComplaintRule {
  conditionIds: ReadonlySet<string>;
  /** Any of these can be the complaint. */
  complaintIds: ReadonlySet<string>;
  /** One of these, other than the complaint, must be present too. */
  companionIds?: ReadonlySet<string>;
  appliesTo?: (subject: Subject) => boolean;
  /** Log odds against an ordinary complaint mentioned at the same point. */
  score: number;
}

const isMidlife = ({ ageYears = 0 }: Subject): boolean => ageYears >= 40 && ageYears < 60;
const isNearFifty = ({ ageYears = 0 }: Subject): boolean => ageYears >= 45 && ageYears < 60;
const isPregnant = ({ cautions }: Subject): boolean => cautions.includes('pregnancy');

function createRule(
  conditions: string,
  complaints: string,
  score: number,
  companions?: string,
  appliesTo?: ComplaintRule['appliesTo'],
): ComplaintRule {
  return {
    conditionIds: createWordSet(conditions),
    complaintIds: createWordSet(complaints),
    companionIds: companions ? createWordSet(companions) : undefined,
    appliesTo,
    score,
  };
}

const COLDS = 'common-cold child-cold';
const THICK_NASAL_MUCUS =
  'yellow-nasal-discharge sticky-white-nasal-discharge foul-nasal-discharge';
const FLUSHES = 'hot-flushes alternating-hot-cold menopause';

export const COMPLAINT_RULES: readonly ComplaintRule[] = [
  createRule(COLDS, 'fever chills', -1),
  createRule(COLDS, 'fever chills', 0, 'blocked-nose runny-nose sneezing sore-throat body-aches'),
  createRule(COLDS, 'blocked-nose runny-nose sneezing body-aches', 0.5, 'fever chills head-cold'),
  createRule('frequent-colds', 'head-cold', -1, 'long-standing'),
  createRule('sinusitis', THICK_NASAL_MUCUS, 0),
  createRule('sinusitis', 'blocked-nose', -0.5, THICK_NASAL_MUCUS),
  createRule(
    'sinusitis',
    'blocked-nose runny-nose',
    0.8,
    'forehead-headache facial-pain sinus-pain foul-nasal-discharge',
  ),
  createRule('sinusitis', THICK_NASAL_MUCUS, 2, 'poor-smell long-standing'),
  createRule('sinusitis hay-fever', 'runny-nose', 1, 'long-standing'),
  createRule('sinusitis', 'runny-nose poor-smell', 0.5, 'poor-smell runny-nose'),
  createRule(COLDS, 'blocked-nose runny-nose sneezing', 1.8, 'chills'),
  createRule('sinusitis', 'forehead-headache facial-pain poor-smell', 2, THICK_NASAL_MUCUS),
  createRule('chronic-rhinitis', 'blocked-nose', 1, 'long-standing alternating-blocked-nose'),
  createRule('hay-fever', 'blocked-nose runny-nose', 0, 'itchy-nose itchy-eyes nasal-allergy'),
  createRule(
    'menopause',
    'irregular-periods absent-periods light-periods heavy-periods',
    2.5,
    FLUSHES,
    isMidlife,
  ),
  createRule('menopause', 'absent-periods alternating-hot-cold', 1, undefined, isMidlife),
  createRule(
    'menopause',
    'sweating night-sweats feels-hot afternoon-heat hot-flushes',
    2,
    'irregular-periods absent-periods',
    isMidlife,
  ),
  createRule('menopause', 'irregular-periods', 1.2, undefined, isNearFifty),
  createRule('menopause', 'menopause', 3),
  createRule('period-pain', 'period-pain', 1),
  createRule('period-pain', 'abdominal-pain', 1, 'period-pain'),
  createRule('irregular-periods', 'heavy-periods light-periods', 0, 'irregular-periods'),
  createRule('morning-sickness', 'nausea', 4, undefined, isPregnant),
  createRule('pregnancy-back-pain', 'low-back-pain', 4, undefined, isPregnant),
  createRule(
    'constipation child-constipation',
    'dry-stools straining-at-stool straining-weak soft-stool-hard-to-pass',
    0,
  ),
  createRule(
    'diarrhoea child-diarrhoea',
    'urgent-stools undigested-food-stools frothy-stools',
    -0.5,
  ),
  createRule(
    'diarrhoea child-diarrhoea',
    'abdominal-pain stomach-pain vomiting',
    0.7,
    'diarrhoea urgent-stools pain-before-stool',
  ),
  createRule('stomach-pain', 'stomach-fullness bloating abdominal-pain', 0.3, 'stomach-pain'),
  createRule('low-mood', 'tearful mood-swings', -0.3),
  createRule('low-mood', 'lump-in-throat irritable stressed anxiety', 0.7, 'low-mood'),
  createRule('insomnia', 'many-dreams', 0.5, 'insomnia'),

  createRule('insomnia child-restless-sleep', 'wakes-startled unrefreshing-sleep', -1),
  createRule('anxiety', 'overthinking easily-startled restless', -2.5),
  createRule('tinnitus', 'hearing-loss', -0.5),
  createRule('low-back-pain', 'weak-back-knees cold-back-knees', -1.5),
  createRule('joint-pain', 'swollen-joints red-hot-joints deformed-joints', -0.5),
  createRule(
    'joint-pain',
    'knee-pain shoulder-pain elbow-pain wrist-pain ankle-pain body-aches',
    1.5,
    'knee-pain elbow-pain wrist-pain ankle-pain hip-pain pain-wandering',
  ),
  createRule('knee-pain', 'knee-pain', 1.2),
  createRule('neck-pain', 'stiff-neck', 0),
  createRule('stiff-neck', 'stiff-neck neck-pain', 2, 'after-awkward-sleep'),
  createRule('migraine', 'migraine', 2.5),
  createRule('eczema hives', 'rash', -1.5),
];

/** These pass within days, so a lasting trait is never their complaint. */
export const ACUTE_CONDITION_IDS = createWordSet(`${COLDS} stiff-neck`);

/** These are usually background or accompanying signs, even when mentioned first. */
export const BACKGROUND_COMPLAINT_IDS = createWordSet(`after-illness after-childbirth stressed
  irritable fatigue overweight high-blood-pressure high-blood-sugar high-cholesterol sweating phlegm
  worse-before-period cold-limbs dry-skin sprain dizzy-on-standing foggy-head flatulence
  one-sided-headache`);
