import type { AppLanguage } from '@rafta/types';
import { memoize } from 'es-toolkit';

const SIGNS: Record<string, string | undefined> = { TRY: '₺', USD: '$', EUR: '€', GBP: '£' };

export const USUAL_CURRENCIES = Object.keys(SIGNS);

const CENTS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const amountFormatOf = memoize((language: AppLanguage) => new Intl.NumberFormat(language, CENTS));

export const formatAmount = (price: number, language: AppLanguage): string =>
  amountFormatOf(language).format(price);

/** Intl would write "TRY" for ₺ in English. */
export const formatPrice = (price: number, currency: string, language: AppLanguage): string =>
  (SIGNS[currency] ?? `${currency} `) + formatAmount(price, language);
