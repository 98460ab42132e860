import { contentLoaders } from '../../content';
import { createCollection } from '../library/collection';
import type { PainRegion, PainRuleGroup, WarningSign } from '../schemas/pain';

export const painRegions = createCollection(
  'pain region',
  () => contentLoaders.painRegions() as PainRegion[],
);

export const painRuleGroups = createCollection(
  'pain rule group',
  () => contentLoaders.painRules() as PainRuleGroup[],
);

export const warningSigns = createCollection(
  'warning sign',
  () => contentLoaders.painWarningSigns() as WarningSign[],
);
