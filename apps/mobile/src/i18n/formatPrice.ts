import type { AppLanguage } from '@rafta/types';

const SIGNS: Record<string, string | undefined> = { TRY: '₺', USD: '$', EUR: '€', GBP: '£' };

export const USUAL_CURRENCIES = Object.keys(SIGNS);

const CENTS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const AMOUNTS = { en: new Intl.NumberFormat('en', CENTS), tr: new Intl.NumberFormat('tr', CENTS) };

export const formatAmount = (price: number, language: AppLanguage): string =>
  AMOUNTS[language].format(price);

/** Intl would write "TRY" for ₺ in English. */
export const formatPrice = (price: number, currency: string, language: AppLanguage): string =>
  (SIGNS[currency] ?? `${currency} `) + formatAmount(price, language);
