import { createGearItem, createNewGearItem } from '@/testing/gearFixtures';

import { applyGearWrites } from './applyGearWrites';
import { toGearItem } from './toGearItem';
import { deleteGearEventWrite, updateGearItemWrite } from './writes';

const failure = { id: 'failure', kind: 'inspection_failed', occurredOn: '2027-01-03' };
const failedItem = createGearItem({
  condition: 'retire',
  overriddenCondition: 'worn',
  events: [failure],
});
const deleteFailure = {
  type: deleteGearEventWrite.type,
  payload: { id: failedItem.id, eventId: failure.id },
};

function createConditionWrite(condition) {
  return { type: updateGearItemWrite.type, payload: { id: failedItem.id, changes: { condition } } };
}

function getConditionAfter(...writes) {
  return applyGearWrites([failedItem], [], writes).items[0].condition;
}

test('an unsent deletion of a failed inspection restores the condition', () => {
  expect(getConditionAfter(deleteFailure)).toBe('worn');
});

test('an edit of the condition does not undo a failed inspection', () => {
  expect(getConditionAfter(createConditionWrite('new'))).toBe('retire');
});

test('an item that its owner retired stays retired without the failed inspection', () => {
  expect(getConditionAfter(createConditionWrite('retire'), deleteFailure)).toBe('retire');
});

test('an item created with an incident needs an inspection before the server says so', () => {
  const events = [{ ...failure, kind: 'inspection_requested' }];

  expect(toGearItem(createNewGearItem({ events })).needsInspection).toBe(true);
});

test('an item that the server has again no longer counts as deleted', () => {
  const item = createGearItem();

  expect(applyGearWrites([item], [item.id, 'other'], []).deletedIds).toEqual(new Set(['other']));
});
