import { expect, it } from 'vitest';
import { replyText } from '../../src/server/platform/outbound/replyText';
import { readProduct } from '../../src/server/modules/shops/readProduct';

const ld = (json) =>
  `<script type="application/ld+json">${typeof json === 'string' ? json : JSON.stringify(json)}</script>`;
const product = (name, price) => ({
  '@type': 'Product',
  name,
  offers: { price, priceCurrency: 'TRY' },
});
const meta = (property, content) => `<meta property="${property}" content="${content}">`;

const PAGES = {
  'a graph behind the company': [
    ld({ '@type': ['Organization'], name: 'Şirket' }) +
      ld({
        '@graph': [
          { '@type': 'WebPage', name: 'En ucuz' },
          { ...product('Aşk &amp; Gurur', 477.95), gtin13: '9789754180084' },
        ],
      }),
    { title: 'Aşk & Gurur', price: 477.95, isbn: '9789754180084' },
  ],
  'untidy JSON': [
    ld(
      '//<![CDATA[\n{"@type":"product","name":"Huzur\nRoman","offers":[{"lowPrice":"12.5","priceCurrency":"eur"},],};//]]>',
    ),
    { title: 'Huzur Roman', price: 12.5, currency: 'EUR' },
  ],
  'other products first': [
    `${ld([product('Kar', 10), product('Huzur', 20)])}<h1>Huzur</h1>`,
    { title: 'Huzur', price: 20 },
  ],
  'a thousands dot that the page confirms': [
    `${ld(product('Huzur', '1.250'))}<b>₺1.250</b>`,
    { price: 1250 },
  ],
  'a dot that nothing explains': [ld(product('Huzur', '1.250')), { price: null }],
  'microdata with an author and a list price': [
    `<div itemscope itemtype="http://schema.org/Book"><p itemprop="author" itemscope><b itemprop="name">Tanpınar</b></p><h2 itemprop="name">Huzur</h2>
      <div itemprop="offers" itemscope><del itemprop="price">25,00 TL</del><b itemprop="price">17,50 TL</b><meta itemprop="priceCurrency" content="TRL"></div></div>`,
    { title: 'Huzur', price: 17.5, currency: 'TRY' },
  ],
  'an Open Graph sale': [
    meta('og:title', 'Huzur - Raf Kitap') +
      meta('og:site_name', 'Raf Kitap') +
      meta('product:price:amount', '90') +
      meta('product:sale_price:amount', '72,5'),
    { title: 'Huzur', store: 'Raf Kitap', price: 72.5 },
  ],
  'no markup, and many sums': [
    `<title>Huzur | Raf</title><nav><b class="price">35 TL</b></nav><h1>Huzur</h1><p class="old-price">99 TL</p>
      <p class="fiyat">Kazancınız: <b>20 TL</b></p><p class="fiyat">79<sup>50</sup> TL</p><div class="related"><b class="sale-price">5 TL</b></div>`,
    { title: 'Huzur', store: 'raf.test', price: 79.5 },
  ],
  'only a delivery charge': [
    '<h1>Huzur</h1><p>Tükendi</p><p>Kargo 49,90 TL</p>',
    { title: 'Huzur', price: null, currency: 'TRY' },
  ],
  'a sold-out book above other books': [
    `<h1>Huzur</h1><ul>${'<li><a href="/kar"><img src="kar.jpg">Kar</a><b class="price">90 TL</b></li>'.repeat(2)}</ul>`,
    { title: 'Huzur', price: null },
  ],
  'markup that still gives the old price': [
    `${ld(product('Huzur', 99))}<h1>Huzur</h1><p class="price"><s>99 TL</s> <b>79 TL</b></p>`,
    { price: 79 },
  ],
  'an old price in the same line': [
    '<h1>Huzur</h1><p class="price"><s>99 TL</s> 79 TL</p>',
    { price: 79 },
  ],
  'a robot check': ['<title>Just a moment...</title>', { title: '', price: null }],
  'endless nesting': [
    ld(product('Huzur', 5)) + '<div>'.repeat(300_000),
    { title: 'Huzur', price: 5 },
  ],
} as const;

it.each(Object.entries(PAGES))('reads a page with %s', async (_, [html, expected]) => {
  expect(await readProduct(html, 'https://www.raf.test/huzur')).toMatchObject(expected);
});

it('reads a page in the Turkish Windows encoding', async () => {
  const bytes = Buffer.from('<meta charset="windows-1254"><h1>I\xfe\xfdk</h1>', 'latin1');
  expect((await readProduct(replyText({ bytes }))).title).toBe('Işık');
});
