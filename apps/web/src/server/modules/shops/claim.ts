/** What one kind of markup says of the page's product, as it is written there. */
export interface Claim {
  title?: string;
  price?: string;
  currency?: string;
  /** Article numbers, of which one may be an ISBN. */
  numbers: (string | undefined)[];
}

export const NUMBER_PROPERTIES = ['isbn', 'gtin13', 'gtin', 'sku', 'mpn'];
export const PRODUCT_TYPE = /(^|[/:])(product|productgroup|book)\/?$/i;
