import { bodyRegions } from '../atlas/bodyRegions';
import { painRegions } from './content';
import type { PainSelection } from './evaluatePain';
import { formatDurations, formatTriggers } from './phrases';

export function getPainTitle({ regionId, type }: Pick<PainSelection, 'regionId' | 'type'>): string {
  return `${bodyRegions.getById(regionId).name}, ${type}`;
}

/** Returns a first-person sentence to prefill Open Chat. */
export function describePainSelection({
  regionId,
  type,
  duration,
  triggers,
}: Omit<PainSelection, 'warningSignIds'>): string {
  const article = type === 'aching' ? 'an' : 'a';
  const injuryClause = triggers.includes('injury') ? ', following an injury' : '';
  const aggravatingTriggers = triggers.filter((trigger) => trigger !== 'injury');
  const triggerClause =
    aggravatingTriggers.length > 0
      ? `, and it gets worse ${formatTriggers(aggravatingTriggers)}`
      : '';
  return `I’ve had ${article} ${type} pain in my ${painRegions.getById(regionId).phrase} for ${formatDurations([duration])}${injuryClause}${triggerClause}.`;
}
