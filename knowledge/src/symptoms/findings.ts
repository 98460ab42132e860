import { getEntailedIds } from './relations';

export interface Finding {
  symptomId: string;
  /** False when the symptom is denied. */
  isPresent: boolean;
  /** Where the person volunteered it. Absent for a prompted answer, which is never the complaint. */
  sentenceIndex?: number;
  /** True when the person called it the main trouble. */
  isMain?: boolean;
  /** True for a lasting trait: "always", "for years". */
  isLasting?: boolean;
  /** Scales the evidence, from 0 to the default of 1. */
  weight?: number;
}

/** Returns the ids of the present symptoms and of every symptom that they imply. */
export function getPresentIds(findings: readonly Finding[]): Set<string> {
  const presentIds = new Set<string>();
  for (const { symptomId, isPresent } of findings) {
    if (isPresent) getEntailedIds(symptomId).forEach((id) => presentIds.add(id));
  }
  return presentIds;
}
