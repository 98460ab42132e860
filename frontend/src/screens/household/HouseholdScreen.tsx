import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Button, IconButton } from '../../components/base/Button';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Column, Row } from '../../components/base/Layout';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { useAppNavigation } from '../../lib/navigation';
import { describeProfile } from '../../lib/planText';
import { useActivePerson, usePeople } from '../../store/personStore';
import { updateSettings } from '../../store/settingsStore';

export function HouseholdScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const people = usePeople();
  const activePerson = useActivePerson();
  return (
    <StackScreen title="Who is this for?" background="surface">
      <ScrollBody>
        <AppText color="textSecondary">
          Add yourself and anyone you look after. Every recipe, oil and point is checked against the
          person you choose. These details never leave this device.
        </AppText>
        <Column gap="md">
          <ChoiceCard
            title="Healthy adult"
            description="No cautions"
            isSelected={!activePerson}
            onPress={() => updateSettings({ activePersonId: null })}
          />
          {people.map((person) => (
            <Row key={person.id} gap="xs">
              <Column isFlexible>
                <ChoiceCard
                  title={person.name}
                  description={describeProfile(person)}
                  isSelected={person === activePerson}
                  onPress={() => updateSettings({ activePersonId: person.id })}
                />
              </Column>
              <IconButton
                icon="edit"
                label={`Edit ${person.name}`}
                onPress={() => openScreen('Person', { id: person.id })}
              />
            </Row>
          ))}
        </Column>
        <Button label="Add person" onPress={() => openScreen('Person')} />
      </ScrollBody>
    </StackScreen>
  );
}
