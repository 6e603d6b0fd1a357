import * as api from '@rafta/types/endpoints/wishes';
import { handle } from '../../platform/http/handle';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import { download } from '../../platform/outbound/download';
import { replyText } from '../../platform/outbound/replyText';
import { HOUR } from '../../platform/services/clock';
import { readProduct } from './readProduct';

const PAGES: RateLimit = { name: 'shop-pages', max: 200, windowMs: HOUR };

export const readShopPage = handle(api.readShopPage, async ({ context, reader, body }) => {
  await limitRate(context, PAGES, reader.id);
  // Shops that turn servers away still show the page to the reader's own browser.
  const seen = body.html ? await readProduct(body.html, body.url) : undefined;
  if (seen?.price) return seen;
  try {
    const page = await download(context, body.url, { accept: 'text/html, application/xhtml+xml' });
    const product = await readProduct(replyText(page), page.url);
    return seen?.title && !product.price ? seen : product;
  } catch (error) {
    if (seen?.title) return seen;
    throw error;
  }
});
