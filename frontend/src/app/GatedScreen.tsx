import { createElement, type ReactElement } from 'react';
import { requiresEntitlement } from '../lib/access';
import { useIsEntitled } from '../store/entitlementStore';
import { SCREEN_LOADERS, type DeferredScreenName } from './screenLoaders';

export interface RouteProps {
  route: { name: string; params?: { id?: string } };
}

/** Renders a route's screen. The Paywall stands in for a locked one, so a purchase reveals it in place. */
export function GatedScreen(props: RouteProps): ReactElement {
  const screenName = props.route.name as DeferredScreenName;
  const isLocked = !useIsEntitled() && requiresEntitlement(screenName, props.route.params?.id);
  return createElement(SCREEN_LOADERS[isLocked ? 'Paywall' : screenName](), props);
}
