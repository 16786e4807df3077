import { formatMoney, formatMoneyInput, formatShortMoney, parseMoney } from './money';

test.each([
  [70_000, 'CHF', 'CHF 700.00', 'CHF 700'],
  [64_950, 'EUR', 'EUR 649.50', 'EUR 649.50'],
  [48_000, 'JPY', 'JPY 48,000', 'JPY 48,000'],
] as const)('formats %d minor units of %s', (amountCents, currency, full, short) => {
  expect(formatMoney(amountCents, currency)).toBe(full);
  expect(formatShortMoney(amountCents, currency)).toBe(short);
  expect(parseMoney(formatMoneyInput(amountCents, currency), currency)).toBe(amountCents);
});

test.each([
  ['649,50', 'EUR', 64_950],
  ['19.99', 'USD', 1999],
  ['1,200', 'USD', 120_000],
  ['1.200', 'EUR', 120_000],
  ['1’200.50', 'CHF', 120_050],
  ['48,000', 'JPY', 48_000],
  ['480.5', 'JPY', null],
  ['7.0005', 'EUR', null],
  ['-5', 'EUR', null],
] as const)('reads "%s" %s as %s', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});
