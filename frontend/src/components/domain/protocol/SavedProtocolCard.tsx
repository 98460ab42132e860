import type { ProfileContext } from '@fragrant-path/knowledge/people/resolveProfile';
import type { Protocol } from '@fragrant-path/knowledge/schemas/protocol';
import { useState, type ReactElement } from 'react';
import { formatPlanLines } from '../../../lib/planText';
import { arePlansEqual, buildPersonalPlan } from '../../../lib/savedResults';
import { showToast } from '../../../store/overlayStore';
import { useActivePerson } from '../../../store/personStore';
import type { HistoryRecord, PersonalPlan } from '../../../types/history';
import { Button } from '../../base/Button';
import { Card } from '../../base/Card';
import { ShareButton } from '../sharing';
import { PlanView } from './PlanView';
import { ProtocolCard } from './ProtocolCard';

interface SavedProtocolCardProps {
  savedPlan: PersonalPlan | null;
  /** Undefined if the library no longer has the protocol. */
  protocol: Protocol | undefined;
  context: ProfileContext;
  record: HistoryRecord;
  /** The text that is shared above the plan. */
  summaryLines: string[];
  onSave: (personalPlan: PersonalPlan) => void;
}

/**
 * Shows a result's plan. If today's plan differs, because the person or the content has changed,
 * the saved one is shown until the user asks for the other. Only "Save this version" overwrites it.
 */
export function SavedProtocolCard({
  savedPlan,
  protocol,
  context,
  record,
  summaryLines,
  onSave,
}: SavedProtocolCardProps): ReactElement | null {
  const person = useActivePerson();
  const [isEditable, setIsEditable] = useState(
    () =>
      protocol !== undefined &&
      (!savedPlan || arePlansEqual(savedPlan, buildPersonalPlan(protocol, person, context))),
  );
  const savePlan = (personalPlan: PersonalPlan): void => {
    onSave(personalPlan);
    showToast('Result updated');
  };

  const renderShareButton = (displayedPlan: PersonalPlan): ReactElement => (
    <ShareButton record={record} lines={[...summaryLines, ...formatPlanLines(displayedPlan)]} />
  );

  if (protocol && isEditable) {
    return (
      <ProtocolCard
        protocol={protocol}
        context={context}
        renderFooter={(personalPlan) => (
          <>
            {!arePlansEqual(personalPlan, savedPlan) && (
              <Button label="Save this version" onPress={() => savePlan(personalPlan)} />
            )}
            {renderShareButton(personalPlan)}
          </>
        )}
      />
    );
  }
  return (
    savedPlan && (
      <Card title="Protocol" caption="As it was when you saved it">
        {protocol && (
          <Button
            kind="secondary"
            icon="refresh"
            label="Update or change person"
            onPress={() => setIsEditable(true)}
          />
        )}
        <PlanView personalPlan={savedPlan} />
        {renderShareButton(savedPlan)}
      </Card>
    )
  );
}
