import type { ProductId } from '@rafta/types/endpoints/purchases';

export interface Product {
  id: ProductId;
  /** As the store writes it, with its currency. */
  price: string;
}

export interface Purchase {
  productId: ProductId;
  /** Whatever the server's purchase verifier needs to ask the store about it. */
  receipt: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: Purchase }
  /** `pending` waits for a payment or a parent's approval, and arrives by `currentEntitlement`. */
  | { outcome: 'cancelled' | 'pending' };

/** The app store's billing. Each method rejects when the store fails. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseResult>;
  /** Every purchase of the store account. It may ask the reader to sign in to the store. */
  restore(): Promise<Purchase[]>;
  /** The best purchase in force, without asking the reader anything. */
  currentEntitlement(): Promise<Purchase | null>;
  /** The store's page on which a subscription is changed or cancelled. */
  manageUrl?: string;
}
