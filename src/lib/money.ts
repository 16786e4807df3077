import type { Schemas } from '@/api/types';

import { formatNumber } from './numbers';
import { parseDecimal } from './weightUnits';

export type Currency = Schemas['Currency'];

/** `digitCount` is the number of decimals of the minor unit, by ISO 4217. */
export const CURRENCIES: Record<Currency, { name: string; digitCount: number }> = {
  CHF: { name: 'Swiss franc', digitCount: 2 },
  EUR: { name: 'Euro', digitCount: 2 },
  GBP: { name: 'Pound sterling', digitCount: 2 },
  NOK: { name: 'Norwegian krone', digitCount: 2 },
  SEK: { name: 'Swedish krona', digitCount: 2 },
  PLN: { name: 'Polish złoty', digitCount: 2 },
  CZK: { name: 'Czech koruna', digitCount: 2 },
  USD: { name: 'US dollar', digitCount: 2 },
  CAD: { name: 'Canadian dollar', digitCount: 2 },
  NZD: { name: 'New Zealand dollar', digitCount: 2 },
  AUD: { name: 'Australian dollar', digitCount: 2 },
  JPY: { name: 'Japanese yen', digitCount: 0 },
  NPR: { name: 'Nepalese rupee', digitCount: 2 },
  INR: { name: 'Indian rupee', digitCount: 2 },
  PEN: { name: 'Peruvian sol', digitCount: 2 },
  CLP: { name: 'Chilean peso', digitCount: 0 },
  ARS: { name: 'Argentine peso', digitCount: 2 },
};

/** No currency has three decimals, so a mark before exactly three digits groups thousands. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/** Returns "CHF 700.00" or "JPY 45,000". */
export function formatMoney(amountCents: number, currency: Currency): string {
  const { digitCount } = CURRENCIES[currency];
  return `${currency} ${formatNumber(amountCents / 10 ** digitCount, digitCount)}`;
}

/** Like `formatMoney`, but a whole amount has no decimals: "CHF 700". */
export function formatShortMoney(amountCents: number, currency: Currency): string {
  return formatMoney(amountCents, currency).replace(/\.0+$/, '');
}

/** Returns the amount as a form field holds it: "700" or "649.50". */
export function formatMoneyInput(amountCents: number, currency: Currency): string {
  const { digitCount } = CURRENCIES[currency];
  return (amountCents / 10 ** digitCount).toFixed(digitCount).replace(/\.0+$/, '');
}

/** Reads a typed amount as minor units. Returns null for other text or too many decimals. */
export function parseMoney(text: string, currency: Currency): number | null {
  const isGrouped = THOUSANDS_PATTERN.test(text.trim());
  const amount = parseDecimal(isGrouped ? text.replace(/[.,]/g, '') : text);
  if (amount === null) return null;
  const amountCents = Number((amount * 10 ** CURRENCIES[currency].digitCount).toPrecision(14));
  return Number.isInteger(amountCents) ? amountCents : null;
}
