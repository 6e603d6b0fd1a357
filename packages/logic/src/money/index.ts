export interface Money {
  price: number;
  currency: string;
}

export const DEFAULT_CURRENCY = 'TRY';

const CODES =
  'TRY USD EUR GBP CAD AUD NZD CHF SEK NOK DKK PLN CZK HUF RON BGN RUB UAH AZN INR JPY CNY KRW BRL MXN AED SAR KZT GEL ILS TWD HKD SGD ZAR';

const CURRENCY_OF = new Map([
  ...CODES.split(' ').map((code) => [code, code] as const),
  ...Object.entries({
    '₺': 'TRY',
    TL: 'TRY',
    TRL: 'TRY',
    YTL: 'TRY',
    $: 'USD',
    US$: 'USD',
    CDN$: 'CAD',
    CA$: 'CAD',
    C$: 'CAD',
    AU$: 'AUD',
    A$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    NT$: 'TWD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '¥': 'JPY',
    '￥': 'JPY',
    '₽': 'RUB',
    РУБ: 'RUB',
    RUR: 'RUB',
    '₼': 'AZN',
    '₴': 'UAH',
    ГРН: 'UAH',
    '₸': 'KZT',
    ТГ: 'KZT',
    '₾': 'GEL',
    '₪': 'ILS',
    '₩': 'KRW',
    원: 'KRW',
    円: 'JPY',
    ЛВ: 'BGN',
    ZŁ: 'PLN',
    KČ: 'CZK',
    LEI: 'RON',
  }),
]);

/** The ISO code for a sign or a code, as shops write them. */
export function currencyOf(sign: string): string | undefined {
  const capitals = sign.trim().toUpperCase();
  return CURRENCY_OF.get(capitals) ?? /^[A-Z]{3}$/.exec(capitals)?.[0];
}

const AMOUNT = /^([1-9]\d{0,2}(?:([.,' ])\d{3})(?:\2\d{3})*|\d+)(?:([.,]) ?(\d{1,2}))?$/;

/** A number as people write prices: a mark before exactly three digits is a thousands mark. */
export function readAmount(text: string): number {
  const [, whole, thousands, point, cents = '0'] =
    AMOUNT.exec(text.replace(/\s+/g, ' ').trim()) ?? [];
  if (!whole || (point && point === thousands)) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${cents}`);
}

const SIGN = [...CURRENCY_OF.keys()].join('|').replaceAll('$', '\\$');
const NUMBER = String.raw`\d{1,9}(?:[.,' ]\d{3}(?!\d)){0,3}(?:(?:\.|, ?)\d{1,2})?`;
const MONEY = new RegExp(
  String.raw`(?<![a-z])(${SIGN}) ?(${NUMBER})(?![.,]?\d)|(?<!\d[.,]?)(${NUMBER}) ?(${SIGN})(?![a-z])`,
  'gi',
);

/** Every amount that has a currency beside it. */
export function pricesIn(text: string): Money[] {
  return [...text.replace(/\s+/g, ' ').matchAll(MONEY)].flatMap(
    ([, before, first, second, after]) => {
      const [price, currency] = [
        readAmount(first ?? second ?? ''),
        currencyOf(before ?? after ?? ''),
      ];
      return price > 0 && price < 1e9 && currency ? { price, currency } : [];
    },
  );
}

const AMOUNT_WITH_SIGN = /^(\D*)(\d(?:[\d.,' ]*\d)?)(\D*)$/;

/** One price as a reader types it. NaN if it is not one; a bare amount has no currency. */
export function typedMoney(text: string): { price: number; currency?: string } {
  const [, before = '', amount = '', after = ''] =
    AMOUNT_WITH_SIGN.exec(text.replace(/\s+/g, ' ')) ?? [];
  // In "$12.99 CAD" the code says more than the sign.
  const sign = after.replace(/\.\s*$/, '').trim() || before.trim();
  const currency = currencyOf(sign);
  const isPrice = (currency || !sign) && !/[-−]/.test(before);
  return { price: isPrice ? readAmount(amount) : NaN, currency };
}
