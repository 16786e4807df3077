import { formatBlockEffects } from './formatBlockEffects';

test.each([
  [
    'a shared outing',
    { summitNames: ['Mönch'], hasOpenBooking: false },
    /planned outing \(Mönch\)/,
  ],
  ['an open booking', { summitNames: [], hasOpenBooking: true }, /Blocking doesn’t cancel it/],
  ['both possible exceptions when offline', undefined, /planned outing.*open booking/],
])('names %s', (_name, exceptions, expected) => {
  expect(formatBlockEffects(exceptions)).toMatch(expected);
});

test('names no exception when there is none', () => {
  expect(formatBlockEffects({ summitNames: [], hasOpenBooking: false })).not.toMatch(
    /planned outing|booking/,
  );
});
