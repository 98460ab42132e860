import { capitalize } from '@fragrant-path/knowledge/formatting';
import { bodySystems } from '@fragrant-path/knowledge/library/conditions';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { ReactElement } from 'react';
import { AppText, Heading } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { TagList } from '../../components/base/Tag';
import { PatternLinks } from '../../components/domain/PatternLinks';
import { SavedPatternView } from '../../components/domain/SavedPatternView';
import { useAppNavigation } from '../../lib/navigation';
import { historyStore } from '../../store/historyStore';
import type { Tone } from '../../theme/tokens';
import type { ChatSession, PatternResult } from '../../types/history';

const CONFIDENCE_TONES = { low: 'warning', medium: 'info', high: 'success' } as const;

function formatEvidenceLines(
  { messages }: ChatSession,
  { confidence, supportingSigns, opposingSigns, runnerUp }: PatternResult,
): string[] {
  return [
    `Complaint: ${messages[0].text}`,
    `Confidence: ${confidence}`,
    `Signs for: ${supportingSigns.join('; ') || 'none'}`,
    `Signs against: ${opposingSigns.join('; ') || 'none'}`,
    `Runner-up: ${runnerUp?.name ?? 'none'}`,
  ];
}

function NoMatchCard({ systemId }: { systemId: string | undefined }): ReactElement {
  const { openScreen } = useAppNavigation();
  const system = bodySystems.findById(systemId ?? '');
  return (
    <Card title="No confident match">
      <AppText>
        Rather than guess, we suggest comparing the patterns yourself or seeing a practitioner.
      </AppText>
      {system && (
        <Button
          kind="secondary"
          label={`Browse ${system.name}`}
          onPress={() => openScreen('BodySystem', { id: system.id })}
        />
      )}
      <Button kind="quiet" label="All body systems" onPress={() => openScreen('BodySystems')} />
    </Card>
  );
}

function Signs({
  title,
  labels,
  tone,
}: {
  title: string;
  labels: string[];
  tone: Tone;
}): ReactElement {
  return (
    <Column gap="xs">
      <Heading level={3}>{title}</Heading>
      {labels.length > 0 ? (
        <TagList labels={labels} tone={tone} />
      ) : (
        <AppText color="textSecondary">None</AppText>
      )}
    </Column>
  );
}

interface PatternResultViewProps {
  session: ChatSession;
  result: PatternResult;
  statedProfile: StatedProfile;
}

export function PatternResultView({
  session,
  result,
  statedProfile,
}: PatternResultViewProps): ReactElement {
  if (!result.pattern) return <NoMatchCard systemId={result.systemId} />;
  return (
    <SavedPatternView
      record={session}
      savedPattern={result.pattern}
      evidenceLines={formatEvidenceLines(session, result)}
      statedProfile={statedProfile}
      onChange={(pattern) =>
        historyStore.saveRecord({ ...session, result: { ...result, pattern } })
      }
    >
      <TagList
        labels={[`${capitalize(result.confidence)} confidence`]}
        tone={CONFIDENCE_TONES[result.confidence]}
      />
      <Signs title="Signs for" labels={result.supportingSigns} tone="pink" />
      <Signs title="Signs against" labels={result.opposingSigns} tone="warning" />
      {result.runnerUp && (
        <Column>
          <Heading level={3}>Runner-up</Heading>
          <PatternLinks links={[result.runnerUp]} />
        </Column>
      )}
    </SavedPatternView>
  );
}
