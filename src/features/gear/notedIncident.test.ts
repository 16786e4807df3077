import { hasNotedIncident } from './notedIncident';

const rope = { name: 'Blue rope', category: 'rope', gearType: 'rope' };

test.each([
  ['factor 1.5 fall, soft spot', true],
  ['Sheath damaged at 12 m', true],
  ['No middle mark. Hard fall 10 m', true],
  ['Harter Sturz im Juli', true],
  ['Bought fall 2021', false],
  ['No falls or damage', false],
  ['Marked with red tape', false],
])('the note "%s" mentions an incident: %s', (notes, expected) => {
  expect(hasNotedIncident({ ...rope, notes })).toBe(expected);
});

test('a history replaces the note', () => {
  const events = [{ id: 'inspection', kind: 'inspection_passed', occurredOn: '2026-05-01' }];

  expect(hasNotedIncident({ ...rope, notes: 'Hard fall', events })).toBe(false);
});

test('the notes of gear that bears no load are ignored', () => {
  const camera = { name: 'Camera', category: 'other', gearType: null };

  expect(hasNotedIncident({ ...camera, notes: 'Cracked screen' })).toBe(false);
});
