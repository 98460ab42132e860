import { formatCount } from '@fragrant-path/knowledge/formatting';
import {
  countDrops,
  DEFAULT_BOTTLE_ML,
  MAX_DILUTION_PCT,
} from '@fragrant-path/knowledge/recipes/limits';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';

export function describeSkinLimit(oil: Oil): string {
  if (oil.hazardous) return 'Do not use it at any strength.';
  if (oil.kind === 'blend') return `${oil.maxDermalPct}%, worked out from its oils.`;
  if (oil.safetySourceIds.length === 0) {
    return `${oil.maxDermalPct}%, our own precaution. With no published facts, we also leave it out wherever a caution applies.`;
  }
  if (oil.limitBasis === 'own-precaution')
    return `${oil.maxDermalPct}%, our own precaution: we found no published limit.`;
  const ceilingNote =
    oil.maxDermalPct > MAX_DILUTION_PCT ? ` Our recipes never go above ${MAX_DILUTION_PCT}%.` : '';
  return `${oil.maxDermalPct}%, published by Tisserand and Young.${ceilingNote}`;
}

export function describeDilutionLimit(maxPct: number): string {
  if (maxPct === 0) return 'No essential oils';
  return `At most ${maxPct}%: ${formatCount(countDrops(maxPct, DEFAULT_BOTTLE_ML), 'drop')} in ${DEFAULT_BOTTLE_ML} ml`;
}
