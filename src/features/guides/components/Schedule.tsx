import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { BookingRow, type Booking } from '@/features/bookings';
import { Card, GroupLabel, IconButton, ListGroup, ListRow, Text } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createStyles, spacing, useTheme } from '@/theme';

import { ScheduleDay } from './ScheduleDay';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
function getMonthStart(date: string, monthOffset = 0): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + monthOffset, 1);
}

/** A month of the guide's accepted and paid days. It opens at the next one. */
export function Schedule({ bookings }: { bookings: Booking[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(bookings[0]?.date ?? today, monthOffset);
  const month = format(monthStart, 'yyyy-MM');
  const monthBookings = bookings.filter(({ date }) => date.startsWith(month));

  function renderDay({ date }: { date?: DateData }): ReactElement | null {
    if (!date) return null;
    const booking = monthBookings.find((candidate) => candidate.date === date.dateString);
    return <ScheduleDay date={date} today={today} booking={booking} />;
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <View style={styles.monthRow}>
          <Text variant="section" role="heading" style={styles.month}>
            {format(monthStart, 'MMMM yyyy')}
          </Text>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            disabled={month <= today.slice(0, 7)}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next month"
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <View style={styles.weekdays}>
          {WEEKDAY_NAMES.map((name) => (
            <Text key={name} variant="label" align="center" style={styles.weekday}>
              {name}
            </Text>
          ))}
        </View>
        <Calendar
          // Calendar reads its month and theme only when it mounts.
          key={month + colors.surface}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={() => null}
          dayComponent={renderDay}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </Card>
      <GroupLabel label={`Booked in ${format(monthStart, 'MMMM')}`} />
      <ListGroup>
        {monthBookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        {monthBookings.length === 0 && (
          <ListRow title="No days booked" subtitle="The requests that you accept appear here." />
        )}
      </ListGroup>
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  monthRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  month: { flex: 1, paddingLeft: spacing.sm },
  weekdays: { flexDirection: 'row', paddingTop: spacing.md, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
}));
