import { createRepeatedTapDetector } from './repeatedTap';

const FIRST_TAP = { pageX: 300, pageY: 400, timeMs: 1_000 };

test.each([
  ['200 ms later, 5 points away', { pageX: 303, pageY: 404, timeMs: 1_200 }, true],
  ['200 ms later, one row below', { pageX: 300, pageY: 456, timeMs: 1_200 }, false],
  ['500 ms later, at the same position', { ...FIRST_TAP, timeMs: 1_500 }, false],
])('classifies a tap %s', (_name, secondTap, expected) => {
  const isRepeatedTap = createRepeatedTapDetector();
  isRepeatedTap(FIRST_TAP);

  expect(isRepeatedTap(secondTap)).toBe(expected);
});

test('the third tap of a burst is repeated', () => {
  const isRepeatedTap = createRepeatedTapDetector();
  isRepeatedTap(FIRST_TAP);
  isRepeatedTap({ ...FIRST_TAP, timeMs: 1_250 });

  expect(isRepeatedTap({ ...FIRST_TAP, timeMs: 1_500 })).toBe(true);
});

test('a press without a position is never repeated', () => {
  const isRepeatedTap = createRepeatedTapDetector();
  isRepeatedTap({ pageX: 0, pageY: 0, timeMs: 1_000 });

  expect(isRepeatedTap({ pageX: 0, pageY: 0, timeMs: 1_100 })).toBe(false);
});

test.each([
  ['a stepper', true, false],
  ['the button that revealed it', false, true],
])('classifies a tap on a stepper after a tap on %s', (_name, isRepeatable, expected) => {
  const isRepeatedTap = createRepeatedTapDetector();
  isRepeatedTap({ ...FIRST_TAP, isRepeatable });

  expect(isRepeatedTap({ ...FIRST_TAP, timeMs: 1_200, isRepeatable: true })).toBe(expected);
});
