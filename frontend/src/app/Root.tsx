import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { FailureMessage } from '../components/state/ErrorBoundary';
import { StorageNotice } from '../components/state/StorageNotice';
import { ToastHost } from '../components/state/ToastHost';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { hydrateStore } from '../store/createPersistedStore';
import { useSettingsStore } from '../store/settingsStore';
import { latinFontAssets } from '../theme/typography';
import { AppFrame } from './AppFrame';
import { DeferredFeatures } from './DeferredScreen';
import { RootNavigator } from './RootNavigator';

/** Renders an empty frame until the fonts and the settings have loaded. */
export function Root(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(latinFontAssets);
  const hasAcceptedDisclaimer = useSettingsStore(
    (settings) => settings.disclaimerAcceptedAt !== null,
  );
  const settingsQuery = useQuery({
    queryKey: ['settings'],
    queryFn: () => hydrateStore(useSettingsStore).then(() => true),
    staleTime: Infinity,
  });
  if (settingsQuery.isError)
    return (
      <AppFrame>
        <FailureMessage onRetry={settingsQuery.refetch} />
      </AppFrame>
    );
  // The system font stands in if the fonts fail, so that first aid stays readable.
  if (settingsQuery.isPending || !(areFontsLoaded || fontError)) return <AppFrame />;
  return (
    <AppFrame>
      {hasAcceptedDisclaimer ? <RootNavigator /> : <WelcomeScreen />}
      <StorageNotice />
      <ToastHost />
      <DeferredFeatures />
    </AppFrame>
  );
}
