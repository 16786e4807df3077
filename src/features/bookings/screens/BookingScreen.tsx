import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionRequiredNotice, QueryBoundary, usePullToRefresh } from '@/components/query';
import {
  Button,
  Card,
  IconButton,
  MenuSheet,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
  Text,
} from '@/components/ui';
import { useCalendarAction } from '@/features/calendar';
import { useNow } from '@/lib/clock';
import { splitInstant } from '@/lib/zonedTime';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { useBooking, useOpenBookings } from '../api';
import { AnswerButtons } from '../components/AnswerButtons';
import { BookingDetails } from '../components/BookingDetails';
import { CardEntryHost } from '../components/CardEntryHost';
import { FindGuideButton, PayButton } from '../components/ClientActions';
import { OverlapWarning } from '../components/OverlapWarning';
import { PaymentNotice } from '../components/PaymentNotice';
import { Timeline } from '../components/Timeline';
import { formatDays } from '../days';
import { describeTerms } from '../refunds';
import { useGetOutingId } from '../useOutingLinks';
import type { Booking } from '../types';
import { useBookingActions, type BookingActions } from '../useBookingActions';
import { useBookingEvents } from '../useBookingEvents';
import { buildTimeline, describeStatus } from '../formatters';

/** The endings that leave the client without a guide against their will. */
const GUIDE_CLOSE_REASONS: Booking['closeReason'][] = [
  'guide',
  'guide_unavailable',
  'expired',
  'day_taken',
];

export function BookingScreen({ route }: RootScreenProps<'Booking'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  useBookingEvents();
  if (query.data) return <BookingStatus booking={query.data} refetch={query.refetch} />;

  const skeleton = (
    <View style={styles.content}>
      <Skeleton width="60%" height={34} />
      <SkeletonList rowCount={3} leading="avatar" />
      <SkeletonList rowCount={3} leading="none" />
    </View>
  );
  return (
    <Screen header={<StackHeader title="Booking" />}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

interface BookingStatusProps {
  booking: Booking;
  refetch: () => Promise<unknown>;
}

function BookingStatus({ booking, refetch }: BookingStatusProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const actions = useBookingActions(booking);
  const calendarAction = useCalendarAction('booking', booking);
  const refreshProps = usePullToRefresh(refetch);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { side, status, summit, closeReason } = booking;
  const outingId = useGetOutingId()(booking);
  const { title, message } = describeStatus(booking);
  const isOpen = booking.dueAt !== undefined;
  const awaitsViewersAnswer = side === 'guide' && status === 'requested';

  function renderOutingButton(): ReactNode {
    if (!isOpen || status === 'requested') return null;
    if (outingId) {
      return (
        <Button
          label="Open outing"
          variant="secondary"
          onPress={() => navigation.navigate('Outing', { outingId })}
        />
      );
    }
    if (side === 'guide' || booking.date < splitInstant(now, summit.timeZone).date) return null;
    return (
      <Button
        label="Plan this outing"
        variant={status === 'accepted' ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('OutingEditor', { bookingId: booking.id })}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (awaitsViewersAnswer) return <AnswerFooter request={booking} actions={actions} />;
    if (side === 'guide') return renderOutingButton();
    if (GUIDE_CLOSE_REASONS.includes(closeReason)) return <FindGuideButton booking={booking} />;
    if (status !== 'accepted') return renderOutingButton();
    return (
      <>
        {renderOutingButton()}
        <PayButton booking={booking} actions={actions} />
      </>
    );
  }

  const header = (
    <StackHeader
      title="Booking"
      subtitle={`${summit.name} · ${formatDays(booking)}`}
      actions={
        <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      }
    />
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <ConnectionRequiredNotice action="change this booking" />
        <View style={styles.headline}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        <PaymentNotice booking={booking} actions={actions} />
        <Timeline steps={buildTimeline(booking, now)} />
        <BookingDetails booking={booking} />
        {isOpen && (
          <Text variant="secondary" style={styles.terms}>
            {describeTerms(booking, now)}
          </Text>
        )}
        {booking.message !== '' && (
          <Card style={styles.message}>
            <Text variant="label">{side === 'client' ? 'Your message' : 'Their message'}</Text>
            <Text selectable>{booking.message}</Text>
          </Card>
        )}
      </ScrollView>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Booking"
        actions={[
          {
            label: 'View summit',
            icon: 'triangle-outline',
            onPress: () => navigation.navigate('Summit', { summitId: summit.id }),
          },
          outingId !== undefined && {
            label: 'View outing',
            icon: 'calendar-outline',
            onPress: () => navigation.navigate('Outing', { outingId }),
          },
          isOpen && status !== 'requested' && calendarAction,
          isOpen &&
            !awaitsViewersAnswer && {
              label: 'Cancel booking',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => actions.runAction('cancel'),
            },
        ]}
      />
      <CardEntryHost />
    </Screen>
  );
}

function AnswerFooter(props: { request: Booking; actions: BookingActions }): ReactElement {
  const openBookings = useOpenBookings('guide').data ?? [];
  return (
    <>
      <OverlapWarning request={props.request} openBookings={openBookings} />
      <AnswerButtons actions={props.actions} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.margin, paddingBottom: spacing.xl },
  headline: { gap: spacing.xxs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  terms: { paddingHorizontal: spacing.xs },
  message: { gap: spacing.xs },
});
