import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ConnectionRequiredNotice, PagedList } from '@/components/query';
import { Button, EmptyState, Screen, SegmentedControl, StackHeader } from '@/components/ui';
import { createOptions } from '@/lib/labels';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { useBookingPages } from '../api';
import { BookingRow } from '../components/BookingRow';
import { useBookingEvents } from '../useBookingEvents';

const SCOPE_OPTIONS = createOptions<Schemas['BookingScope']>({ open: 'Upcoming', closed: 'Past' });

export function BookingsScreen({ navigation }: RootScreenProps<'Bookings'>): ReactElement {
  const [scope, setScope] = useState<Schemas['BookingScope']>('open');
  const query = useBookingPages('client', scope);
  useBookingEvents();
  return (
    <Screen header={<StackHeader title="My bookings" />}>
      <View style={styles.controls}>
        <ConnectionRequiredNotice action="see the latest changes" />
        <SegmentedControl
          label="Bookings"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </View>
      <PagedList
        key={scope}
        query={query}
        getKey={({ id }) => id}
        renderRow={(booking, position) => <BookingRow booking={booking} position={position} />}
        emptyState={
          <EmptyState
            title={scope === 'open' ? 'No guide booked' : 'No past bookings'}
            message="A certified guide takes you further, safely."
            actions={<Button label="Find a guide" onPress={() => navigation.navigate('Guides')} />}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingVertical: spacing.gap },
});
