import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Stepper } from '@/components/ui';
import { createOptions, GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { spacing } from '@/theme';

import { GEAR_LIMITS } from '../limits';
import type { GearItemForm } from './useGearItemForm';
import { WeightField } from './WeightField';

const USER_EDIT = { shouldDirty: true, shouldTouch: true };

/** The weight, quantity and category of an item that stays out of the inventory. */
export function BriefItemFields({ form }: { form: GearItemForm }): ReactElement {
  const [category, quantity] = useWatch({ control: form.control, name: ['category', 'quantity'] });
  return (
    <>
      <View style={styles.row}>
        <WeightField form={form} style={styles.cell} />
        <Stepper
          label="Quantity"
          value={quantity}
          min={1}
          max={GEAR_LIMITS.quantity}
          onChange={(value) => form.setValue('quantity', value, USER_EDIT)}
          style={styles.cell}
        />
      </View>
      <ChipGroup
        label="Category"
        columnCount={3}
        options={createOptions(GEAR_CATEGORY_LABELS)}
        value={category}
        onChange={(value) => form.setValue('category', value, USER_EDIT)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1 },
});
