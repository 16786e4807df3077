import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/query';
import { GroupLabel, ListGroup, ListRow, SkeletonList, Text } from '@/components/ui';
import {
  BookingRow,
  CalendarDay,
  getLastBookableDate,
  getLastDate,
  getStatusBadge,
  includesDate,
  isBookableDate,
  BookingCalendar,
  UnbookableDay,
  useCompletedGuideBookings,
  type Booking,
  type CalendarDayAppearance,
} from '@/features/bookings';
import type { CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { playHaptic } from '@/lib/haptics';
import { spacing } from '@/theme';

import { useBlockedDates } from '../useBlockedDates';

function getAppearance({ status }: Booking): CalendarDayAppearance {
  if (status === 'accepted') return 'pending';
  return status === 'completed' ? 'completed' : 'filled';
}

/** A month of the guide's booked, completed and blocked days. It opens at the next booking. */
export function Schedule({ bookings }: { bookings: Booking[] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [month, setMonth] = useState((bookings[0]?.date ?? today).slice(0, 7));
  const { query: blockedDates, hasUnsentChanges, setDayBlocked } = useBlockedDates();
  const completedBookings = useCompletedGuideBookings(month);
  // A booking that has just completed can be in both queries.
  const bookingsById = new Map(
    [...bookings, ...(completedBookings.data ?? [])].map((booking) => [booking.id, booking]),
  );
  const monthBookings = [...bookingsById.values()]
    .filter(
      (booking) => booking.date.slice(0, 7) <= month && getLastDate(booking).slice(0, 7) >= month,
    )
    .sort((first, second) => first.date.localeCompare(second.date));

  function renderDay(date: CalendarDate): ReactElement {
    const booking = monthBookings.find((candidate) => includesDate(candidate, date));
    if (booking) {
      return (
        <CalendarDay
          date={date}
          appearance={getAppearance(booking)}
          range={booking}
          description={`${booking.summit.name}, ${getStatusBadge(booking).label.toLowerCase()}`}
          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        />
      );
    }
    if (!isBookableDate(date, today)) return <UnbookableDay date={date} today={today} />;
    const isBlocked = blockedDates.data?.includes(date) ?? false;
    return (
      <CalendarDay
        date={date}
        appearance={isBlocked ? 'unavailable' : 'free'}
        description={isBlocked ? 'blocked' : 'free'}
        onPress={() => {
          playHaptic('selection');
          setDayBlocked(date, !isBlocked);
        }}
      />
    );
  }

  const bookingList = (
    <ListGroup>
      {monthBookings.map((booking) => (
        <BookingRow key={booking.id} booking={booking} />
      ))}
      {monthBookings.length === 0 && (
        <ListRow title="No days booked" subtitle="The requests that you accept appear here." />
      )}
    </ListGroup>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <BookingCalendar
        query={blockedDates}
        month={month}
        onMonthChange={setMonth}
        maximumDate={getLastBookableDate(today)}
        renderDay={renderDay}
      >
        <Text variant="secondary">
          {hasUnsentChanges
            ? 'Not sent yet. Until it is, climbers see your days as they were before.'
            : 'Tap a free day to block it, and again to free it. Nobody can ask for a blocked day.'}
        </Text>
      </BookingCalendar>
      <GroupLabel label="Booked days" />
      {month > today.slice(0, 7) || monthBookings.length > 0 ? (
        bookingList
      ) : (
        <QueryBoundary isInline query={completedBookings} skeleton={<SkeletonList rowCount={1} />}>
          {() => bookingList}
        </QueryBoundary>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
