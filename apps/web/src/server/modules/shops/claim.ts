/** What one kind of markup says of a product, as it is written there. */
export interface Claim {
  title?: string;
  price?: string;
  currency?: string;
  /** Article numbers, of which one may be an ISBN. */
  numbers: (string | undefined)[];
  authors: string[];
  image?: string;
}

export const NUMBER_PROPERTIES = ['isbn', 'gtin13', 'gtin', 'sku', 'mpn'];
export const PRODUCT_TYPE = /(^|[/:])(product|productgroup|book)\/?$/i;
