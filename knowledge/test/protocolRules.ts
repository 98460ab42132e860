import { sumBy } from '../src/arrays';
import { acupoints } from '../src/library/acupoints';
import { isPediatric } from '../src/library/conditions';
import { getWarmth } from '../src/library/nature';
import { oils } from '../src/library/oils';

const getOils = ({ protocol }) => protocol.oilIds.map(oils.getById);
const getAcupoints = ({ protocol }) => protocol.acupointIds.map(acupoints.getById);
const getWarmths = (pattern) => getOils(pattern).map((oil) => getWarmth(oil.nature));
const getTotalWarmth = (pattern) => sumBy(getWarmths(pattern), (warmth) => warmth);

/** `[description, predicate]` rows that every pattern of every condition must satisfy. */
export const PROTOCOL_RULES = [
  [
    'gives a reason for exactly its oils',
    ({ protocol }) => Object.keys(protocol.oilReasons).join() === protocol.oilIds.join(),
  ],
  ['uses no hazardous oil', (pattern) => getOils(pattern).every((oil) => !oil.hazardous)],
  [
    'leads a heat pattern with a cooling oil',
    (pattern) => pattern.thermal !== 'heat' || getWarmths(pattern)[0] < 0,
  ],
  [
    'gives a heat pattern no warming recipe',
    (pattern) =>
      pattern.thermal !== 'heat' ||
      (getTotalWarmth(pattern) < 0 && Math.max(...getWarmths(pattern)) < 2),
  ],
  [
    'gives a cold pattern a warming recipe',
    (pattern) =>
      pattern.thermal !== 'cold' || (getTotalWarmth(pattern) > 0 && getWarmths(pattern)[0] > 0),
  ],
  [
    'uses only free oils in a free condition',
    (pattern) => !pattern.condition.free || getOils(pattern).every((oil) => oil.free),
  ],
  [
    'suits the cautions that its condition assumes',
    (pattern) =>
      [...getOils(pattern), ...getAcupoints(pattern)]
        .flatMap(({ avoid }) => avoid)
        .every((caution) => !pattern.condition.assumedCautions.includes(caution)),
  ],
  [
    'suits a two-year-old in a pediatric condition',
    (pattern) =>
      !isPediatric(pattern.condition) ||
      (getOils(pattern).every((oil) => oil.minAgeYears <= 2) &&
        pattern.protocol.dilutionPct <= 1 &&
        !pattern.protocol.areas.includes('face')),
  ],
  [
    'stays at 1% and off the abdomen and lower back in a pregnancy condition',
    ({ condition, protocol }) =>
      !condition.assumedCautions.includes('pregnancy') ||
      (protocol.dilutionPct <= 1 &&
        !protocol.areas.some((area) => ['abdomen', 'lower-back'].includes(area))),
  ],
  [
    'stays off the chest in a breastfeeding condition',
    ({ condition, protocol }) =>
      !condition.assumedCautions.includes('breastfeeding') || !protocol.areas.includes('chest'),
  ],
  [
    'has no inhalation in an asthma condition',
    ({ condition, protocol }) =>
      !condition.assumedCautions.includes('asthma') || protocol.method !== 'inhalation',
  ],
  [
    'names no point or amount of oil in its steps',
    ({ protocol }) =>
      !/\b([A-Z]{2}\d+|\d\d\.\d\d|drops?|ml|teaspoons?)\b|%/.test(protocol.steps.join(' ')),
  ],
];
