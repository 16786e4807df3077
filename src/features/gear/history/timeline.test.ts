import { buildTimeline, countDaysOut, formatOutingDays } from './timeline';

test('the timeline runs from the latest, also within a day', () => {
  const occurredOn = '2027-01-03';
  const events = [
    { id: 'earlier', kind: 'repair', occurredOn: '2026-10-12' },
    { id: 'clearing', kind: 'inspection_passed', occurredOn, clearedEventIds: ['fall'] },
    { id: 'morning', kind: 'inspection_passed', occurredOn },
    { id: 'fall', kind: 'fall', occurredOn },
  ];

  const rows = buildTimeline(events, [{ id: 'outing', firstDay: occurredOn }]);

  expect(rows.map(({ id }) => id)).toEqual(['clearing', 'fall', 'outing', 'morning', 'earlier']);
});

test('a day with two outings counts once', () => {
  const outings = [
    { firstDay: '2026-08-21', lastDay: '2026-08-23' },
    { firstDay: '2026-08-23', lastDay: '2026-08-23' },
  ];

  expect(countDaysOut(outings)).toBe(3);
});

test.each([
  ['2027-01-03', '2027-01-03', '3 Jan'],
  ['2026-08-21', '2026-08-22', '21 to 22 Aug 2026'],
  ['2026-07-31', '2026-08-02', '31 Jul to 2 Aug 2026'],
  ['2026-12-31', '2027-01-02', '31 Dec 2026 to 2 Jan'],
])('an outing from %s to %s reads "%s"', (firstDay, lastDay, expectedText) => {
  expect(formatOutingDays({ firstDay, lastDay }, '2027-01-11')).toBe(expectedText);
});

test('a fall that two phones debriefed is one row with both notes', () => {
  const fall = { kind: 'fall', occurredOn: '2027-01-03', outingId: 'outing' };

  const rows = buildTimeline(
    [
      { ...fall, id: 'first', note: 'Over an edge' },
      { ...fall, id: 'second', note: '6 m' },
    ],
    [],
  );

  expect(rows).toMatchObject([{ event: { note: 'Over an edge · 6 m' } }]);
});

test('two falls that were logged on the item stay two rows', () => {
  const falls = ['first', 'second'].map((id) => ({ id, kind: 'fall', occurredOn: '2027-01-03' }));

  expect(buildTimeline(falls, [])).toHaveLength(2);
});

test('a fall after the same day’s inspection is listed above it', () => {
  const occurredOn = '2027-01-03';
  const events = [
    { id: 'cleared', kind: 'fall', occurredOn },
    { id: 'inspection', kind: 'inspection_passed', occurredOn, clearedEventIds: ['cleared'] },
    { id: 'open', kind: 'fall', occurredOn },
  ];

  expect(buildTimeline(events, []).map(({ id }) => id)).toEqual(['open', 'inspection', 'cleared']);
});
