import { exceedsUserLevel } from './grades';

test.each([
  ['PD', 'beginner', false],
  ['AD', 'beginner', true],
  ['AD', 'intermediate', false],
  ['D', 'intermediate', true],
  ['TD', 'advanced', true],
  ['ED', 'expert', false],
])('grade %s is well above %s: %s', (difficulty, level, expected) => {
  expect(exceedsUserLevel(difficulty, level)).toBe(expected);
});
