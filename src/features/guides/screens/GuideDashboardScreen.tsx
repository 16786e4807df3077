import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionRequiredNotice, PagedList, QueryBoundary } from '@/components/query';
import {
  EmptyState,
  IconButton,
  Notice,
  Screen,
  SegmentedControl,
  Skeleton,
  StackHeader,
} from '@/components/ui';
import {
  BookingRow,
  useBookingEvents,
  useBookingPages,
  useOpenBookings,
  type Booking,
} from '@/features/bookings';
import { createOptions } from '@/lib/labels';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { useOwnGuideApplication } from '../api';
import { NotVerifiedState } from '../components/NotVerifiedState';
import { RequestList } from '../components/RequestList';
import { Schedule } from '../components/Schedule';

const VIEW_OPTIONS = createOptions({ requests: 'Requests', calendar: 'Calendar', past: 'Past' });

export function GuideDashboardScreen({
  navigation,
}: RootScreenProps<'GuideDashboard'>): ReactElement {
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]['value']>('requests');
  const ownApplication = useOwnGuideApplication().data;
  const query = useOpenBookings('guide');
  useBookingEvents();

  if (ownApplication && ownApplication.application?.status !== 'verified') {
    return (
      <Screen header={<StackHeader title="Guide dashboard" />}>
        {ownApplication.application?.status === 'revoked' ? (
          <>
            <View style={styles.block}>
              <Notice
                tone="danger"
                title="Your verification was withdrawn."
                message="Your open bookings were cancelled."
                onPress={() => navigation.navigate('GuideApplication')}
              />
            </View>
            <PastBookings />
          </>
        ) : (
          <NotVerifiedState />
        )}
      </Screen>
    );
  }

  function renderOpenBookings(bookings: Booking[]): ReactElement {
    return view === 'requests' ? (
      <RequestList
        requests={bookings.filter(({ status }) => status === 'requested')}
        refetch={query.refetch}
      />
    ) : (
      <Schedule bookings={bookings.filter(({ status }) => status !== 'requested')} />
    );
  }

  const header = (
    <StackHeader
      title="Guide dashboard"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit guide profile"
          onPress={() => navigation.navigate('GuideProfileEditor')}
        />
      }
    />
  );
  const skeleton = (
    <View style={styles.block}>
      <Skeleton height={220} radius={radius.card} />
      <Skeleton height={220} radius={radius.card} />
    </View>
  );
  return (
    <Screen header={header}>
      <View style={styles.block}>
        <ConnectionRequiredNotice action="answer requests" />
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      {view === 'past' ? (
        <PastBookings />
      ) : (
        <QueryBoundary query={query} skeleton={skeleton}>
          {renderOpenBookings}
        </QueryBoundary>
      )}
    </Screen>
  );
}

function PastBookings(): ReactElement {
  return (
    <PagedList
      query={useBookingPages('guide', 'closed')}
      getKey={({ id }) => id}
      renderRow={(booking, position) => <BookingRow booking={booking} position={position} />}
      emptyState={
        <EmptyState
          title="No past bookings"
          message="Completed, declined and cancelled days are kept here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
});
