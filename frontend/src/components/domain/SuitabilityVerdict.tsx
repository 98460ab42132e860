import { HEALTHY_ADULT } from '@fragrant-path/knowledge/people/resolveProfile';
import { getMaxDilutionPct } from '@fragrant-path/knowledge/recipes/limits';
import {
  findExclusionReason,
  describeUnsuitableGroups,
  listUnsuitableGroups,
  type Screenable,
} from '@fragrant-path/knowledge/recipes/screening';
import type { ReactElement } from 'react';
import { useActivePerson } from '../../store/personStore';
import { Banner } from '../base/Banner';

/** Says whether an oil or a point suits the selected person. */
export function SuitabilityVerdict({
  item,
}: {
  item: Screenable & { maxDermalPct?: number };
}): ReactElement {
  const person = useActivePerson();
  const profile = person ?? HEALTHY_ADULT;
  const name = person?.name ?? 'a healthy adult';
  const exclusionReason = findExclusionReason(item, profile);
  if (exclusionReason) {
    return (
      <Banner
        tone="danger"
        icon="prohibited"
        title={item.hazardous ? 'Do not use' : `Not suitable for ${name}`}
        message={exclusionReason}
      />
    );
  }
  const limitSentence =
    item.maxDermalPct === undefined
      ? ''
      : `Dilute to ${Math.min(item.maxDermalPct, getMaxDilutionPct(profile))}% or less. `;
  return (
    <Banner
      tone="success"
      icon="checkCircle"
      title={`Suits ${name}`}
      message={limitSentence + describeUnsuitableGroups(listUnsuitableGroups([item]))}
    />
  );
}
