import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Badge, Card, ListRow, Notice, StatColumn, Text } from '@/components/ui';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { useNow } from '@/lib/clock';
import { formatShortMoney } from '@/lib/money';
import { spacing } from '@/theme';

import type { Booking } from '../types';
import { useBookingActions } from '../useBookingActions';
import { formatTimeLeft, getOtherName } from '../formatters';
import { AnswerButtons } from './AnswerButtons';
import { OverlapWarning } from './OverlapWarning';
import { PersonAvatar } from './PersonAvatar';

interface RequestCardProps {
  booking: Booking;
  openBookings: readonly Booking[];
}

/** A request that awaits the guide's answer. */
export function RequestCard({ booking, openBookings }: RequestCardProps): ReactElement {
  const navigation = useNavigation();
  const actions = useBookingActions(booking);
  const now = useNow();
  const timeLeft = booking.dueAt ? formatTimeLeft(booking.dueAt, now) : '';
  return (
    <Card isPadded={false} testID="booking-request">
      <ListRow
        title={getOtherName(booking)}
        subtitle={booking.summit.name}
        label={[getOtherName(booking), booking.summit.name, timeLeft].join(', ')}
        leading={<PersonAvatar user={booking.client} />}
        trailing={<Badge label={timeLeft} tone="warning" icon="time-outline" />}
        hasChevron
        onPress={() => {
          navigation.navigate('Booking', { bookingId: booking.id });
        }}
      />
      <View style={styles.body}>
        <View style={styles.facts}>
          <StatColumn
            label={booking.dayCount === 1 ? 'Day' : `${booking.dayCount} days from`}
            value={formatWeekdayDate(booking.date)}
          />
          <StatColumn label="Party" value={String(booking.partySize)} />
          <StatColumn
            label={booking.dayCount === 1 ? 'Rate' : 'Total'}
            value={formatShortMoney(booking.amountCents, booking.currency)}
          />
        </View>
        {booking.message !== '' && (
          <Text color="textSecondary" numberOfLines={3}>
            {booking.message}
          </Text>
        )}
        {booking.paymentMode === 'direct' && (
          <Text variant="secondary">Accepting confirms it. Your client pays you directly.</Text>
        )}
        <OverlapWarning request={booking} openBookings={openBookings} />
        {actions.error && <Notice tone="danger" message={getErrorMessage(actions.error)} />}
        <AnswerButtons actions={actions} size="medium" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
