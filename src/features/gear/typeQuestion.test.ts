import { isTypeUnanswered, NO_GEAR_TYPE } from './typeQuestion';

test.each([
  ['Old faithful', 'rope', null, true],
  ['Old faithful', 'protection', null, true],
  ['Petzl Sitta', 'other', null, true],
  ['Helmet Anna', 'other', null, true],
  ['Black Diamond Momentum', 'other', null, true],
  ['Petzl Kliff rope bag', 'other', null, false],
  ['Mammut Kento', 'clothing', null, false],
  ['Petzl Meteor', 'clothing', null, true],
  ['Camera', 'other', null, false],
  ['Old faithful', 'rope', 'rope', false],
  ['Old faithful', 'rope', NO_GEAR_TYPE, false],
])('"%s" in %s with the type %s is asked about: %s', (name, category, gearType, expected) => {
  expect(isTypeUnanswered({ name, category, gearType })).toBe(expected);
});
