import { isWellAboveLevel } from './grades';

test.each([
  ['PD', 'beginner', false],
  ['AD', 'beginner', true],
  ['AD', 'intermediate', false],
  ['D', 'intermediate', true],
  ['TD', 'advanced', true],
  ['ED', 'expert', false],
])('grade %s is well above %s: %s', (difficulty, level, expected) => {
  expect(isWellAboveLevel(difficulty, level)).toBe(expected);
});
