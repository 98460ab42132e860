import { patterns } from '@fragrant-path/knowledge/library/conditions';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../lib/navigation';
import { formatPatternLines } from '../../lib/planText';
import type { HistoryRecord, SavedPattern } from '../../types/history';
import { AppText, Heading } from '../base/AppText';
import { BelowFold } from '../base/BelowFold';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Column } from '../base/Layout';
import { DoctorAdvice } from './DoctorAdvice';
import { GlossaryText } from './LinkedText';
import { SavedProtocolCard } from './protocol/SavedProtocolCard';

interface SavedPatternViewProps {
  record: HistoryRecord;
  savedPattern: SavedPattern;
  statedProfile?: StatedProfile;
  onChange: (savedPattern: SavedPattern) => void;
  /** The evidence for the match as text, for sharing. */
  evidenceLines: string[];
  /** The same evidence as components. */
  children: ReactNode;
}

/** The body of a Find My Pattern or Pain Guide result. */
export function SavedPatternView({
  record,
  savedPattern,
  statedProfile,
  evidenceLines,
  onChange,
  children,
}: SavedPatternViewProps): ReactElement {
  const { openScreen } = useAppNavigation();
  const pattern = patterns.findById(savedPattern.patternId);
  return (
    <>
      <Card>
        <Column>
          <AppText variant="captionStrong" color="accent">
            {savedPattern.conditionName}
          </AppText>
          <Heading level={2} variant="pageTitle">
            {savedPattern.name}
          </Heading>
          <AppText variant="caption" color="textSecondary">
            {savedPattern.chineseName}
          </AppText>
        </Column>
        <GlossaryText text={savedPattern.explanation} />
        {children}
        {pattern && (
          <Button
            kind="secondary"
            label="Open the condition protocol"
            onPress={() =>
              openScreen('Condition', { id: pattern.condition.id, patternId: pattern.id })
            }
          />
        )}
      </Card>
      <DoctorAdvice seeDoctor={savedPattern.seeDoctor} medicineNote={savedPattern.medicineNote} />
      <BelowFold>
        <SavedProtocolCard
          savedPlan={savedPattern.personalPlan}
          protocol={pattern?.protocol}
          context={{ condition: pattern?.condition, stated: statedProfile }}
          record={record}
          summaryLines={formatPatternLines(savedPattern, evidenceLines)}
          onSave={(personalPlan) => onChange({ ...savedPattern, personalPlan })}
        />
      </BelowFold>
    </>
  );
}
