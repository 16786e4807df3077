import fc from 'fast-check';

import { addCalendarDays } from '@/lib/calendarDate';
import { createGearItem } from '@/testing/gearFixtures';

import { applyGearWrites } from './applyGearWrites';
import { copyEvents, createGearEvent } from './events';
import { listOpenIncidents } from './incidents';
import { GEAR_EVENT_LABELS } from './labels';
import { getRetirement } from './retirement';
import { getGearWarning } from './warnings';
import { addGearEventWrite } from './writes';

const SEED = { seed: 16, numRuns: 500 };
const today = '2027-07-10';
const SEVERITIES = { retire: 3, expired: 2, inspect: 1 };

const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((dayCount) => addCalendarDays(today, dayCount));
// Few days, so that many events share one.
const eventDateArbitrary = createDateArbitrary(-3, 0);
const eventIds = ['a', 'b', 'c', 'd', 'e', 'f'];
const eventsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom(...eventIds),
    kind: fc.constantFrom(...Object.keys(GEAR_EVENT_LABELS)),
    occurredOn: eventDateArbitrary,
    clearedEventIds: fc.subarray(eventIds),
  }),
  { selector: ({ id }) => id },
);
const itemArbitrary = fc
  .record({
    gearType: fc.constantFrom('rope', 'sling', 'harness', 'carabiner', null),
    condition: fc.constantFrom('new', 'good', 'worn', 'retire'),
    expiresOn: fc.option(createDateArbitrary(-100, 900), { freq: 2 }),
    manufacturedOn: fc.option(createDateArbitrary(-4_500, 0)),
    firstUsedOn: fc.option(createDateArbitrary(-2_000, 0), { freq: 2 }),
    usageFrequency: fc.option(fc.constantFrom('rarely', 'monthly', 'weekly')),
    lentUntil: fc.option(createDateArbitrary(-5, 20), { freq: 2 }),
  })
  .map(createGearItem);
const datesArbitrary = fc.constantFrom(
  { today },
  { today, firstDay: '2027-07-17', lastDay: '2027-07-18' },
);

/** Returns the warning of `item` after `events` have arrived, in their order. */
function getWarningAfter(item, events, dates) {
  const writes = events.map((event) => ({
    type: addGearEventWrite.type,
    payload: { id: item.id, event },
  }));
  return getGearWarning(applyGearWrites([item], [], writes).items[0], dates);
}

const getSeverity = (warning) => SEVERITIES[warning?.kind] ?? 0;

test('the order in which events arrive never matters', () => {
  const ordersArbitrary = eventsArbitrary.chain((events) =>
    fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
  );
  fc.assert(
    fc.property(itemArbitrary, ordersArbitrary, datesArbitrary, (item, [first, second], dates) => {
      expect(getWarningAfter(item, second, dates)).toEqual(getWarningAfter(item, first, dates));
    }),
    SEED,
  );
});

test('adding a fall never removes or weakens a warning', () => {
  fc.assert(
    fc.property(
      itemArbitrary,
      eventsArbitrary,
      eventDateArbitrary,
      datesArbitrary,
      (item, events, occurredOn, dates) => {
        const before = getWarningAfter(item, events, dates);
        const fall = createGearEvent({ events }, 'fall', occurredOn);

        const after = getWarningAfter(item, [...events, fall], dates);

        expect(Number(after !== null)).toBeGreaterThanOrEqual(Number(before !== null));
        expect(getSeverity(after)).toBeGreaterThanOrEqual(getSeverity(before));
      },
    ),
    SEED,
  );
});

test('a fall today always warns, whatever was inspected today', () => {
  fc.assert(
    fc.property(itemArbitrary, eventsArbitrary, datesArbitrary, (item, events, dates) => {
      const fall = createGearEvent({ events }, 'fall', today);

      expect(getWarningAfter(item, [fall, ...events], dates)?.tone).toBe('danger');
    }),
    SEED,
  );
});

test('an inspection today clears every incident that it knows of', () => {
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      const inspection = createGearEvent({ events }, 'inspection_passed', today);

      expect(listOpenIncidents([inspection, ...events])).toEqual([]);
    }),
    SEED,
  );
});

test('a passed inspection clears no warning but the call for one', () => {
  fc.assert(
    fc.property(itemArbitrary, eventsArbitrary, datesArbitrary, (item, events, dates) => {
      const before = getWarningAfter(item, events, dates);
      fc.pre(before?.kind !== 'inspect');
      const inspection = createGearEvent({ events }, 'inspection_passed', today);

      expect(getWarningAfter(item, [...events, inspection], dates)).toEqual(before);
    }),
    SEED,
  );
});

test('a further age field never postpones retirement', () => {
  const fieldArbitrary = fc.constantFrom(
    'expiresOn',
    'manufacturedOn',
    'firstUsedOn',
    'usageFrequency',
  );
  const getDate = (item) => getRetirement(item)?.date ?? '9999';
  fc.assert(
    fc.property(itemArbitrary, fieldArbitrary, (item, field) => {
      expect(getDate(item) <= getDate({ ...item, [field]: null })).toBe(true);
    }),
    SEED,
  );
});

test('a copied history has the same open incidents', () => {
  const describeIncidents = (events) =>
    listOpenIncidents(events).map(({ kind, occurredOn }) => [kind, occurredOn]);
  fc.assert(
    fc.property(eventsArbitrary, (events) => {
      expect(describeIncidents(copyEvents(events))).toEqual(describeIncidents(events));
    }),
    SEED,
  );
});
