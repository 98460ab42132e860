import type { ReactElement } from 'react';
import { useAppNavigation } from '../../lib/navigation';
import { useActivePerson, usePeople } from '../../store/personStore';
import { updateSettings } from '../../store/settingsStore';
import { AppText } from '../base/AppText';
import { Chip, ChipRow } from '../base/Chip';
import { Column } from '../base/Layout';

const LABEL = 'Who is this for?';

/** `defaultLabel` names the option for nobody in the household. */
export function PersonPicker({
  defaultLabel = 'Healthy adult',
}: {
  defaultLabel?: string;
}): ReactElement {
  const { openScreen } = useAppNavigation();
  const activePersonId = useActivePerson()?.id ?? null;
  const options = [{ id: null, name: defaultLabel }, ...usePeople()];
  return (
    <Column>
      <AppText variant="caption" color="textSecondary">
        {LABEL}
      </AppText>
      <ChipRow role="radiogroup" label={LABEL}>
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === activePersonId}
            onPress={() => updateSettings({ activePersonId: id })}
          />
        ))}
        <Chip label="Add person" icon="plus" onPress={() => openScreen('Person')} />
      </ChipRow>
    </Column>
  );
}
