import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import type { GooglePlayClient, Subscription } from '../../clients/googlePlay';
import { describeError, type LogEvent } from '../../log';
import type { ReceiptChecker } from './receiptChecker';

const ENTITLED_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
/** Renewal is off, but access lasts until the line item's expiryTime. */
const CANCELED_STATE = 'SUBSCRIPTION_STATE_CANCELED';
const LAPSED_STATES = [
  CANCELED_STATE,
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
  'SUBSCRIPTION_STATE_EXPIRED',
];
const ABANDONED_STATE = 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED';

/** Printable ASCII other than "." and "..", which URL encoding leaves as relative path segments. */
const PURCHASE_TOKEN_PATTERN = /^(?!\.\.?$)[!-~]+$/;

type LineItem = Subscription['lineItems'][number];

function isUnexpired({ expiryTime }: LineItem): boolean {
  return expiryTime !== undefined && Date.parse(expiryTime) > Date.now();
}

/** A receipt is a purchase token. */
export function createGooglePlayChecker(
  client: GooglePlayClient,
  productIds: string[],
  logEvent: LogEvent,
): ReceiptChecker {
  async function checkPurchase(token: string, shouldFollowLink: boolean): Promise<Entitlement> {
    const subscription = await client.getSubscription(token);
    if (!subscription) return 'none';
    const { subscriptionState: state, linkedPurchaseToken } = subscription;
    // An abandoned plan change leaves the previous subscription in force.
    if (state === ABANDONED_STATE && linkedPurchaseToken && shouldFollowLink) {
      return checkPurchase(linkedPurchaseToken, false);
    }

    const items = subscription.lineItems.filter(({ productId }) => productIds.includes(productId));
    const item = items.find(isUnexpired) ?? items[0];
    if (!item) return 'none';
    const hasAccess =
      ENTITLED_STATES.includes(state) || (state === CANCELED_STATE && isUnexpired(item));
    if (!hasAccess) return LAPSED_STATES.includes(state) ? 'expired' : 'none';

    if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      // The purchase is valid even if this fails, and the next check retries it.
      await client
        .acknowledgePurchase(item.productId, token)
        .catch((error: unknown) => logEvent('acknowledgement-failed', describeError(error)));
    }
    return item.offerPhase?.freeTrial ? 'trial' : 'active';
  }

  return async (receipt) =>
    PURCHASE_TOKEN_PATTERN.test(receipt) ? checkPurchase(receipt, true) : 'none';
}
