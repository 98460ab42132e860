import type { ReactElement } from 'react';
import { Card, SummaryCard } from '../../components/base/Card';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { TextList } from '../../components/base/TextList';
import { PatternLinks } from '../../components/domain/PatternLinks';
import { SavedPatternView } from '../../components/domain/SavedPatternView';
import { ShareButton } from '../../components/domain/sharing';
import { LoadingScreen } from '../../components/state/LoadingScreen';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { formatPatternHeading, formatPlanLines } from '../../lib/planText';
import { TOOLS } from '../../lib/tools';
import { historyStore, useHistoryRecord } from '../../store/historyStore';
import type { ScreenProps } from '../../types/routes';

export function PainResultScreen({ route }: ScreenProps<'PainResult'>): ReactElement {
  const { record, isLoading } = useHistoryRecord(route.params.id);
  if (isLoading) return <LoadingScreen title={TOOLS.pain.name} />;
  if (record?.tool !== 'pain') return <NotFoundScreen />;

  const shareLines = [
    record.title,
    formatPatternHeading(record.pattern),
    ...record.reasons,
    ...formatPlanLines(record.pattern.personalPlan),
  ];
  return (
    <StackScreen
      title={record.title}
      headerAction={<ShareButton record={record} lines={shareLines} />}
    >
      <ScrollBody>
        <SavedPatternView
          savedPattern={record.pattern}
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
