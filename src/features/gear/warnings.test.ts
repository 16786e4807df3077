import { execFileSync } from 'node:child_process';

import { WARNING_CASES } from '@/testing/warningCases';

import { getGearWarning, isAgeUnknown } from './warnings';

const today = '2027-07-10';
const getWarning = (expiresOn, lastDay?) =>
  getGearWarning({ condition: 'good', expiresOn }, { today, lastDay });

test('an item marked retire warns of that, even when it has also expired', () => {
  expect(getGearWarning({ condition: 'retire', expiresOn: '2020-01-01' }, { today })).toEqual({
    kind: 'retire',
    label: 'Marked retire',
    tone: 'danger',
  });
});

test.each(WARNING_CASES.cases)('$name warns as on the server', ({ item, warning }) => {
  expect(getGearWarning(item, WARNING_CASES.dates)?.kind ?? '').toBe(warning);
});

test('an item without a date has no warning', () => {
  expect(getWarning(null, '2027-07-18')).toBeNull();
});

describe('on an outing of 17 to 18 July', () => {
  test.each([
    ['2027-07-09', 'Expired 9 Jul'],
    ['2027-07-10', 'Expires 10 Jul, before this outing ends'],
    ['2027-07-17', 'Expires 17 Jul, before this outing ends'],
    ['2027-07-18', undefined],
  ])('expiry on %s gives %s', (expiresOn, expectedLabel) => {
    expect(getWarning(expiresOn, '2027-07-18')?.label).toBe(expectedLabel);
  });
});

describe('in the inventory', () => {
  test.each([
    ['2026-05-02', 'Expired 2 May 2026'],
    ['2027-07-10', 'Expires today'],
    ['2027-07-11', 'Expires tomorrow'],
    ['2027-09-08', 'Expires in 60 days'],
    ['2027-09-09', undefined],
  ])('expiry on %s gives %s', (expiresOn, expectedLabel) => {
    expect(getWarning(expiresOn)?.label).toBe(expectedLabel);
  });
});

// Jest cannot change its own time zone, so the function runs in a child process.
test.each([
  ['Pacific/Honolulu', 600],
  ['Pacific/Auckland', -720],
])('a date reads the same in %s', (timeZone, expectedOffset) => {
  const script = `
    const { getGearWarning } = require('./src/features/gear/warnings.ts');
    const dates = { today: '2027-07-10', lastDay: '2027-07-18' };
    const labels = ['2027-07-09', '2027-07-17', '2027-07-18'].map(
      (expiresOn) => getGearWarning({ condition: 'good', expiresOn }, dates)?.label);
    console.log(JSON.stringify({ offset: new Date('2027-07-17').getTimezoneOffset(), labels }));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({
    offset: expectedOffset,
    labels: ['Expired 9 Jul', 'Expires 17 Jul, before this outing ends', null],
  });
});

test.each([
  ['rope', null, true],
  ['helmet', null, true],
  ['rope', '2030-01-01', false],
  ['carabiner', null, false],
])('the age of a %s expiring on %s is unknown: %s', (gearType, expiresOn, expected) => {
  expect(isAgeUnknown({ gearType, expiresOn })).toBe(expected);
});
