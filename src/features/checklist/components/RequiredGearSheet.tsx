import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import {
  Badge,
  Button,
  Chip,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
  showToast,
  Stepper,
  Text,
} from '@/components/ui';
import { findGearType, GearTypeSheet, type WarningDates } from '@/features/gear';
import { KitPickerSheet, type KitSummary } from '@/features/kits';
import { updateRequiredGearWrite, type Outing, type RequiredGear } from '@/features/outings';
import { formatCount } from '@/lib/text';
import { useOpenCount } from '@/lib/useOpenCount';
import { upsertRows, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import {
  createRequiredGear,
  getRequiredGearChanges,
  listKitRequiredGear,
  listSuggestedRequiredGear,
  selectUnlistedGear,
} from '../requiredGear';

const MAX_TYPE_COUNT = API_LIMITS.maxRequiredGearCount;

const getGearTypeId = (item: RequiredGear): string => item.gearType;

interface RequiredGearSheetProps {
  outing: Outing;
  warningDates: WarningDates;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the gear that the outing requires. */
export function RequiredGearSheet(props: RequiredGearSheetProps): ReactElement {
  return <RequiredGearSheetContent key={useOpenCount(props.isOpen)} {...props} />;
}

function RequiredGearSheetContent({
  outing,
  warningDates,
  isOpen,
  onClose,
}: RequiredGearSheetProps): ReactElement {
  const queue = useWriteQueue();
  const [editedItems, setEditedItems] = useState<RequiredGear[]>([]);
  const [picker, setPicker] = useState<'kit' | 'type' | null>(null);
  const storedItems = outing.requiredGear ?? [];
  const items = upsertRows(storedItems, editedItems, getGearTypeId);
  const changes = getRequiredGearChanges(storedItems, editedItems);
  const isDirty = changes.changedItems.length > 0 || changes.removedGearTypes.length > 0;
  const isTooLong = items.filter((item) => item.quantity > 0).length > MAX_TYPE_COUNT;
  const save = useMutation({
    mutationFn: () =>
      queue.submit(updateRequiredGearWrite, {
        id: outing.id,
        summitName: outing.summit.name,
        changes,
      }),
    onSuccess: onClose,
  });

  const editItems = (changedItems: RequiredGear[]): void =>
    setEditedItems(upsertRows(editedItems, changedItems, getGearTypeId));
  const addItems = (additions: RequiredGear[]): void =>
    editItems(selectUnlistedGear(items, additions));

  function addKit(kit: KitSummary): void {
    addItems(listKitRequiredGear(kit.items));
    const untypedCount = kit.items.filter((item) => !findGearType(item.gearType)).length;
    if (untypedCount === 0) return;
    showToast({ message: `Left out ${formatCount(untypedCount, 'item')} without a type` });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      size="large"
      title="Required gear"
      subtitle="Everyone sees it first in their suggestions."
      isDirty={isDirty}
      header={
        <View style={styles.sources}>
          <Chip
            label="Suggestions"
            icon="add"
            onPress={() => addItems(listSuggestedRequiredGear(outing))}
          />
          <Chip label="A kit" icon="add" onPress={() => setPicker('kit')} />
          <Chip label="One type" icon="add" onPress={() => setPicker('type')} />
        </View>
      }
      footer={
        <>
          {isTooLong && (
            <Notice tone="danger" message={`The list can hold up to ${MAX_TYPE_COUNT} types.`} />
          )}
          {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
          <Button
            label="Save list"
            disabled={!(isDirty || save.isPending) || isTooLong}
            isLoading={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      {items.length === 0 ? (
        <EmptyState
          isInline
          icon="list"
          title="What must everyone bring?"
          message="Start from the suggestions or one of your kits, then adjust."
        />
      ) : (
        <>
          <Text variant="secondary">
            Tap a row to switch between each person and the whole party. Set 0 to drop it.
          </Text>
          <ListGroup>
            {items.map((item) => (
              <RequiredTypeRow
                key={item.gearType}
                item={item}
                onChange={(changed) => editItems([changed])}
              />
            ))}
          </ListGroup>
        </>
      )}
      <KitPickerSheet
        isOpen={picker === 'kit'}
        onClose={() => setPicker(null)}
        warningDates={warningDates}
        onPick={addKit}
      />
      <GearTypeSheet
        isOpen={picker === 'type'}
        onClose={() => setPicker(null)}
        item={{ name: '', category: 'protection', gearType: null }}
        onSelect={(gearType) => gearType && addItems([createRequiredGear(gearType)])}
      />
    </Sheet>
  );
}

interface RequiredTypeRowProps {
  item: RequiredGear;
  onChange: (item: RequiredGear) => void;
}

function RequiredTypeRow({ item, onChange }: RequiredTypeRowProps): ReactElement {
  const name = findGearType(item.gearType)?.name ?? item.gearType;
  const isDropped = item.quantity === 0;
  const scope = item.isTeam ? 'Whole party' : 'Each person';
  return (
    <ListRow
      title={name}
      titleColor={isDropped ? 'textSecondary' : 'text'}
      label={`${name}, ${isDropped ? 'not required' : scope}`}
      subtitle={
        isDropped ? (
          <Badge label="Not required" tone="neutral" />
        ) : (
          <Badge label={scope} tone="accent" icon={item.isTeam ? 'people' : 'person'} />
        )
      }
      action={
        <Stepper
          isLabelHidden
          label={`Quantity of ${name}`}
          value={item.quantity}
          min={0}
          max={API_LIMITS.RequiredGear.quantity.maximum}
          onChange={(quantity) => onChange({ ...item, quantity })}
        />
      }
      onPress={() => onChange({ ...item, isTeam: !item.isTeam })}
    />
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
