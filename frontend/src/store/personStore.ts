import { useShallow } from 'zustand/react/shallow';
import { personSchema, type Person } from '../types/records';
import { createRecordStore, selectLoadedRecords } from './createRecordStore';
import { useSettingsStore } from './settingsStore';

export const personStore = createRecordStore(
  'people',
  (value) => personSchema.safeParse(value).data,
);

/** Returns the household in the order it was added. */
export function usePeople(): Person[] {
  return personStore.useStore(useShallow((state) => selectLoadedRecords(state).reverse()));
}

export function useActivePerson(): Person | undefined {
  const activePersonId = useSettingsStore((settings) => settings.activePersonId);
  return usePeople().find(({ id }) => id === activePersonId);
}

export function getActivePerson(): Person | undefined {
  const { activePersonId } = useSettingsStore.getState();
  return activePersonId === null
    ? undefined
    : personStore.useStore.getState().records[activePersonId];
}
