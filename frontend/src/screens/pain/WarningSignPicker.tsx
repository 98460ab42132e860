import { getWarningSigns } from '@fragrant-path/knowledge/pain/evaluatePain';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Column } from '../../components/base/Layout';
import { toggleItem } from '../../lib/toggleItem';

interface WarningSignPickerProps {
  regionId: string;
  /** Undefined while unanswered; empty for "None of these". */
  tickedSignIds: string[] | undefined;
  onChange: (tickedSignIds: string[] | undefined) => void;
}

export function WarningSignPicker({
  regionId,
  tickedSignIds,
  onChange,
}: WarningSignPickerProps): ReactElement {
  const hasNoSigns = tickedSignIds?.length === 0;
  const toggleSign = (signId: string): void => {
    const signIds = toggleItem(tickedSignIds ?? [], signId);
    onChange(signIds.length > 0 ? signIds : undefined);
  };
  return (
    <Column gap="md">
      {getWarningSigns(regionId).map(({ id, label }) => (
        <ChoiceCard
          key={id}
          role="checkbox"
          title={label}
          isSelected={tickedSignIds?.includes(id) ?? false}
          onPress={() => toggleSign(id)}
        />
      ))}
      <ChoiceCard
        role="checkbox"
        title="None of these"
        isSelected={hasNoSigns}
        onPress={() => onChange(hasNoSigns ? undefined : [])}
      />
    </Column>
  );
}
