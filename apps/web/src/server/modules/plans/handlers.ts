import * as endpoints from '@rafta/types/endpoints/purchases';
import { userOf } from '../account/readers';
import { handle } from '../../platform/http/handle';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import { HOUR } from '../../platform/services/clock';
import { applyReceipt } from './purchases';

const RECEIPTS: RateLimit = { name: 'receipts', max: 120, windowMs: HOUR };

export const getPurchasing = handle(endpoints.getPurchasing, ({ context }) => ({
  available: Boolean(context.purchaseVerifier),
}));

export const recordPurchase = handle(endpoints.recordPurchase, async (call) => {
  const { context, reader, body } = call;
  await limitRate(context, RECEIPTS, reader.id);
  return userOf(await applyReceipt(context, { readerId: reader.id, ...body }), context.clock);
});
