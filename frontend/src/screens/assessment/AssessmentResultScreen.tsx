import {
  interpretScores,
  PRESENT_THRESHOLD,
} from '@fragrant-path/knowledge/assessment/interpretScores';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import type { ReactElement } from 'react';
import { AppText, Heading } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { Card, SummaryCard } from '../../components/base/Card';
import { Grid } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { RadarChart } from '../../components/chart/RadarChart';
import { SavedProtocolCard } from '../../components/domain/protocol/SavedProtocolCard';
import { LoadingScreen } from '../../components/state/LoadingScreen';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { historyStore, useHistoryRecord } from '../../store/historyStore';
import type { ScreenProps } from '../../types/routes';
import { ConstitutionGuidance } from './ConstitutionGuidance';
import { ScoreCard } from './ScoreCard';

const TITLE = 'Your body type';

export function AssessmentResultScreen({ route }: ScreenProps<'AssessmentResult'>): ReactElement {
  const { record, isLoading } = useHistoryRecord(route.params.id);
  if (isLoading) return <LoadingScreen title={TITLE} />;
  if (record?.tool !== 'assessment') return <NotFoundScreen />;

  const { summary, readings } = interpretScores(record.scores);
  const rows = record.scores.map(({ constitutionId, score }) => ({
    constitution: constitutions.getById(constitutionId),
    score,
    previousScore: record.previousScores?.find(
      (previous) => previous.constitutionId === constitutionId,
    )?.score,
    reading: readings[constitutionId],
  }));
  const summaryLines = [
    `Primary type: ${record.title}`,
    summary,
    ...rows.map(
      ({ constitution, score, reading }) =>
        `${constitution.name}: ${Math.round(score)} (${reading})`,
    ),
  ];
  const primary = constitutions.getById(record.primaryId);
  return (
    <StackScreen title={TITLE}>
      <ScrollBody>
        <SummaryCard label="Primary type">
          <Heading level={2} variant="display">
            {record.title}
          </Heading>
          <AppText>{summary}</AppText>
        </SummaryCard>
        <Card
          title="Scores"
          caption={`Out of 100. A type is present from ${PRESENT_THRESHOLD}, the dashed ring.`}
        >
          <RadarChart
            threshold={PRESENT_THRESHOLD}
            axes={rows.map(({ constitution, score }) => ({
              label: constitution.shortName,
              value: Math.round(score),
            }))}
          />
        </Card>
        <BelowFold>
          <Grid>
            {rows.map((row) => (
              <ScoreCard key={row.constitution.id} {...row} />
            ))}
          </Grid>
          <ConstitutionGuidance
            constitution={primary}
            protocolCard={
              <SavedProtocolCard
                savedPlan={record.personalPlan}
                protocol={primary.protocol}
                context={{}}
                record={record}
                summaryLines={summaryLines}
                onSave={(personalPlan) => historyStore.saveRecord({ ...record, personalPlan })}
              />
            }
          />
        </BelowFold>
      </ScrollBody>
    </StackScreen>
  );
}
