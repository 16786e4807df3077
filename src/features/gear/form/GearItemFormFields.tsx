import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SubmitErrorNotice } from '@/components/query';
import {
  ChipGroup,
  Field,
  FormTextField,
  ListGroup,
  SegmentedControl,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import { createOptions, GEAR_CATEGORY_LABELS, GEAR_CONDITION_LABELS } from '@/lib/labels';
import { spacing } from '@/theme';

import { GEAR_LIMITS } from '../limits';
import { ExpiryField } from './ExpiryField';
import { NameField } from './NameField';
import type { GearItemForm } from './useGearItemForm';
import { WeightField } from './WeightField';

const USER_EDIT = { shouldDirty: true, shouldTouch: true };

export function GearItemFormFields({ form }: { form: GearItemForm }): ReactElement {
  const [category, quantity, condition, isConsumable] = useWatch({
    control: form.control,
    name: ['category', 'quantity', 'condition', 'isConsumable'],
  });
  return (
    <>
      <SubmitErrorNotice control={form.control} />
      <NameField form={form} />
      <ChipGroup
        label="Category"
        columnCount={3}
        options={createOptions(GEAR_CATEGORY_LABELS)}
        value={category}
        onChange={(value) => {
          form.setValue('category', value, USER_EDIT);
        }}
      />
      <View style={styles.row}>
        <WeightField form={form} style={styles.cell} />
        <Stepper
          label="Quantity"
          value={quantity}
          max={GEAR_LIMITS.quantity}
          onChange={(value) => {
            form.setValue('quantity', value, USER_EDIT);
          }}
          style={styles.cell}
        />
      </View>
      <Field label="Condition">
        <SegmentedControl
          label="Condition"
          role="radio"
          options={createOptions(GEAR_CONDITION_LABELS)}
          value={condition}
          onChange={(value) => {
            form.setValue('condition', value, USER_EDIT);
          }}
        />
      </Field>
      <ExpiryField form={form} />
      <ListGroup>
        <SwitchRow
          title="Consumable"
          subtitle="Food, water or fuel"
          value={isConsumable}
          onChange={(value) => {
            form.setValue('isConsumable', value, USER_EDIT);
          }}
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Size, serial number, falls held…"
        multiline
        characterLimit={GEAR_LIMITS.notesLength}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1 },
});
