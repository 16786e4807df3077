import { formatWeightInput, parseWeightInput } from './weightInput';

test.each([
  ['600', 'g', 600],
  [' 59,6 ', 'g', 60],
  ['1,200', 'g', 1200],
  ['1.200', 'g', 1200],
  ['2’450', 'g', 2450],
  ['1,2', 'kg', 1200],
  ['1.200', 'kg', 1200],
  [',5', 'kg', 500],
  ['2.1', 'oz', 60],
  ['1,5', 'lb', 680],
  ['', 'g', 0],
])('"%s" %s is %i g', (text, unit, expectedG) => {
  expect(parseWeightInput(text, unit)).toBe(expectedG);
});

test.each(['abc', '-5', '1.2.3', '1e3', ','])('"%s" is not a weight', (text) => {
  expect(parseWeightInput(text, 'g')).toBeNull();
});

test.each(['g', 'kg', 'oz', 'lb'])('opening and saving in %s changes no weight', (unit) => {
  const changedWeights = Array.from({ length: 50_001 }, (_, weightG) => weightG).filter(
    (weightG) => parseWeightInput(formatWeightInput(weightG, unit), unit) !== weightG,
  );
  expect(changedWeights).toEqual([]);
});
