import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, Button, ListRow, type RowPosition } from '@/components/ui';
import type { Entry, EntryOutcome } from '@/features/checklist';
import { GearIcon } from '@/features/gear';
import { ENTRY_OUTCOME_LABELS } from '@/lib/labels';

interface SavedOutcomeRowProps {
  entry: Entry;
  outcome: EntryOutcome;
  isOwned: boolean;
  position: RowPosition;
  onCorrect: (() => void) | undefined;
}

/** An outcome that has already changed the inventory. Pressing it opens the item. */
export function SavedOutcomeRow({
  entry,
  outcome,
  isOwned,
  position,
  onCorrect,
}: SavedOutcomeRowProps): ReactElement {
  const navigation = useNavigation();
  const { name, gearType, category } = entry.item;
  return (
    <ListRow
      title={name}
      label={`${name}, ${ENTRY_OUTCOME_LABELS[outcome]}`}
      subtitle={<Badge label={ENTRY_OUTCOME_LABELS[outcome]} tone="danger" />}
      leading={<GearIcon gearType={gearType} category={category} />}
      position={position}
      hasChevron={isOwned && !onCorrect}
      action={
        onCorrect && (
          <Button
            label="Undo"
            accessibilityLabel={`Undo: ${name}`}
            variant="text"
            size="small"
            onPress={onCorrect}
          />
        )
      }
      onPress={
        isOwned
          ? (): void => navigation.navigate('GearItem', { itemId: entry.gearItemId })
          : undefined
      }
    />
  );
}
