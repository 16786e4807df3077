import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, SyncNotice } from '@/components/query';
import {
  Deferred,
  IconButton,
  MenuSheet,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonList,
  TabHeader,
} from '@/components/ui';
import { NextOutingCard } from '@/features/checklist';
import { KitList } from '@/features/kits';
import { AccountButton } from '@/features/notifications';
import { ReminderPrompt, useConfirmItemSave } from '@/features/reminders';
import { useExportInventory } from '@/features/spreadsheets';
import { createOptions } from '@/lib/labels';
import { radius, spacing } from '@/theme';

import { EmptyInventory } from '../components/EmptyInventory';
import { InventoryList } from '../components/InventoryList';
import { GearItemSheet } from '../form/GearItemSheet';
import type { GearItem } from '../types';
import { useInventory } from '../useInventory';

const VIEW_OPTIONS = createOptions({ inventory: 'Inventory', kits: 'Kits' });

export function GearTabScreen(): ReactElement {
  const navigation = useNavigation();
  const inventory = useInventory();
  const [view, setView] = useState<'inventory' | 'kits'>('inventory');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const confirmItemSave = useConfirmItemSave();
  const hasItems = Boolean(inventory.data?.items.length);

  const openItem = useCallback(
    (item: GearItem) => navigation.navigate('GearItem', { itemId: item.id }),
    [navigation],
  );

  function addItem(): void {
    setIsFormOpen(true);
  }

  function addKit(): void {
    navigation.navigate('KitEditor');
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <NextOutingCard />
      <SegmentedControl label="Gear" options={VIEW_OPTIONS} value={view} onChange={setView} />
    </View>
  );
  const actions = hasItems && (
    <>
      <GearMenu />
      {view === 'inventory' ? (
        <IconButton icon="add" label="Add gear" variant="primary" onPress={addItem} />
      ) : (
        <IconButton icon="add" label="New kit" variant="primary" onPress={addKit} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Gear"
          actions={
            <>
              {actions}
              <AccountButton />
            </>
          }
        />
      }
    >
      <SyncNotice />
      <QueryBoundary query={inventory} skeleton={<InventorySkeleton />}>
        {(data) => {
          if (!hasItems) return <EmptyInventory onAdd={addItem} />;
          if (view === 'kits') return <KitList header={listHeader} />;
          return (
            <InventoryList
              inventory={data}
              header={listHeader}
              attentionFooter={<ReminderPrompt kind="expiry" />}
              onRefresh={inventory.refetch}
              onPressItem={openItem}
            />
          );
        }}
      </QueryBoundary>
      <Deferred>
        <GearItemSheet
          isOpen={isFormOpen}
          onSaved={confirmItemSave}
          onClose={() => setIsFormOpen(false)}
        />
      </Deferred>
    </Screen>
  );
}

function GearMenu(): ReactElement {
  const navigation = useNavigation();
  const exportInventory = useExportInventory();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <MenuSheet
        title="Your gear"
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        actions={[
          {
            label: 'Inspect my gear',
            description: 'Step through everything that holds a fall',
            icon: 'shield-checkmark-outline',
            onPress: (): void => {
              navigation.navigate('GearInspection');
            },
          },
          {
            label: 'Pick from a starter list',
            description: 'Add the usual gear for an activity',
            icon: 'list-outline',
            onPress: (): void => {
              navigation.navigate('StarterList');
            },
          },
          {
            label: 'Import a spreadsheet',
            description: 'Excel or CSV, also from LighterPack',
            icon: 'download-outline',
            onPress: (): void => {
              navigation.navigate('GearImport');
            },
          },
          {
            label: 'Paste a list',
            description: 'From your notes or a message',
            icon: 'clipboard-outline',
            onPress: (): void => {
              navigation.navigate('GearPaste');
            },
          },
          {
            label: 'Export as a spreadsheet',
            description: 'All your gear in one CSV file',
            icon: 'share-outline',
            onPress: exportInventory,
          },
        ]}
      />
    </>
  );
}

function InventorySkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={38} radius={radius.field} />
      <Skeleton height={44} radius={radius.field} />
      <Skeleton width="70%" height={34} radius={radius.pill} />
      <SkeletonList rowCount={7} />
    </View>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, marginBottom: spacing.xxs },
  skeleton: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.margin, overflow: 'hidden' },
});
