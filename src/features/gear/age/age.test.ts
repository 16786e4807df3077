import { createGearItem } from '@/testing/gearFixtures';

import { summarizeLife } from './lifeSummary';
import { parsePetzlDate } from './serialNumber';

const today = '2027-01-11';

test.each([
  ['16C', '2016-03-01'],
  ['16 c 2368951 124', '2016-03-01'],
  ['23L0123456789', '2023-12-01'],
  ['12 020 AA 2365', '2012-01-20'],
  ['14125FB0042', '2014-05-05'],
  ['12366AA0001', '2012-12-31'],
])('the serial number %s gives %s', (serialNumber, expectedDate) => {
  expect(parsePetzlDate(serialNumber, today)).toBe(expectedDate);
});

test.each([
  '',
  '16',
  '16M0123456',
  '09C0123456',
  '27C0123456',
  '13366AA0001',
  '14000AA0001',
  '1412500421',
  'SN16C',
])('the serial number "%s" gives no date', (serialNumber) => {
  expect(parsePetzlDate(serialNumber, today)).toBeNull();
});

const usedRope = { manufacturedOn: '2024-03-01', firstUsedOn: '2024-06-01' };

test.each([
  [
    { ...usedRope, usageFrequency: 'monthly' },
    'Retire by June 2029',
    /^5 years from first use when used monthly/,
  ],
  [{ ...usedRope, usageFrequency: 'weekly' }, 'Expired June 2025', /^1 year from first use/],
  [usedRope, 'Retire by March 2034', /^10 years from manufacture if never used/],
  [{ ...usedRope, gearType: 'harness' }, 'Retire by March 2034', /^10 years from manufacture\./],
  [{ ...usedRope, expiresOn: '2028-05-01' }, 'Retire by 1 May 2028', /that you entered/],
  [{ firstUsedOn: '2024-06-01' }, 'Age unknown', /June 2034 at the latest/],
  [{}, 'Age unknown', /Add the month/],
  [{ ...usedRope, gearType: 'carabiner' }, 'No age limit for metal', /Textile/],
])('a rope with %j reads "%s" and names the rule', (fields, title, explanation) => {
  expect(summarizeLife(createGearItem({ gearType: 'rope', ...fields }), today)).toMatchObject({
    title,
    explanation: expect.stringMatching(explanation),
  });
});

test.each([
  ['2029-06-01', '2 years, 4 months left'],
  ['2028-01-11', '1 year left'],
  ['2027-02-10', '30 days left'],
  [today, 'Last day'],
])('an expiry on %s leaves "%s"', (expiresOn, expectedText) => {
  expect(summarizeLife(createGearItem({ expiresOn }), today).remainingText).toBe(expectedText);
});
