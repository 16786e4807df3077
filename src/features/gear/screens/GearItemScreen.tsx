import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, SyncNotice } from '@/components/query';
import {
  Button,
  ButtonRow,
  IconButton,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
} from '@/components/ui';
import { useUnsentGearOutings } from '@/features/checklist';
import type { RootScreenProps } from '@/navigation/types';
import { radius, spacing } from '@/theme';

import { ItemDetails } from '../components/ItemDetails';
import { MissingItem } from '../components/MissingItem';
import { useInventory } from '../useInventory';
import { GearItemSheets, type ItemSheetName } from './GearItemSheets';

export function GearItemScreen({ route, navigation }: RootScreenProps<'GearItem'>): ReactElement {
  const inventory = useInventory();
  const unsentOutings = useUnsentGearOutings();
  const [sheetName, setSheetName] = useState<ItemSheetName | null>(null);
  const item = inventory.data?.itemsById.get(route.params.itemId);
  const openEditor = (): void => setSheetName('edit');
  const openEventSheet = (): void => setSheetName('event');

  if (!item) {
    return (
      <Screen header={<StackHeader />}>
        <QueryBoundary query={inventory} skeleton={<ItemSkeleton />}>
          {() => <MissingItem />}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          actions={
            <>
              <IconButton icon="pencil" label="Edit" onPress={openEditor} />
              <IconButton
                icon="ellipsis-horizontal"
                label="More options"
                onPress={() => setSheetName('menu')}
              />
            </>
          }
        />
      }
      footer={
        <ButtonRow>
          <Button label="Log an event" variant="secondary" onPress={openEventSheet} />
          {item.condition !== 'retire' && (
            <Button
              label="Inspect"
              onPress={() => navigation.navigate('GearInspection', { itemId: item.id })}
            />
          )}
        </ButtonRow>
      }
    >
      <SyncNotice />
      <ItemDetails
        item={item}
        unsentOutings={unsentOutings}
        onEdit={openEditor}
        onLogEvent={openEventSheet}
      />
      <GearItemSheets item={item} sheetName={sheetName} onChange={setSheetName} />
    </Screen>
  );
}

function ItemSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="70%" height={56} radius={radius.card} />
      <Skeleton height={170} radius={radius.card} />
      <SkeletonList rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gap, paddingHorizontal: spacing.margin },
});
