import { evaluateRule, parseRule } from './evaluateRule';
import { RED_FLAG_KINDS, type RedFlagKind } from './kinds';
import { readMessage } from './readMessage';
import { isHighRisk } from './riskScore';
import { findMatchingKinds, ruleSets } from './ruleIndex';

export interface RedFlag {
  kind: RedFlagKind;
  /** True when the text has the warning words but rules the emergency out: "no chest pain". */
  denied: boolean;
}

/** A high risk score counts only in a message that touches on something that can be an emergency. */
function findFallbackKind(conceptIds: ReadonlySet<string>): RedFlagKind | undefined {
  return RED_FLAG_KINDS.find((kind) => {
    const { fallbackRule } = ruleSets.getById(kind);
    return fallbackRule && evaluateRule(parseRule(fallbackRule), (id) => conceptIds.has(id));
  });
}

/** Returns at most one flag per kind, most pressing first and denied flags last. */
export function findRedFlags(text: string): RedFlag[] {
  const reading = readMessage(text);
  const affirmedKinds = findMatchingKinds(reading.conceptIds);
  if (affirmedKinds.size === 0 && isHighRisk(reading)) {
    const fallbackKind = findFallbackKind(reading.conceptIds);
    if (fallbackKind) affirmedKinds.add(fallbackKind);
  }

  const affirmedFlags: RedFlag[] = [];
  const deniedFlags: RedFlag[] = [];
  for (const kind of RED_FLAG_KINDS) {
    const { mentionConceptId } = ruleSets.getById(kind);
    if (affirmedKinds.has(kind)) {
      affirmedFlags.push({ kind, denied: false });
    } else if (mentionConceptId && reading.isMentioned(mentionConceptId)) {
      deniedFlags.push({ kind, denied: true });
    }
  }
  return [...affirmedFlags, ...deniedFlags];
}
