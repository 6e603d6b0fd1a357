import { randomUUID } from 'node:crypto';
import { wishEdit } from '@rafta/logic/add';
import { html, raw } from 'hono/html';
import { PRINTED_EDITIONS, type SampleEdition } from '../catalogue/editions';
import { barcodePng } from '../catalogue/pictures';
import { pushEdits } from '../harness/pushEdits';
import { devPage, type Html } from '../mailbox/page';
import type { StandIn } from './standIn';

const STORE = 'Örnek Kitapçı';

const ODD_BARCODES = [
  { isbn: '9786053755111', title: 'A book that no catalogue here knows' },
  { isbn: '8690000000012', title: 'A shop’s own barcode' },
];

const priceOf = ({ pageCount }: SampleEdition): number => pageCount - 0.5;

function productPage(edition: SampleEdition): Html {
  const { title, authors, publisher, isbn } = edition;
  const offers = { '@type': 'Offer', price: priceOf(edition), priceCurrency: 'TRY' };
  return devPage(
    `${title} | ${STORE}`,
    html`<meta property="og:site_name" content="${STORE}" />
      ${raw(`<script type="application/ld+json">${JSON.stringify({ '@type': 'Book', name: title, isbn, offers })}</script>`)}
      <small>${STORE}</small>
      <h1>${title}</h1>
      <p>${authors.join(', ')} · ${publisher}</p>
      <mark>${offers.price.toLocaleString('tr', { style: 'currency', currency: 'TRY' })}</mark>`,
  );
}

async function sample(
  { title, isbn }: { title: string; isbn: string },
  link?: string,
): Promise<Awaited<Html>> {
  const picture = (await barcodePng(isbn)).toString('base64');
  return html`<article>
    <h2>${title}</h2>
    <p><img alt="${isbn}" width="280" src="data:image/png;base64,${picture}" /></p>
    ${link && html`<a href="${link}">${link}</a>`}
  </article>`;
}

/** A bookshop with short links, and a page of things to scan and share. */
export const shop: StandIn = {
  start({ controls, controlsUrl }) {
    controls.get('/s/:isbn', (c) => c.redirect(`/shop/${c.req.param('isbn')}`));
    for (const edition of PRINTED_EDITIONS)
      controls.get(`/shop/${edition.isbn}`, (c) => c.html(productPage(edition)));
    controls.get('/samples', (c) =>
      c.html(
        devPage(
          'Rafta samples',
          html`<h1>Barcodes and shop links</h1>
            <p>
              In Add book → Scan, show a barcode to the camera, or save it and choose the picture.
            </p>
            <p>In Library → Wish list, paste a link.</p>
            ${PRINTED_EDITIONS.map((edition) => sample(edition, `${controlsUrl}/s/${edition.isbn}`))}
            ${ODD_BARCODES.map((barcode) => sample(barcode))}`,
        ),
      ),
    );
    return { RAFTA_LOCAL_SHOP: controlsUrl };
  },

  seed: ({ mailboxUrl }, reader) =>
    pushEdits(
      reader,
      PRINTED_EDITIONS.slice(-3).map((edition) =>
        wishEdit(randomUUID(), {
          title: edition.title,
          isbn: edition.isbn,
          store: STORE,
          price: priceOf(edition),
          url: `${mailboxUrl}/shop/${edition.isbn}`,
          createdAt: new Date().toISOString(),
        }),
      ),
    ),
};
