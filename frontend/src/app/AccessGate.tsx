import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { requiresEntitlement } from '../lib/access';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { useIsEntitled } from '../store/entitlementStore';
import type { StackParams } from '../types/routes';

interface AccessGateProps {
  route: RouteProp<StackParams>;
  children: ReactElement;
}

/** Wraps every pushed screen. The Paywall stands in for a locked one, so a purchase reveals it in place. */
export function AccessGate({ route: { name, params }, children }: AccessGateProps): ReactElement {
  const isEntitled = useIsEntitled();
  const id = params && 'id' in params ? params.id : undefined;
  return !isEntitled && requiresEntitlement(name, id) ? <PaywallScreen /> : children;
}
