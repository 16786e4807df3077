import { getExpiryReminders, getInspectionReminders, getPackingReminders } from './schedule';

const today = '2027-07-01';
const rope = { name: 'Rope', condition: 'good', expiresOn: '2027-08-31' };
const packing = {
  outingId: 'outing-1',
  summitName: 'Weissmies',
  firstDay: '2027-07-17',
  entryCount: 21,
  unpackedCount: 8,
  warningCount: 1,
};

test('an item is announced 30 days before it expires', () => {
  expect(getExpiryReminders([rope], today)).toMatchObject([
    {
      date: '2027-08-01',
      title: 'Rope expires in 30 days',
      body: 'Plan to replace it by Tue 31 Aug.',
    },
  ]);
});

test('a retirement by age is announced as an expiry date is', () => {
  const oldRope = { ...rope, gearType: 'rope', manufacturedOn: '2017-08-15' };

  expect(getExpiryReminders([oldRope], today)).toMatchObject([{ date: '2027-07-16' }]);
});

test.each([
  [['2027-07-01'], '2028-07-01'],
  [['2027-05-10', '2026-10-12'], '2027-10-12'],
  [['2025-06-30'], '2028-06-30'],
  [[null], '2028-03-01'],
])('ropes last inspected on %j are next due on %s', (dates, expectedDate) => {
  const ropes = dates.map((occurredOn) => ({
    ...rope,
    gearType: 'rope',
    events: occurredOn ? [{ kind: 'inspection_passed', occurredOn }] : [],
  }));

  expect(getInspectionReminders(ropes, today)).toMatchObject([{ date: expectedDate }]);
});

test('gear that bears no load gets no inspection reminder', () => {
  expect(getInspectionReminders([{ ...rope, gearType: 'socks' }], today)).toEqual([]);
});

test('items that expire on one day share a reminder', () => {
  const items = ['A', 'B', 'C', 'D'].map((name) => ({ ...rope, name }));

  expect(getExpiryReminders(items, today)).toMatchObject([
    {
      title: '4 items expire in 30 days',
      body: 'Plan to replace A, B, C and 1 more by Tue 31 Aug.',
    },
  ]);
});

test.each([{ condition: 'retire' }, { expiresOn: null }, { expiresOn: '2027-07-30' }])(
  'an item with %j gets no reminder',
  (overrides) => {
    expect(getExpiryReminders([{ ...rope, ...overrides }], today)).toEqual([]);
  },
);

test('an outing is announced two days before it starts', () => {
  expect(getPackingReminders([packing], today)).toMatchObject([
    {
      date: '2027-07-15',
      title: 'Weissmies is in two days',
      body: '8 items still to pack and 1 gear warning.',
      url: 'firnline://outings/outing-1/checklist',
    },
  ]);
});

test('an outing with an empty checklist gets its reminder', () => {
  const emptyPacking = { ...packing, entryCount: 0, unpackedCount: 0, warningCount: 0 };

  expect(getPackingReminders([emptyPacking], today)).toMatchObject([
    { body: 'Nothing on your gear checklist yet.' },
  ]);
});

test.each([{ unpackedCount: 0, warningCount: 0 }, { firstDay: '2027-07-02' }])(
  'an outing with %j gets no reminder',
  (overrides) => {
    expect(getPackingReminders([{ ...packing, ...overrides }], today)).toEqual([]);
  },
);
