import { TEST_SUMMIT } from '@/testing/outingFixtures';

import { findMatchedAlternateName, searchSummits } from './searchSummits';
import type { Summit } from './types';

function buildSummit(name: string, fields: Partial<Summit> = {}): Summit {
  return { ...TEST_SUMMIT, id: name, name, lat: 0, lng: 0, ...fields };
}

const MATTERHORN = buildSummit('Matterhorn', {
  alternateNames: ['Monte Cervino'],
  lat: 45.9764,
  lng: 7.6586,
});
const SUMMITS = [
  MATTERHORN,
  ...[
    'Breithorn',
    'Denali',
    'Dent d’Hérens',
    'Hornberg',
    'Lion’s Head',
    'Mönch',
    'Mont Blanc',
    'Mount Rainier',
    'Mount St. Helens',
  ].map((name) => buildSummit(name)),
];

function searchNames(text: string) {
  return searchSummits(SUMMITS, text).map(({ name }) => name);
}

test.each([
  ['DENT D HER', 'Dent d’Hérens'],
  ['Mt Rainier', 'Mount Rainier'],
  ['mt saint helens', 'Mount St. Helens'],
  ['Mount Denali', 'Denali'],
  ['Blanc Mont', 'Mont Blanc'],
  ['montblanc', 'Mont Blanc'],
  ['Moench', 'Mönch'],
  ['Lions Head', 'Lion’s Head'],
  ['Matterhon', 'Matterhorn'],
  ['Mt Rianier', 'Mount Rainier'],
  ['Cervino', 'Matterhorn'],
  ['45°58′N 7°39′E', 'Matterhorn'],
])('"%s" finds only %s', (text, expected) => {
  expect(searchNames(text)).toEqual([expected]);
});

test('lists names that start with the text first', () => {
  expect(searchNames('horn')).toEqual(['Hornberg', 'Breithorn', 'Matterhorn']);
});

test('finds nothing for two typos', () => {
  expect(searchNames('Materhon')).toEqual([]);
});

test('lists every summit for an empty text', () => {
  expect(searchNames('')).toHaveLength(SUMMITS.length);
});

test('lists the namesake nearest to the origin first', () => {
  const oregon = buildSummit('Matterhorn', { lat: 45.23, lng: -117.29 });
  const portland = { lat: 45.5, lng: -122.7 };
  expect(searchSummits([MATTERHORN, oregon], 'Matterhorn', portland)).toEqual([oregon, MATTERHORN]);
});

test('names the alternate name only if the main name does not match', () => {
  expect(findMatchedAlternateName(MATTERHORN, 'cerv')).toBe('Monte Cervino');
  expect(findMatchedAlternateName(MATTERHORN, 'm')).toBeUndefined();
});
