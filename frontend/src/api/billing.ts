import type { EntitlementRequest } from '@fragrant-path/knowledge/api/contract';
import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';

export interface SubscriptionPlan {
  id: string;
  title: string;
  /** The store's localised price, such as "£4.99". */
  price: string;
  period: 'month' | 'year';
}

export interface Offering {
  plans: SubscriptionPlan[];
  /** Null once this store account has used its trial. */
  trialDays: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every call may reject. */
export interface Billing {
  getPlans: () => Promise<Offering>;
  purchase: (planId: string) => Promise<PurchaseOutcome>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<Entitlement>;
  /** Null if this store account has never subscribed. */
  getReceipt: () => Promise<EntitlementRequest | null>;
}
