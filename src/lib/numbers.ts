const formatsByDigitCount = new Map<number, Intl.NumberFormat>();

/** Formats `value` with thousands separators and exactly `fractionDigitCount` decimals. */
export function formatNumber(value: number, fractionDigitCount = 0): string {
  let numberFormat = formatsByDigitCount.get(fractionDigitCount);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    formatsByDigitCount.set(fractionDigitCount, numberFormat);
  }
  return numberFormat.format(value);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
