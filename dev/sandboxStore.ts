import type { ReceiptChecker } from '@fragrant-path/backend/src/domain/entitlement/receiptChecker';
import { ENTITLEMENTS } from '@fragrant-path/knowledge/taxonomy';

/** A sandbox receipt is the name of the entitlement that it grants. */
export const checkSandboxReceipt: ReceiptChecker = async (receipt) =>
  ENTITLEMENTS.find((entitlement) => entitlement === receipt) ?? 'none';
