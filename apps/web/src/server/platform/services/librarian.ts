import type { ProductId } from '@rafta/types/endpoints/purchases';

export interface Prompt {
  /** Rafta's own words. Nothing that a reader wrote is ever in them. */
  instructions: string;
  /** What the reader consented to send, as JSON, or as a JPEG. */
  material: string | Uint8Array;
  /** The JSON Schema of the reply. */
  schema: object;
}

export interface LanguageModel {
  /** Who receives what is sent, as the consent sheet names them. */
  recipient: string;
  /** The reply without any reasoning. Rejects where it is missing or was cut off. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

/** A purchase as its store knows it now, however old the receipt. */
export interface VerifiedPurchase {
  /** The same through every renewal, and unique across stores. */
  id: string;
  productId: ProductId;
  state: 'paid' | 'pending' | 'refunded';
  /** The end of the last period paid for. Null for lifetime. */
  expiresAt: string | null;
}

export interface PurchaseVerifier {
  /** Null for a receipt that the store does not confirm. Rejects if the store cannot be asked. */
  verify(receipt: string, signal: AbortSignal): Promise<VerifiedPurchase | null>;
}

export interface LibrarianServices {
  model?: LanguageModel;
  purchaseVerifier?: PurchaseVerifier;
}
