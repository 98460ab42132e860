import { groupBy, sortDescending } from '@fragrant-path/knowledge/arrays';
import type { ConditionPattern } from '@fragrant-path/knowledge/library/conditions';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../lib/navigation';
import { toPatternLink } from '../../lib/savedResults';
import type { PatternLink } from '../../types/history';
import { Button } from '../base/Button';
import { Column } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { useIsContentLocked } from './contentLinks';

const INITIAL_LINK_COUNT = 4;
const LINK_PAGE_SIZE = 20;

function PatternRow({ patternId, name, conditionId, conditionName }: PatternLink): ReactElement {
  const { openScreen } = useAppNavigation();
  const isLocked = useIsContentLocked({ type: 'condition', id: conditionId });
  return (
    <ListRow
      title={conditionName}
      caption={name}
      isLocked={isLocked}
      onPress={() => openScreen('Condition', { id: conditionId, patternId })}
    />
  );
}

export function PatternLinks({ links }: { links: PatternLink[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINK_COUNT);
  const hiddenCount = links.length - visibleCount;
  return (
    <Column>
      {links.slice(0, visibleCount).map((link) => (
        <PatternRow key={link.patternId} {...link} />
      ))}
      {hiddenCount > 0 && (
        <Button
          kind="quiet"
          label={`Show more (${hiddenCount})`}
          onPress={() => setVisibleCount(visibleCount + LINK_PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

/** Links to the patterns that use an oil or a point: one per condition first, free conditions leading. */
export function RelatedPatterns({ patterns }: { patterns: ConditionPattern[] }): ReactElement {
  const freeFirst = sortDescending(patterns, ({ condition }) => Number(condition.free));
  const groups = [...groupBy(freeFirst, ({ condition }) => condition.id).values()];
  const ordered = [
    ...groups.map((group) => group[0]),
    ...groups.flatMap((group) => group.slice(1)),
  ];
  return <PatternLinks links={ordered.map(toPatternLink)} />;
}
