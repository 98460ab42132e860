import {
  renewalInfoSchema,
  transactionSchema,
  verifySignedPayload,
  type AppStoreSettings,
  type Transaction,
} from '../../clients/appStore';
import type { ReceiptChecker } from './receiptChecker';

const INTRODUCTORY_OFFER_TYPE = 1;

function isFreeTrial({ offerDiscountType, offerType, price }: Transaction): boolean {
  return (
    offerDiscountType === 'FREE_TRIAL' || (offerType === INTRODUCTORY_OFFER_TYPE && price === 0)
  );
}

function matchesSettings(transaction: Transaction, settings: AppStoreSettings): boolean {
  return (
    transaction.bundleId === settings.bundleId &&
    settings.productIds.includes(transaction.productId) &&
    settings.environments.includes(transaction.environment)
  );
}

async function isInGracePeriod(
  transaction: Transaction,
  renewalInfoJws: string,
  { rootCertificates }: AppStoreSettings,
): Promise<boolean> {
  const renewal = await verifySignedPayload(renewalInfoJws, renewalInfoSchema, rootCertificates);
  // Renewal info has no bundleId, so only these two fields tie it to this app.
  return (
    renewal?.originalTransactionId === transaction.originalTransactionId &&
    renewal.environment === transaction.environment &&
    (renewal.gracePeriodExpiresDate ?? 0) > Date.now()
  );
}

/** A receipt is "<signed transaction>" or "<signed transaction>,<signed renewal info>". */
export function createAppStoreChecker(settings: AppStoreSettings): ReceiptChecker {
  return async (receipt) => {
    const [transactionJws, renewalInfoJws = ''] = receipt.split(',');
    const transaction = await verifySignedPayload(
      transactionJws,
      transactionSchema,
      settings.rootCertificates,
    );
    if (!transaction || !matchesSettings(transaction, settings)) return 'none';
    if (transaction.revocationDate !== undefined || transaction.isUpgraded) return 'expired';
    if (transaction.expiresDate > Date.now()) return isFreeTrial(transaction) ? 'trial' : 'active';
    return (await isInGracePeriod(transaction, renewalInfoJws, settings)) ? 'active' : 'expired';
  };
}
