import { settingsSchema, type Settings } from '../types/settings';
import { createPersistedStore } from './createPersistedStore';

export const useSettingsStore = createPersistedStore('settings', settingsSchema, {
  textScale: 1,
  disclaimerAcceptedAt: null,
  aiConsentAt: null,
  activePersonId: null,
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
