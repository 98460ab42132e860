import type { ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { Card, Section } from '../../components/base/Card';
import { HistoryRow } from '../../components/domain/HistoryRow';
import { EmptyHistory } from '../../components/state/EmptyHistory';
import { useAppNavigation } from '../../lib/navigation';
import { TOOLS } from '../../lib/tools';
import { historyStore, useHistoryRecords } from '../../store/historyStore';

const RECENT_COUNT = 3;

export function RecentResults(): ReactElement {
  const { openScreen, openTab } = useAppNavigation();
  const ids = historyStore.useStore((state) => state.ids);
  const { records } = useHistoryRecords(ids.slice(0, RECENT_COUNT));
  return (
    <Section title="Recent">
      {ids.length === 0 && (
        <Card>
          <EmptyHistory />
        </Card>
      )}
      {records.map((record) => (
        <HistoryRow
          key={record.id}
          isCard
          record={record}
          onPress={() => openScreen(TOOLS[record.tool].recordScreen, { id: record.id })}
        />
      ))}
      {ids.length > RECENT_COUNT && (
        <Button kind="quiet" label="See all" onPress={() => openTab('History')} />
      )}
    </Section>
  );
}
