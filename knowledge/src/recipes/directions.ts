import { formatCount, formatList } from '../formatting';
import type { SingleOil } from '../schemas/oil';
import type { Profile } from '../schemas/plan';
import type { Usage } from '../schemas/protocol';
import type { ApplicationArea, Caution, Method } from '../taxonomy';
import { isSuitable, type Screenable } from './screening';

export interface Directions {
  method: Method;
  steps: string[];
  frequency: string;
  cautions: string[];
  /** The restrictions of the method and body areas in `steps`. */
  restrictions: Screenable[];
}

const MIN_FULL_AMOUNT_AGE_YEARS = 15;

const NO_RESTRICTION: Screenable = { avoid: [] };
const INHALATION_RESTRICTION: Screenable = { minAgeYears: 6, avoid: ['asthma'] };
const FIRM_PRESSURE_RESTRICTION: Screenable = { avoid: ['pregnancy', 'anticoagulants'] };
const FIRM_PRESSURE_PATTERN = /\b(firm|knuckle|fist|knead|squeez|pinch|pummel|brisk|vigorous)/i;
const AREA_RESTRICTIONS: Partial<Record<ApplicationArea, Screenable>> = {
  face: { minAgeYears: 10, avoid: ['asthma'] },
  // A small child's hands go into the mouth and eyes, and oil on the scalp runs onto the face.
  hands: { minAgeYears: 6, avoid: [] },
  scalp: { minAgeYears: 6, avoid: [] },
  chest: { avoid: ['breastfeeding', 'asthma'] },
  shoulders: { avoid: ['pregnancy'] },
  abdomen: { avoid: ['pregnancy'] },
  'lower-back': { avoid: ['pregnancy'] },
};

const METHOD_CAUTIONS: Record<Method, string[]> = {
  massage: [],
  inhalation: [
    'Keep the tissue off your skin, use no steam, and stop if you cough, wheeze or feel dizzy.',
  ],
  bath: [
    'Never drip neat oil into the water: it floats and can burn. The blend makes the bath slippery.',
  ],
  'foot-bath': [
    'Test the water with your elbow, and skip the soak if you have diabetes or numb feet. Dry your feet before you stand.',
  ],
  'warm-compress': [
    'Test the cloth on your wrist, keep it off numb skin, and never fall asleep with it on.',
  ],
  'cool-compress': [
    'Use cool water, not ice, and wring the cloth well so that nothing drips into the eyes.',
  ],
};

const PERSONAL_CAUTIONS: Record<Caution, string> = {
  pregnancy:
    'In pregnancy, ask your midwife first. Use light strokes and no strong heat, and do not knead the belly, lower back, tops of the shoulders, web of the thumb or ankles.',
  breastfeeding:
    'Keep the blend off the breasts and any skin that the baby touches, and wash your hands before a feed.',
  epilepsy: 'With epilepsy, stop if a smell makes you feel strange, and never bathe alone.',
  asthma:
    'Any scent can set off asthma. Air the room, keep your reliever at hand, and stop if your chest tightens.',
  anticoagulants:
    'On blood thinners you bruise easily, so stroke and press lightly. Keep taking your medicine.',
  pets: 'Keep pets out of the room, and do not let them lick oiled skin.',
};

/** Baths and compresses take the diluted blend, so the skin limits hold for them too. */
function describeAmount(method: Method, profile: Profile, leadOil: SingleOil): string[] {
  const isReduced =
    profile.ageYears < MIN_FULL_AMOUNT_AGE_YEARS || profile.cautions.includes('pregnancy');
  const spoonful = isReduced ? 'half a teaspoon' : '1 teaspoon';
  const amounts: Record<Method, string[]> = {
    massage: [],
    inhalation: [
      `To breathe in, put ${formatCount(isReduced ? 1 : 2, 'drop')} of the first oil (${leadOil.name}) on a tissue.`,
    ],
    bath: [
      `For the bath, use ${formatCount(isReduced ? 1 : 2, 'teaspoon')} of the blend in warm, not hot, water.`,
    ],
    'foot-bath': [
      `For the foot bath, use ${spoonful} of the blend in a basin of warm, not hot, water.`,
    ],
    'warm-compress': [
      `For the compress, use ${spoonful} of the blend and a cloth wrung out in warm water.`,
    ],
    'cool-compress': [
      `For the compress, use ${spoonful} of the blend and a cloth wrung out in cool water.`,
    ],
  };
  return amounts[method];
}

function getAreaRestriction(area: ApplicationArea): Screenable {
  return AREA_RESTRICTIONS[area] ?? NO_RESTRICTION;
}

function formatAreas(areas: ApplicationArea[]): string {
  return formatList(
    areas.map((area) => (area === 'neck' ? 'back of the neck' : area.replace('-', ' '))),
  );
}

function getTechniqueRestrictions({ method, steps }: Usage): Screenable[] {
  return [
    method === 'inhalation' ? INHALATION_RESTRICTION : NO_RESTRICTION,
    FIRM_PRESSURE_PATTERN.test(steps.join(' ')) ? FIRM_PRESSURE_RESTRICTION : NO_RESTRICTION,
  ];
}

/** Replaces a usage whose technique or areas do not suit the person with a light application. */
function screenUsage(usage: Usage, profile: Profile): Usage {
  const suitableAreas = usage.areas.filter((area) => isSuitable(getAreaRestriction(area), profile));
  const skippedAreas = usage.areas.filter((area) => !suitableAreas.includes(area));
  const isTechniqueSuitable = getTechniqueRestrictions(usage).every((restriction) =>
    isSuitable(restriction, profile),
  );
  if (skippedAreas.length === 0 && isTechniqueSuitable) return usage;

  const areas: ApplicationArea[] = suitableAreas.length > 0 ? suitableAreas : ['upper-back'];
  const steps = [
    `Smooth a little of the blend over the ${formatAreas(areas)} lightly, with no pressure or rubbing.`,
  ];
  if (skippedAreas.length > 0) steps.push(`Keep it off the ${formatAreas(skippedAreas)}.`);
  if (usage.method === 'inhalation') steps.push('Do not inhale or diffuse these oils.');
  const frequency = usage.method === 'massage' ? usage.frequency : 'Once a day';
  return { ...usage, method: 'massage', areas, steps, frequency };
}

export function getDirections(usage: Usage, profile: Profile, recipeOils: SingleOil[]): Directions {
  const cautions = [
    ...(usage.cautions ?? []),
    ...profile.cautions.map((caution) => PERSONAL_CAUTIONS[caution]),
  ];
  if (recipeOils.length === 0)
    return {
      method: usage.method,
      steps: [],
      frequency: usage.frequency,
      cautions,
      restrictions: [],
    };

  const screenedUsage = screenUsage(usage, profile);
  const { method, areas, steps, frequency } = screenedUsage;
  cautions.push(...METHOD_CAUTIONS[method]);
  if (profile.ageYears < MIN_FULL_AMOUNT_AGE_YEARS) {
    cautions.push('An adult mixes and applies this, with a light touch, and stays with the child.');
  }
  if (recipeOils.some((oil) => oil.phototoxic)) {
    cautions.push('Keep oiled skin out of the sun and off sunbeds for 12 to 24 hours.');
  }
  cautions.push(
    'Patch test first. Keep it away from the eyes and broken skin, and never swallow it.',
  );
  return {
    method,
    steps: [...describeAmount(method, profile, recipeOils[0]), ...steps],
    frequency,
    cautions,
    restrictions: [...areas.map(getAreaRestriction), ...getTechniqueRestrictions(screenedUsage)],
  };
}
