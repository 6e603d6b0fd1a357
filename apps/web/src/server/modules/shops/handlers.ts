import { coverUrlOf } from '@rafta/types/endpoints/media';
import * as api from '@rafta/types/endpoints/wishes';
import type { ServerContext } from '../../platform/context';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { limitRate, type RateLimit } from '../../platform/http/rateLimit';
import { download } from '../../platform/outbound/download';
import { replyText } from '../../platform/outbound/replyText';
import { HOUR } from '../../platform/services/clock';
import { fetchOwnCover, sourceAt } from '../media/covers';
import { readProduct } from './readProduct';

const PAGES: RateLimit = { name: 'shop-pages', max: 200, windowMs: HOUR };

async function productAt(
  context: ServerContext,
  body: { url: string; html?: string },
): Promise<api.Product> {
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
}

export const readShopPage = handle(api.readShopPage, async ({ context, reader, body }) => {
  await limitRate(context, PAGES, reader.id);
  const { coverUrl, ...product } = await productAt(context, body);
  // Covers at a named source are fetched unguarded and with its login, which a page must not borrow.
  if (!coverUrl || sourceAt(context, coverUrl)) return product;
  try {
    return { ...product, coverUrl: coverUrlOf(await fetchOwnCover(context, reader.id, coverUrl)) };
  } catch (error) {
    // A wish is worth having without its picture.
    if (error instanceof HttpError) return product;
    throw error;
  }
});
