import type { ProfileContext } from '@fragrant-path/knowledge/people/resolveProfile';
import type { Protocol } from '@fragrant-path/knowledge/schemas/protocol';
import { useState, type ReactElement } from 'react';
import { arePlansEqual, buildPersonalPlan } from '../../../lib/savedResults';
import { showToast } from '../../../store/overlayStore';
import { useActivePerson } from '../../../store/personStore';
import type { PersonalPlan } from '../../../types/history';
import { Button } from '../../base/Button';
import { Card } from '../../base/Card';
import { PlanView } from './PlanView';
import { ProtocolCard } from './ProtocolCard';

interface SavedProtocolCardProps {
  savedPlan: PersonalPlan | null;
  /** Undefined if the library no longer has the protocol. */
  protocol: Protocol | undefined;
  context: ProfileContext;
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

  if (protocol && isEditable) {
    return (
      <ProtocolCard
        protocol={protocol}
        context={context}
        renderFooter={(personalPlan) =>
          !arePlansEqual(personalPlan, savedPlan) && (
            <Button label="Save this version" onPress={() => savePlan(personalPlan)} />
          )
        }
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
      </Card>
    )
  );
}
