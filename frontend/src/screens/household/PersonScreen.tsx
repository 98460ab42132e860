import { CAUTION_LABELS } from '@fragrant-path/knowledge/people/cautionLabels';
import { CAUTIONS, type Caution } from '@fragrant-path/knowledge/taxonomy';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { Section } from '../../components/base/Card';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { TextField } from '../../components/base/TextField';
import { AGE_ERROR, parseAge } from '../../lib/age';
import { createId } from '../../lib/ids';
import { toggleItem } from '../../lib/toggleItem';
import { selectLoadedRecords } from '../../store/createRecordStore';
import { showToast, showUndoToast } from '../../store/overlayStore';
import { getActivePerson, personStore } from '../../store/personStore';
import { updateSettings } from '../../store/settingsStore';
import { nameSchema, type Person } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { useDiscardGuard } from './useDiscardGuard';

const CAUTION_HINTS: Record<Caution, string> = {
  pregnancy: 'Or trying to conceive',
  breastfeeding: 'Or expressing milk',
  epilepsy: 'Or any past seizure',
  asthma: 'Or another lung condition',
  anticoagulants: 'Such as warfarin or daily aspirin, or a bleeding disorder',
  pets: 'Cats or dogs',
};

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const [id] = useState(() => route.params?.id ?? createId('person'));
  const [storedPerson] = useState(() =>
    selectLoadedRecords(personStore.useStore.getState()).find((person) => person.id === id),
  );
  const initialForm = {
    name: storedPerson?.name ?? '',
    age: String(storedPerson?.ageYears ?? ''),
    cautions: storedPerson?.cautions ?? [],
  };
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { discardDialog, closeScreen } = useDiscardGuard(
    JSON.stringify(form) !== JSON.stringify(initialForm),
  );

  const name = nameSchema.safeParse(form.name);
  const ageYears = parseAge(form.age);
  const savePerson = (): void => {
    setHasSubmitted(true);
    if (!name.success || ageYears === undefined) return showToast('Check the name and age.');
    personStore.saveRecord({ id, name: name.data, ageYears, cautions: form.cautions });
    if (!storedPerson) updateSettings({ activePersonId: id });
    closeScreen();
  };
  const removePerson = (person: Person): void => {
    const selectionNote =
      getActivePerson()?.id === person.id ? ' Recipes are now for a healthy adult.' : '';
    personStore.deleteRecord(person.id);
    showUndoToast(`Removed ${person.name}.${selectionNote}`, () => personStore.saveRecord(person));
    closeScreen();
  };

  return (
    <StackScreen
      title={storedPerson ? 'Edit person' : 'Add person'}
      background="surface"
      footer={<Button label="Save" onPress={savePerson} />}
    >
      <ScrollBody>
        <TextField
          label="Name or nickname"
          autoCapitalize="words"
          value={form.name}
          onChangeText={(text) => setForm({ ...form, name: text })}
          error={hasSubmitted ? name.error?.issues[0].message : undefined}
        />
        <TextField
          label="Age in years"
          inputMode="decimal"
          hint="Enter 0 for a baby."
          value={form.age}
          onChangeText={(text) => setForm({ ...form, age: text })}
          error={hasSubmitted && ageYears === undefined ? AGE_ERROR : undefined}
        />
        <Section title="Does any of these apply?">
          {CAUTIONS.map((caution) => (
            <ChoiceCard
              key={caution}
              role="checkbox"
              title={CAUTION_LABELS[caution].name}
              description={CAUTION_HINTS[caution]}
              isSelected={form.cautions.includes(caution)}
              onPress={() => setForm({ ...form, cautions: toggleItem(form.cautions, caution) })}
            />
          ))}
        </Section>
        {storedPerson && (
          <Button
            kind="secondary"
            isDestructive
            label="Remove this person"
            onPress={() => removePerson(storedPerson)}
          />
        )}
      </ScrollBody>
      {discardDialog}
    </StackScreen>
  );
}
