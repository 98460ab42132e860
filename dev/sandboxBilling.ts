import type { Billing, SubscriptionPlan } from '@fragrant-path/frontend/src/api/billing';
import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import { addDays } from 'date-fns/addDays';
import { getSandboxTime, useSandboxStore } from './sandboxState';

const TRIAL_DAYS = 7;
const PERIOD_DAYS = { month: 30, year: 365 };

// Sample prices. A release build shows the store's own.
const PLANS: SubscriptionPlan[] = [
  { id: 'yearly', title: 'Yearly plan', price: '$29.99', period: 'year' },
  { id: 'monthly', title: 'Monthly plan', price: '$4.99', period: 'month' },
];

function startSubscription(kind: 'trial' | 'active', dayCount: number): void {
  useSandboxStore.setState({
    subscription: { kind, endsAtMs: addDays(getSandboxTime(), dayCount).getTime() },
  });
}

export function setSandboxEntitlement(entitlement: Entitlement): void {
  if (entitlement === 'none') useSandboxStore.setState({ subscription: null });
  else if (entitlement === 'expired')
    useSandboxStore.setState({ subscription: { kind: 'trial', endsAtMs: 0 } });
  else startSubscription(entitlement, entitlement === 'trial' ? TRIAL_DAYS : PERIOD_DAYS.month);
}

function assertStoreOnline(): void {
  if (useSandboxStore.getState().isStoreOffline)
    throw new Error('Sandbox store: isStoreOffline is set');
}

async function getEntitlement(): Promise<Entitlement> {
  assertStoreOnline();
  const { subscription } = useSandboxStore.getState();
  if (!subscription) return 'none';
  if (getSandboxTime().getTime() < subscription.endsAtMs) return subscription.kind;
  // A real store has its own clock, so expiry is permanent even if the device clock is set back.
  setSandboxEntitlement('expired');
  return 'expired';
}

export const sandboxBilling: Billing = {
  getEntitlement,
  async getPlans() {
    return { plans: PLANS, trialDays: (await getEntitlement()) === 'none' ? TRIAL_DAYS : null };
  },
  async purchase(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`Sandbox store: unknown planId "${planId}"`);
    if (useSandboxStore.getState().shouldFailPurchase)
      throw new Error('Sandbox store: shouldFailPurchase is set');
    if ((await getEntitlement()) === 'none') startSubscription('trial', TRIAL_DAYS);
    else startSubscription('active', PERIOD_DAYS[plan.period]);
    return 'purchased';
  },
  async restore() {
    assertStoreOnline();
  },
  async getReceipt() {
    const entitlement = await getEntitlement();
    return entitlement === 'none' ? null : { store: 'sandbox', receipt: entitlement };
  },
};
