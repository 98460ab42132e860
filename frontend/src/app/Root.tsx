import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useServices } from '../api/services';
import { FailureMessage } from '../components/state/ErrorBoundary';
import { StorageNotice } from '../components/state/StorageNotice';
import { ToastHost } from '../components/state/ToastHost';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { recordClockReading } from '../store/entitlementStore';
import { useSettingsStore } from '../store/settingsStore';
import { hydrateStores } from '../store/userData';
import { latinFontAssets } from '../theme/typography';
import { DeferredFeatures } from './DeferredScreen';
import { RootNavigator } from './RootNavigator';
import { useEntitlementChecks } from './useEntitlementChecks';

function LoadedRoot(): ReactElement {
  const hasAcceptedDisclaimer = useSettingsStore(
    (settings) => settings.disclaimerAcceptedAt !== null,
  );
  useEntitlementChecks();
  return (
    <>
      {hasAcceptedDisclaimer ? <RootNavigator /> : <WelcomeScreen />}
      <StorageNotice />
      <ToastHost />
      <DeferredFeatures />
    </>
  );
}

/** Renders nothing until the fonts and the stored state have loaded. */
export function Root(): ReactElement | null {
  const { getCurrentTime } = useServices();
  const [areFontsLoaded, fontError] = useFonts(latinFontAssets);
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await hydrateStores();
      recordClockReading(getCurrentTime());
      return true;
    },
    staleTime: Infinity,
  });
  if (startup.isError) return <FailureMessage onRetry={startup.refetch} />;
  // The system font stands in if the fonts fail, so that first aid stays readable.
  return startup.isSuccess && (areFontsLoaded || fontError) ? <LoadedRoot /> : null;
}
