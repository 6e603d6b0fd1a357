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
const TERMS =
  '<p>Teslimat ve iade koşulları burada uzun uzun anlatılır, satıcı bilgisi verilir.</p>'.repeat(
    15,
  );
const marketplacePage = (title, price = '<span class="a-offscreen">184,50 TL</span>') =>
  `<title>${title} : Tanpınar, Ahmet Hamdi: Raf.test: Kitap</title>
  <div id="buybox"><div id="corePrice"><span class="a-price priceToPay">${price}</span></div>${TERMS}
    <a href="/offers">İkinci el: <span class="a-price">90 TL</span></a></div>
  <div><img alt="${title}" src="/kapak.jpg"><h1>Yazarı takip edin</h1></div>
  <div><h1><span>${title} </span> <span>Ciltsiz – 3 Mart 2021</span></h1>
    <span class="author"><a href="/e/1">Ahmet Hamdi Tanpınar</a> (Yazar),</span>
    <span class="author"><a href="/e/2">Nur Ak</a> (Çevirmen)</span></div>`;
const NOTHING = { title: '', price: null };
const SOLD_OUT = { title: 'Huzur', price: null, isbn: null };

const PAGES = {
  'the price long before the heading': [
    marketplacePage('Huzur'),
    {
      title: 'Huzur',
      price: 184.5,
      currency: 'TRY',
      authors: ['Ahmet Hamdi Tanpınar'],
      coverUrl: 'https://www.raf.test/kapak.jpg',
    },
  ],
  'a binding and date in the heading': [
    marketplacePage('Saatleri Ayarlama Enstitüsü'),
    { title: 'Saatleri Ayarlama Enstitüsü', price: 184.5, currency: 'TRY' },
  ],
  'an h2 for its name, and h1s for other products': [
    `<title>Huzur - Raf</title><h2>Huzur</h2><p class="price">184,50 TL</p>${TERMS}
      <h1>Beş Şehir</h1><p class="price">90 TL</p>`,
    { title: 'Huzur', price: 184.5 },
  ],
  ...Object.fromEntries(
    [
      ['4 890 тг.', 4890, 'KZT'],
      ['30,000원', 30000, 'KRW'],
      ['24,90 лв.', 24.9, 'BGN'],
      ['NZ$35.00', 35, 'NZD'],
      ['HK$128', 128, 'HKD'],
    ].map(([shown, price, currency]) => [
      `the price ${shown}`,
      [`<h1>Huzur</h1><p class="price">${shown}</p>`, { price, currency }],
    ]),
  ),
  'a price in pieces': [
    marketplacePage('Huzur', '<b> 184 <b> , </b> </b> <b> 50 </b> <b> TL </b>'),
    { price: 184.5 },
  ],
  'its title as the site’s name': [
    meta('og:site_name', 'Huzur, Ahmet Hamdi Tanpınar | Kitap | raf') +
      ld(product('Huzur', 5)) +
      '<h1>Huzur</h1>',
    { title: 'Huzur', store: 'raf' },
  ],
  'a withdrawn book and a hidden slogan': [
    `<title> -  |  - raf.test</title>${meta('og:site_name', 'raf.test')}
      <div class="logo"><h1><span style="display:none">Okurun dostu</span><a href="/"><img src="l.png"></a></h1></div>`,
    NOTHING,
  ],
  'a sign-in form': ['<title>Giriş Yap | Raf</title><h1>Giriş Yap</h1>', NOTHING],
  'a sign-in form under a greeting': ['<title>Raf Sign-In</title><h1>Welcome back</h1>', NOTHING],
  'an introduction for a title': ['<h1>Felsefeye Giriş</h1>', { title: 'Felsefeye Giriş' }],
  'a sold-out book above one similar item': [
    '<h1>Huzur</h1><p>Stokta yok</p><div><a href="/kar">Kar</a> <b class="price">90 TL</b></div>',
    SOLD_OUT,
  ],
  'no price above similar items': [
    '<h1>Huzur</h1><h2>Benzer Ürünler</h2><p>Kar</p><p class="price">90 TL</p>',
    SOLD_OUT,
  ],
  'JSON only for a similar item': [
    `<h1>Huzur</h1>${ld({ ...product('Huzur Sokağı', 90), isbn: '9789754180084' })}`,
    SOLD_OUT,
  ],
  'an offer only in a similar item’s microdata': [
    `<div itemscope itemtype="http://schema.org/Product"><h1 itemprop="name">Huzur</h1>Tükendi</div>
      <div itemscope itemtype="http://schema.org/Product"><a href="/kar" itemprop="name">Kar</a>
      <p itemprop="offers" itemscope itemtype="http://schema.org/Offer"><b itemprop="price">90 TL</b></p></div>`,
    SOLD_OUT,
  ],
  'two prices in one property': [
    '<div itemscope itemtype="http://schema.org/Book"><h2 itemprop="name">Huzur</h2><p itemprop="price">71,91 € 79,90 €</p></div>',
    { price: 71.91 },
  ],
  'every binding in its markup': [
    ld({
      '@type': 'Book',
      name: 'Huzur',
      author: [{ name: 'Tanpınar, Ahmet Hamdi' }],
      image: { url: '//resim.test/1.jpg' },
      workExample: [
        { url: 'https://raf.test/huzur-ciltli', isbn: '9789750718533', offers: { price: 300 } },
        { url: 'https://raf.test/huzur', isbn: '9789754180084', offers: { price: 200 } },
      ],
    }),
    {
      price: 200,
      isbn: '9789754180084',
      authors: ['Ahmet Hamdi Tanpınar'],
      coverUrl: 'https://resim.test/1.jpg',
    },
  ],
  'markup that disagrees with itself': [
    `${ld(product('Huzur', 150))}${meta('og:price:amount', '200')}<h1>Huzur</h1><b class="price">200 TL</b>`,
    { price: 200 },
  ],
  'only an option’s surcharge': ['<h1>Huzur</h1><p>Hediye paketi (+40 TL)</p>', { price: null }],
  'Canadian dollars': [
    '<html lang="en-CA"><h1>Dune</h1><p class="price">$12.99</p>',
    { price: 12.99, currency: 'CAD' },
  ],
  'pesos of some country': [
    '<html lang="es"><h1>Dune</h1><p class="precio">$5.000</p>',
    { price: null },
  ],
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
    { title: 'Huzur', price: 17.5, currency: 'TRY', authors: ['Tanpınar'] },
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

it.each([
  ['https://raf.test/huzur-p-12?seller=3', '/huzur-p-12', 'https://raf.test/huzur-p-12'],
  ['https://raf.test/urun.php?id=12', '/urun.php', 'https://raf.test/urun.php?id=12'],
  ['https://raf.test/huzur-p-12', '/', 'https://raf.test/huzur-p-12'],
  ['https://raf.test/tr/', '/tr/', undefined],
])('identifies the page at %s, whose canonical address is %s', async (link, canonical, pageUrl) => {
  const html = `<link rel="canonical" href="${canonical}">${ld(product('Huzur', 5))}`;
  expect((await readProduct(html, link)).pageUrl).toBe(pageUrl);
});
