// Everything that Home does not need. DeferredScreen.tsx imports it after the first screen is drawn.
import type { ReactElement } from 'react';
import { TermSheet } from '../components/domain/TermSheet';
import { useOverlayStore } from '../store/overlayStore';
import { useEntitlementChecks } from './useEntitlementChecks';
import { useWarmUp } from './useWarmUp';

export { GatedScreen } from './GatedScreen';

export function BackgroundFeatures(): ReactElement | null {
  const termId = useOverlayStore((overlays) => overlays.termId);
  useEntitlementChecks();
  useWarmUp();
  return termId === null ? null : <TermSheet termId={termId} />;
}
