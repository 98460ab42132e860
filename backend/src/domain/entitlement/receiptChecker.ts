import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';

/** Rejects when the receipt could not be checked, so that an outage never reads as "expired". */
export type ReceiptChecker = (receipt: string) => Promise<Entitlement>;

/** Keyed by the `store` field of an entitlement request. */
export type ReceiptCheckers = Record<string, ReceiptChecker>;
