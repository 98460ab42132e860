import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { oils } from '@fragrant-path/knowledge/library/oils';
import type { Mention } from '@fragrant-path/knowledge/mentions/types';
import { getMaxDilutionPct, MAX_DILUTION_PCT } from '@fragrant-path/knowledge/recipes/limits';
import { findExclusionReason } from '@fragrant-path/knowledge/recipes/screening';
import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { TextList } from '../../components/base/TextList';
import { describeDilutionLimit } from '../../lib/oilSafetyText';
import { useActivePerson } from '../../store/personStore';
import type { Person } from '../../types/records';

const AMOUNT_PATTERN = /\d%|\d drops?\b/;

function listWarnings({ type, id }: Mention, person: Person): string[] {
  if (type !== 'oil' && type !== 'acupoint') return [];
  const item = type === 'oil' ? oils.getById(id) : acupoints.getById(id);
  const reason = findExclusionReason(item, person);
  return reason ? [`${'code' in item ? formatAcupointName(item) : item.name}. ${reason}`] : [];
}

/** The backend never sees the selected person, so the device screens what an answer names. */
export function MentionWarnings({
  text,
  mentions,
}: {
  text: string;
  mentions: Mention[];
}): ReactElement | null {
  const person = useActivePerson();
  if (!person) return null;
  const warnings = removeDuplicates(mentions.flatMap((mention) => listWarnings(mention, person)));
  const maxDilutionPct = getMaxDilutionPct(person);
  if (maxDilutionPct < MAX_DILUTION_PCT && AMOUNT_PATTERN.test(text)) {
    warnings.push(`Adult amounts. ${describeDilutionLimit(maxDilutionPct)}.`);
  }
  if (warnings.length === 0) return null;
  return (
    <Banner tone="danger" icon="prohibited" title={`Not suitable for ${person.name}`}>
      <TextList variant="caption" items={warnings} />
    </Banner>
  );
}
