import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text, Touchable } from '@/components/ui';
import type { Booking } from '@/features/bookings';
import { formatWeekdayDate, type CalendarDate } from '@/lib/calendarDate';
import { createStyles, radius, sizes } from '@/theme';

interface ScheduleDayProps {
  date: DateData;
  today: CalendarDate;
  booking: Booking | undefined;
}

/** A calendar cell: filled when paid, outlined while it awaits payment. */
export function ScheduleDay({ date, today, booking }: ScheduleDayProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!booking) {
    return (
      <View style={styles.cell}>
        <View style={[styles.circle, date.dateString === today && styles.today]}>
          <Text variant="figure" color={date.dateString < today ? 'textSecondary' : 'text'}>
            {date.day}
          </Text>
        </View>
      </View>
    );
  }
  const isPaid = booking.status === 'paid';
  return (
    <Touchable
      label={`${formatWeekdayDate(booking.date)}, ${booking.summit.name}, ${isPaid ? 'paid' : 'awaiting payment'}`}
      style={styles.cell}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    >
      <View style={[styles.circle, isPaid ? styles.paid : styles.unpaid]}>
        <Text variant="figure" color={isPaid ? 'onAccent' : 'warning'}>
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 38,
    height: 38,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.fill },
  paid: { backgroundColor: colors.accent },
  unpaid: { borderWidth: 1.5, borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
