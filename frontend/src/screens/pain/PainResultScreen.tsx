import type { ReactElement } from 'react';
import { Card, SummaryCard } from '../../components/base/Card';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { TextList } from '../../components/base/TextList';
import { PatternLinks } from '../../components/domain/PatternLinks';
import { SavedPatternView } from '../../components/domain/SavedPatternView';
import { LoadingScreen } from '../../components/state/LoadingScreen';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { TOOLS } from '../../lib/tools';
import { historyStore, useHistoryRecord } from '../../store/historyStore';
import type { ScreenProps } from '../../types/routes';

export function PainResultScreen({ route }: ScreenProps<'PainResult'>): ReactElement {
  const { record, isLoading } = useHistoryRecord(route.params.id);
  if (isLoading) return <LoadingScreen title={TOOLS.pain.name} />;
  if (record?.tool !== 'pain') return <NotFoundScreen />;

  return (
    <StackScreen title={record.title}>
      <ScrollBody>
        <SavedPatternView
          record={record}
          savedPattern={record.pattern}
          evidenceLines={[record.title, ...record.reasons]}
          onChange={(pattern) => historyStore.saveRecord({ ...record, pattern })}
        >
          <SummaryCard label="Why it matched">
            <TextList items={record.reasons} />
          </SummaryCard>
        </SavedPatternView>
        {record.alternatives.length > 0 && (
          <Card title="Also possible">
            <PatternLinks links={record.alternatives} />
          </Card>
        )}
      </ScrollBody>
    </StackScreen>
  );
}
