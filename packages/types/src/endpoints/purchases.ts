import * as z from 'zod';
import { userSchema } from '../account';
import { endpoint } from '../endpoint';
import { label } from '../fields';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const getPurchasing = endpoint({
  method: 'GET',
  path: '/api/purchases',
  summary: 'Whether this server can verify a purchase',
  access: 'reader',
  reply: z.object({ available: z.boolean() }),
});

export const recordPurchase = endpoint({
  method: 'POST',
  path: '/api/purchases',
  summary: 'Have a store’s receipt verified, and get the plan that follows from it',
  access: 'reader',
  repeatable: true,
  body: z.strictObject({ receipt: label(60_000) }),
  reply: userSchema,
});
