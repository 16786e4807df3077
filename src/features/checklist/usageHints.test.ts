import { createGearItem } from '@/testing/gearFixtures';

import { createEntry } from './entries';
import { getUsageHint } from './usageHints';

const THREE_UNUSED = ['unused', 'unused', 'unused'];
const NOT_PACKED = 'notPacked';

function getHint(fields, outcomes) {
  const entry = createEntry(
    createGearItem({ name: 'Camera', category: 'other', gearType: null, ...fields }),
  );
  const checklists = outcomes.map(
    (outcome) => new Map(outcome === NOT_PACKED ? [] : [[entry.gearItemId, { ...entry, outcome }]]),
  );
  return getUsageHint(entry, checklists);
}

test('gear unused three times in a row gets a hint', () => {
  expect(getHint({}, THREE_UNUSED)).toBe('Unused on your last 3 outings');
});

test('an outing that the item missed does not interrupt the count', () => {
  expect(getHint({}, [NOT_PACKED, ...THREE_UNUSED])).toBe('Unused on your last 3 outings');
});

test.each([[['unused', 'unused']], [[undefined, ...THREE_UNUSED]]])(
  'the outcomes %j give no hint',
  (outcomes) => {
    expect(getHint({}, outcomes)).toBeUndefined();
  },
);

test.each([
  { gearType: 'helmet' },
  { gearType: 'first-aid-kit' },
  { gearType: 'shell-jacket', category: 'clothing' },
  { category: 'protection' },
  { name: 'Headlamp' },
  { name: 'EpiPen' },
])('safety gear with %j never gets the unused hint', (fields) => {
  expect(getHint(fields, THREE_UNUSED)).toBeUndefined();
});

test('what was used up last time asks to be restocked', () => {
  expect(getHint({ gearType: 'fuel' }, ['used_up'])).toBe('Used up last time: restock');
});
