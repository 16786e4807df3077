import { pickInteger, pickOne } from './random';

/**
 * Both devices edit every item, but different fields of it, and only an item's creator lists or
 * deletes it. The expected result then does not depend on which device's write arrives first.
 */
export const FIELD_EDITS: (() => unknown[])[] = [
  () => [
    { name: `Item ${pickInteger(1_000)}` },
    { condition: pickOne(['good', 'retire']) },
    { manufacturedOn: pickOne([null, '2021-03-01']) },
  ],
  () => [
    { weightG: pickInteger(3) * 100 },
    { expiresOn: pickOne([null, '2031-05-31']) },
    pickOne([
      { lentTo: 'Jonas', lentUntil: '2031-01-20' },
      { lentTo: null, lentUntil: null },
    ]),
  ],
];

export const EVENT_KINDS = [
  'fall',
  'damage',
  'repair',
  'inspection_passed',
  'inspection_passed',
  'inspection_failed',
];
/** Few days, so that falls and inspections from both devices share one. */
export const EVENT_DATES = ['2024-06-14', '2024-06-15'];
