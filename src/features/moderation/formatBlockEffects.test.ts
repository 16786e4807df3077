import { formatBlockEffects } from './formatBlockEffects';

test.each([
  [
    'a shared outing',
    { summitNames: ['Mönch'], hasOpenBooking: false },
    /planned outing’s chat \(Mönch\)/,
  ],
  ['an open booking', { summitNames: [], hasOpenBooking: true }, /Your booking together stays/],
  ['both possible exceptions when offline', undefined, /planned outing.*open booking/],
])('names %s', (_name, exceptions, expected) => {
  expect(formatBlockEffects(exceptions)).toMatch(expected);
});

test('names no exception when there is none', () => {
  expect(formatBlockEffects({ summitNames: [], hasOpenBooking: false })).not.toMatch(
    /planned outing|booking/,
  );
});
