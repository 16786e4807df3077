import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, Stepper } from '@/components/ui';
import { canBeWorn, GEAR_LIMITS } from '@/features/gear';
import { spacing } from '@/theme';

import type { KitItem } from '../kitSummaries';
import type { KitEntryInput } from '../types';

interface KitEntrySheetProps {
  /** The sheet is open while this is set. */
  item: KitItem | undefined;
  ownedQuantity: number | undefined;
  onChange: (entry: KitEntryInput) => void;
  onClose: () => void;
}

export function KitEntrySheet({
  item,
  ownedQuantity,
  onChange,
  onClose,
}: KitEntrySheetProps): ReactElement {
  return (
    <Sheet
      isOpen={item !== undefined}
      onClose={onClose}
      title={item?.name ?? ''}
      subtitle={`You own ${ownedQuantity}`}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {item && (
        <View style={styles.row}>
          <Stepper
            label="Quantity"
            value={item.quantity}
            max={GEAR_LIMITS.quantity}
            onChange={(quantity) => {
              onChange({ gearItemId: item.id, quantity, wornQuantity: item.wornQuantity });
            }}
            style={styles.cell}
          />
          {(canBeWorn(item) || (item.wornQuantity > 0 && !item.isConsumable)) && (
            <Stepper
              label="Wearing"
              value={item.wornQuantity}
              min={0}
              max={item.quantity}
              onChange={(wornQuantity) => {
                onChange({ gearItemId: item.id, quantity: item.quantity, wornQuantity });
              }}
              style={styles.cell}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1 },
});
