import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { useServices } from '../api/services';
import { TermSheet } from '../components/domain/TermSheet';
import { FailureMessage } from '../components/state/ErrorBoundary';
import { StorageNotice } from '../components/state/StorageNotice';
import { ToastHost } from '../components/state/ToastHost';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { recordClockReading } from '../store/entitlementStore';
import { useOverlayStore } from '../store/overlayStore';
import { useSettingsStore } from '../store/settingsStore';
import { hydrateStores } from '../store/userData';
import { latinFontAssets } from '../theme/typography';
import { RootNavigator } from './RootNavigator';
import { useEntitlementChecks } from './useEntitlementChecks';

function TermSheetHost(): ReactElement | null {
  const termId = useOverlayStore((overlays) => overlays.termId);
  return termId === null ? null : <TermSheet termId={termId} />;
}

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
      <TermSheetHost />
    </>
  );
}

/** Renders nothing until the fonts and the stored state have loaded. */
export function Root(): ReactElement | null {
  const { getCurrentTime } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await Promise.all([loadAsync(latinFontAssets), hydrateStores()]);
      recordClockReading(getCurrentTime());
      return true;
    },
    staleTime: Infinity,
  });
  if (startup.isError) return <FailureMessage onRetry={startup.refetch} />;
  return startup.isSuccess ? <LoadedRoot /> : null;
}
