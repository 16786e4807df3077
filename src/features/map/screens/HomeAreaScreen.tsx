import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { PendingBadge, showErrorToast, SyncNotice } from '@/components/query';
import { MiniMap } from '@/components/shared';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  Screen,
  showToast,
  StackHeader,
  Text,
} from '@/components/ui';
import { updateCurrentUserWrite, useCurrentUser } from '@/features/account';
import { isWriteOf, usePendingWrites, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import type { Place } from '../api';
import { PlacePickerSheet } from '../components/PlacePickerSheet';
import { ZOOM_LEVELS } from '../useMapCamera';

type HomeArea = Pick<Schemas['User'], 'homeLat' | 'homeLng' | 'homeName'>;

const PURPOSE =
  'The map opens here, and guides are sorted by their distance from here when location is off. Only you can see it.';

export function HomeAreaScreen(): ReactElement {
  const writeQueue = useWriteQueue();
  const { homeLat, homeLng, homeName } = useCurrentUser();
  const isPending = usePendingWrites([updateCurrentUserWrite]).some(
    (write) => isWriteOf(write, updateCurrentUserWrite) && 'homeLat' in write.payload,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasHome = homeLat !== null && homeLng !== null;

  function saveHomeArea(homeArea: HomeArea): void {
    writeQueue.enqueue(updateCurrentUserWrite, homeArea).catch(showErrorToast);
  }

  function selectPlace({ name, lat, lng }: Place): void {
    saveHomeArea({
      homeName: name,
      homeLat: Number(lat.toFixed(2)),
      homeLng: Number(lng.toFixed(2)),
    });
  }

  function removeHomeArea(): void {
    saveHomeArea({ homeName: null, homeLat: null, homeLng: null });
    showToast({
      message: 'Home area removed',
      actionLabel: 'Undo',
      onAction: () => {
        saveHomeArea({ homeName, homeLat, homeLng });
      },
    });
  }

  return (
    <Screen
      header={<StackHeader title="Home area" />}
      footer={
        <Button
          label={hasHome ? 'Change place' : 'Choose a place'}
          onPress={() => {
            setIsPickerOpen(true);
          }}
        />
      }
    >
      <SyncNotice />
      {hasHome ? (
        <ScrollView contentContainerStyle={styles.content}>
          <MiniMap
            lat={homeLat}
            lng={homeLng}
            zoom={ZOOM_LEVELS.area}
            height={240}
            label="Map of your home area"
          />
          <ListRow
            position="only"
            title={homeName ?? 'Your home area'}
            subtitle={isPending && <PendingBadge />}
            leading={<IconTile icon="home-outline" tone="accent" />}
            action={
              <Button
                label="Remove"
                accessibilityLabel="Remove home area"
                variant="dangerSecondary"
                size="small"
                onPress={removeHomeArea}
              />
            }
          />
          <Text variant="secondary" style={styles.purpose}>
            {PURPOSE}
          </Text>
        </ScrollView>
      ) : (
        <EmptyState title="Where do you set out from?" message={PURPOSE} />
      )}
      <PlacePickerSheet
        isOpen={isPickerOpen}
        onClose={() => {
          setIsPickerOpen(false);
        }}
        onSelect={selectPlace}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  purpose: { paddingHorizontal: spacing.xs },
});
