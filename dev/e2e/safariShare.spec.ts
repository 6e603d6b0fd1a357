import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { readProduct } from '@rafta/web/server/modules/shops/readProduct';
import { fromApp } from '../phone/paths';

const SCRIPT = readFileSync(fromApp('ios/RaftaShare/ProductPage.js'), 'utf8');
const PRIVATE = '<meta name="csrf-token" content="secret"><p>Deliver to Deniz, Moda Caddesi 5</p>';

const PRODUCTS = {
  'JSON-LD': `<script type="application/ld+json">
    {"@type": "Book", "name": "Huzur", "offers": {"price": "1249.90", "priceCurrency": "TRY"}}
    </script>${PRIVATE}`,
  microdata: `<main itemscope itemtype="https://schema.org/Product">${PRIVATE}
    <h1 itemprop="name">Huzur</h1>
    <div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
      <b><span itemprop="price">1.249,90</span></b><meta itemprop="priceCurrency" content="TRY">
    </div></main>`,
};

for (const [kind, product] of Object.entries(PRODUCTS)) {
  test(`the share extension passes on a page’s ${kind}, and nothing private`, async ({ page }) => {
    await page.setContent(
      `<title>Huzur</title><meta property="og:site_name" content="Sahaf"><body>${product}`,
    );
    const shared = await page.evaluate(`${SCRIPT}
      new Promise((completionFunction) => ExtensionPreprocessingJS.run({ completionFunction }))`);

    expect(shared).toEqual({ url: page.url(), title: 'Huzur', html: expect.any(String) });
    expect(shared.html).not.toMatch(/secret|Deniz/);
    expect(await readProduct(shared.html)).toMatchObject({
      title: 'Huzur',
      store: 'Sahaf',
      price: 1249.9,
      currency: 'TRY',
    });
  });
}
