import { pathToFileURL } from 'node:url';
import type { ProductId } from '@rafta/types/endpoints/purchases';
import type { Environment } from '../settings';
import { systemClock, type Clock } from './clock';

/** Decides where the server may go when a reader or a catalogue names the address. */
export interface AddressRule {
  resolve(hostname: string): Promise<string[]>;
  allows(address: string, port: number): boolean;
}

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

export interface Push {
  /** As the app's `PushService.register()` gave it. */
  token: string;
  text: string;
  /** What a tap opens, such as `rafta://loans`. */
  link: string;
}

export interface PushSender {
  /** `gone` says that the token will never work again, so the server forgets it. */
  send(push: Push): Promise<'sent' | 'gone'>;
}

/** What the operator's module may supply. A service without a default is optional. */
export interface Services {
  clock: Clock;
  /** The system's resolver and public addresses, unless given. */
  addressRule?: AddressRule;
  model?: LanguageModel;
  purchaseVerifier?: PurchaseVerifier;
  pushSender?: PushSender;
}

export const DEFAULT_SERVICES: Services = { clock: systemClock };

export type ServiceFactory = (
  environment: Environment,
) => Partial<Services> | Promise<Partial<Services>>;

export async function importServices(file: string | undefined): Promise<ServiceFactory> {
  if (!file) return () => ({});
  const loaded = (await import(pathToFileURL(file).href)) as { default?: ServiceFactory };
  if (typeof loaded.default === 'function') return loaded.default;
  throw new Error('RAFTA_SERVICES: expected a module whose default export is a function');
}
