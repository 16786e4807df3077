import { formatWeight, formatWeightParts } from './weight';

describe('formatWeight', () => {
  test.each([
    [0, '0 g'],
    [840, '840 g'],
    [999, '999 g'],
    [1000, '1.00 kg'],
    [1005, '1.01 kg'],
    [9840, '9.84 kg'],
    [49_950_000, '49,950.00 kg'],
  ])('formats %d g in metric units as %s', (weightG, expected) => {
    expect(formatWeight(weightG, 'metric')).toBe(expected);
  });

  test.each([
    [0, '0 oz'],
    [60, '2.1 oz'],
    [450, '15.9 oz'],
    [453, '1.00 lb'],
    [840, '1.85 lb'],
  ])('formats %d g in imperial units as %s', (weightG, expected) => {
    expect(formatWeight(weightG, 'imperial')).toBe(expected);
  });
});

test('formatWeightParts separates the value from the unit', () => {
  expect(formatWeightParts(9840)).toEqual({ value: '9.84', unit: 'kg' });
});
