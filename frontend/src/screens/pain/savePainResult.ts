import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { getPainTitle } from '@fragrant-path/knowledge/pain/describeSelection';
import type { evaluatePain, PainSelection } from '@fragrant-path/knowledge/pain/evaluatePain';
import { createId } from '../../lib/ids';
import { toPatternLink, toSavedPattern } from '../../lib/savedResults';
import { historyStore } from '../../store/historyStore';
import { getActivePerson } from '../../store/personStore';

type PainMatch = Extract<ReturnType<typeof evaluatePain>, { kind: 'match' }>;

/** Saves a match and returns the record's id. */
export function savePainResult(selection: PainSelection, match: PainMatch): string {
  const pattern = patterns.getById(match.patternId);
  const id = createId('pain');
  historyStore.saveRecord({
    id,
    tool: 'pain',
    createdAt: new Date().toISOString(),
    title: getPainTitle(selection),
    location: selection.regionId,
    type: selection.type,
    duration: selection.duration,
    triggers: [...selection.triggers],
    reasons: match.reasons,
    pattern: toSavedPattern(pattern, getActivePerson()),
    alternatives: match.alternativePatternIds.map(patterns.getById).map(toPatternLink),
  });
  return id;
}
