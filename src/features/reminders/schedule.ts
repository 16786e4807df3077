import {
  findLastInspectionDate,
  getRetirement,
  selectInspectedItems,
  type GearItem,
} from '@/features/gear';
import {
  addCalendarDays,
  addCalendarYears,
  formatWeekdayDate,
  type CalendarDate,
} from '@/lib/calendarDate';
import { createDeepLink } from '@/lib/deepLinks';
import { formatCount } from '@/lib/text';
import type { LocalNotification } from '@/services';

export const EXPIRY_LEAD_DAY_COUNT = 30;
const PACKING_LEAD_DAY_COUNT = 2;
/** Gear that was never inspected is due on each anniversary of this day, before the season. */
const DEFAULT_INSPECTION_DATE = '2000-03-01';
const MAX_NAMED_ITEM_COUNT = 3;

export interface Reminder extends LocalNotification {
  id: string;
  date: CalendarDate;
  /** HH:mm on the device's clock. */
  time: string;
}

export interface OutingPacking {
  outingId: string;
  summitName: string;
  firstDay: CalendarDate;
  entryCount: number;
  unpackedCount: number;
  warningCount: number;
}

function listNames(names: string[]): string {
  const namedText = names.slice(0, MAX_NAMED_ITEM_COUNT).join(', ');
  const otherCount = names.length - MAX_NAMED_ITEM_COUNT;
  return otherCount > 0 ? `${namedText} and ${otherCount} more` : namedText;
}

/** Returns one reminder for each retirement date, unless its day has passed. Retired items get none. */
export function getExpiryReminders(items: readonly GearItem[], today: CalendarDate): Reminder[] {
  const earliestExpiry = addCalendarDays(today, EXPIRY_LEAD_DAY_COUNT);
  const namesByExpiry = new Map<CalendarDate, string[]>();
  for (const item of items) {
    const expiresOn = getRetirement(item)?.date;
    if (!expiresOn || expiresOn < earliestExpiry || item.condition === 'retire') continue;
    const names = namesByExpiry.get(expiresOn) ?? [];
    names.push(item.name);
    namesByExpiry.set(expiresOn, names);
  }
  return [...namesByExpiry].map(([expiresOn, names]) => {
    const date = addCalendarDays(expiresOn, -EXPIRY_LEAD_DAY_COUNT);
    const lastDay = formatWeekdayDate(expiresOn, date);
    const isSingle = names.length === 1;
    const subject = isSingle ? `${listNames(names)} expires` : `${names.length} items expire`;
    return {
      id: `expiry-${expiresOn}`,
      title: `${subject} in ${EXPIRY_LEAD_DAY_COUNT} days`,
      body: isSingle
        ? `Plan to replace it by ${lastDay}.`
        : `Plan to replace ${listNames(names)} by ${lastDay}.`,
      url: createDeepLink('gear'),
      date,
      time: '09:00',
    };
  });
}

/** Returns the first anniversary of `date` that is not before `today`. */
function getNextAnniversary(date: CalendarDate, today: CalendarDate): CalendarDate {
  const yearCount = Math.max(1, Number(today.slice(0, 4)) - Number(date.slice(0, 4)));
  const anniversary = addCalendarYears(date, yearCount);
  return anniversary >= today ? anniversary : addCalendarYears(date, yearCount + 1);
}

/** Returns one reminder, for the next day on which a load-bearing item is due for inspection. */
export function getInspectionReminders(
  items: readonly GearItem[],
  today: CalendarDate,
): Reminder[] {
  // This runs at every start, where recognizing thousands of untyped names would be too slow.
  const typedItems = items.filter((item) => item.gearType !== null);
  const lastDates = new Set(
    selectInspectedItems(typedItems).map(
      ({ events }) => findLastInspectionDate(events) ?? DEFAULT_INSPECTION_DATE,
    ),
  );
  const [date] = [...lastDates].map((lastDate) => getNextAnniversary(lastDate, today)).sort();
  if (date === undefined) return [];
  return [
    {
      id: 'inspection',
      title: 'Time to inspect your gear',
      body: 'Ropes, harnesses, helmets and hardware need a close look once a year.',
      url: createDeepLink('gear-inspection'),
      date,
      time: '18:00',
    },
  ];
}

/** Returns a reminder for each outing with an empty list, unpacked items or warnings, unless its day has passed. */
export function getPackingReminders(
  packings: readonly OutingPacking[],
  today: CalendarDate,
): Reminder[] {
  return packings.flatMap(
    ({ outingId, summitName, firstDay, entryCount, unpackedCount, warningCount }) => {
      const date = addCalendarDays(firstDay, -PACKING_LEAD_DAY_COUNT);
      const facts = [
        entryCount === 0 && 'Nothing on your gear checklist yet',
        unpackedCount > 0 && `${formatCount(unpackedCount, 'item')} still to pack`,
        warningCount > 0 && formatCount(warningCount, 'gear warning'),
      ].filter(Boolean);
      if (facts.length === 0 || date < today) return [];
      return {
        id: `packing-${outingId}`,
        title: `${summitName} is in two days`,
        body: `${facts.join(' and ')}.`,
        url: createDeepLink(`outings/${outingId}/checklist`),
        date,
        time: '18:00',
      };
    },
  );
}
