import { parseSettings, type Settings } from '../types/settings';
import { createPersistedStore } from './createPersistedStore';

export const SETTINGS_STORE_NAME = 'settings';

export const useSettingsStore = createPersistedStore(SETTINGS_STORE_NAME, parseSettings, {
  textScale: 1,
  disclaimerAcceptedAt: null,
  aiConsentAt: null,
  activePersonId: null,
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function recordAiConsent(): void {
  if (useSettingsStore.getState().aiConsentAt === null)
    updateSettings({ aiConsentAt: new Date().toISOString() });
}
