import { useState, type ReactElement } from 'react';

import { Field, Text } from '@/components/ui';
import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { playHaptic } from '@/lib/haptics';
import { formatCount } from '@/lib/text';

import { useUnavailableDates } from '../api';
import {
  formatDays,
  getLastBookableDate,
  includesDate,
  isBookableDate,
  listDates,
  MAX_DAY_COUNT,
  selectDate,
  type DayRange,
} from '../days';
import { CalendarDay, UnbookableDay } from './CalendarDay';
import { BookingCalendar } from './BookingCalendar';

interface DaysFieldProps {
  guideId: string;
  today: CalendarDate;
  value: DayRange | undefined;
  onChange: (value: DayRange) => void;
  error: string | undefined;
}

function describeSelection(selection: DayRange | undefined): string {
  if (!selection) return 'Tap your first day. Crossed-out days are taken.';
  return selection.dayCount === 1
    ? `${formatDays(selection)}. Tap a later day to book up to ${MAX_DAY_COUNT} in a row.`
    : `${formatDays(selection)} · ${formatCount(selection.dayCount, 'day')}`;
}

/** A calendar of the guide's free days, in which one day or several in a row are chosen. */
export function DaysField({
  guideId,
  today,
  value,
  onChange,
  error,
}: DaysFieldProps): ReactElement {
  const query = useUnavailableDates(guideId);
  const tomorrow = addCalendarDays(today, 1);
  const [month, setMonth] = useState((value?.date ?? tomorrow).slice(0, 7));
  const unavailableDates = new Set(query.data);
  const isFree = (date: CalendarDate): boolean => !unavailableDates.has(date);
  const isSelectionTaken = value !== undefined && !listDates(value).every(isFree);

  function renderDay(date: CalendarDate): ReactElement {
    if (!isBookableDate(date, today)) return <UnbookableDay date={date} today={today} />;
    const range = value && includesDate(value, date) ? value : undefined;
    if (!isFree(date)) {
      return <CalendarDay date={date} appearance="unavailable" range={range} description="taken" />;
    }
    return (
      <CalendarDay
        date={date}
        appearance={range ? 'filled' : 'free'}
        range={range}
        description={range ? 'chosen' : 'free'}
        onPress={() => {
          playHaptic('selection');
          onChange(selectDate(value, date, isFree));
        }}
      />
    );
  }

  return (
    <Field
      label="Days"
      error={
        error ?? (isSelectionTaken ? 'This guide is not free then. Choose other days.' : undefined)
      }
    >
      <BookingCalendar
        query={query}
        month={month}
        onMonthChange={setMonth}
        minimumDate={tomorrow}
        maximumDate={getLastBookableDate(today)}
        renderDay={renderDay}
      >
        <Text variant="secondary" aria-live="polite">
          {describeSelection(value)}
        </Text>
      </BookingCalendar>
    </Field>
  );
}
