import { useEffect } from 'react';
import { AppState } from 'react-native';
import { pollEntitlement, refreshInBackground } from '../api/entitlement';
import { useServices } from '../api/services';

const POLL_INTERVAL_MS = 60_000;

/** Checks at start-up, on every return to the app, and periodically while it stays open. */
export function useEntitlementChecks(): void {
  const services = useServices();
  useEffect(() => {
    void refreshInBackground(services);
    const timer = setInterval(() => void pollEntitlement(services), POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshInBackground(services);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [services]);
}
