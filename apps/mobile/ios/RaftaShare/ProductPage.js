// Safari runs this in the shared page, and finds it only if it is declared with `var`. It passes on
// what describes the product and nothing else, since the rest may show the reader's name or address.
var ExtensionPreprocessingJS = {
  run(extension) {
    const PRODUCT = ':is([itemtype$="/Product"], [itemtype$="/Book"])';
    const PARTS = [
      'head > title',
      'meta:is([property^="og:"], [property^="product:"], [property^="book"])',
      'meta:is([name^="og:"], [name^="product:"], [name^="twitter:"])',
      'script[type="application/ld+json"]',
    ];
    const MAX_CHARACTERS = 300000;

    // Some shops mark the whole page as the product, so only the marked values are copied.
    function microdata(element) {
      const inner = () => Array.from(element.children, microdata).join('');
      if (!element.matches('[itemscope], [itemprop]')) return inner();
      if (element.matches('[itemprop="review"]')) return '';
      const copy = document.createElement(element.hasAttribute('href') ? 'a' : 'div');
      for (const name of ['itemscope', 'itemtype', 'itemprop', 'content', 'href']) {
        if (element.hasAttribute(name)) copy.setAttribute(name, element.getAttribute(name));
      }
      if (!element.matches('[itemscope]')) {
        copy.textContent = element.textContent;
        return copy.outerHTML;
      }
      return copy.outerHTML.replace(/<\/\w+>$/, (closing) => inner() + closing);
    }

    const tags = Array.from(document.querySelectorAll(PARTS.join()), (part) => part.outerHTML);
    const products = Array.from(document.querySelectorAll(PRODUCT))
      .filter((product) => !product.parentElement?.closest(PRODUCT))
      .map(microdata);

    let html = '';
    for (const part of [...tags, ...products]) {
      if (html.length + part.length <= MAX_CHARACTERS) html += part;
    }
    extension.completionFunction({ url: location.href, title: document.title, html });
  },
};
