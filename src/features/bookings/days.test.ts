import { getPresetDays, hasSharedDay, selectDate } from './days';

const SATURDAY = { date: '2027-07-17', dayCount: 1 };
const isAlwaysFree = () => true;

test('a later day extends a single day, up to 14 days', () => {
  expect(selectDate(SATURDAY, '2027-07-30', isAlwaysFree)).toEqual({ ...SATURDAY, dayCount: 14 });
});

test.each([
  ['an earlier day', SATURDAY, '2027-07-16', isAlwaysFree],
  ['a fifteenth day', SATURDAY, '2027-07-31', isAlwaysFree],
  ['a day beyond a taken one', SATURDAY, '2027-07-19', (date) => date !== '2027-07-18'],
  ['a third tap', { ...SATURDAY, dayCount: 2 }, '2027-07-20', isAlwaysFree],
])('%s starts a new selection', (_name, selection, date, isFree) => {
  expect(selectDate(selection, date, isFree)).toEqual({ date, dayCount: 1 });
});

test('a preset that is not after today is dropped', () => {
  expect(getPresetDays({ date: '2027-07-17' }, '2027-07-17')).toBeUndefined();
});

test('a preset covers all its days', () => {
  const preset = { date: '2027-07-17', lastDate: '2027-07-19' };

  expect(getPresetDays(preset, '2027-07-01')).toEqual({ ...SATURDAY, dayCount: 3 });
});

test.each([
  ['2027-07-15', 2, false],
  ['2027-07-15', 3, true],
  ['2027-07-17', 1, true],
  ['2027-07-18', 1, false],
])('%s for %i days shares a day with 17 July: %s', (date, dayCount, expected) => {
  expect(hasSharedDay(SATURDAY, { date, dayCount })).toBe(expected);
});
