import {
  attachUnits,
  countCodePoints,
  formatCount,
  getInitials,
  normalizeSearchText,
} from './text';

test.each([
  [' Mönch ', 'monch'],
  ['Großglockner', 'grossglockner'],
  ['Galdhøpiggen', 'galdhopiggen'],
  ['Dent  d’Hérens', "dent d'herens"],
])('normalizes "%s" for search', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('attaches each unit to its number', () => {
  expect(attachUnits('Rope 8 mm, 30 m')).toBe('Rope 8\u00a0mm, 30\u00a0m');
});

test('does not attach a word that only starts like a unit', () => {
  expect(attachUnits('2 guides')).toBe('2 guides');
});

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🧗')).toBe(2);
});

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1200, '1,200 items'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test.each([
  ['Léa van der Meer', 'LM'],
  ['aiko', 'A'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
