import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SubmitErrorNotice } from '@/components/query';
import {
  ChipGroup,
  Field,
  FormTextField,
  ListGroup,
  Notice,
  SegmentedControl,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import { createOptions, GEAR_CATEGORY_LABELS, GEAR_CONDITION_LABELS } from '@/lib/labels';
import { spacing } from '@/theme';

import { canBeConsumable } from '../catalog/typeTraits';
import { GEAR_LIMITS } from '../limits';
import { AgeFormFields } from './AgeFormFields';
import { NameField } from './NameField';
import type { GearItemForm } from './useGearItemForm';
import { WeightField } from './WeightField';

const USER_EDIT = { shouldDirty: true, shouldTouch: true };

interface GearItemFormFieldsProps {
  form: GearItemForm;
  /** Fixes the condition at Retire. */
  hasFailedInspection?: boolean;
  isNameFocused?: boolean;
}

export function GearItemFormFields({
  form,
  hasFailedInspection = false,
  isNameFocused,
}: GearItemFormFieldsProps): ReactElement {
  const [category, quantity, condition, isConsumable, gearType] = useWatch({
    control: form.control,
    name: ['category', 'quantity', 'condition', 'isConsumable', 'gearType'],
  });
  const hasConsumableSwitch =
    isConsumable ||
    form.formState.defaultValues?.isConsumable === true ||
    canBeConsumable({ gearType, category });
  return (
    <>
      <SubmitErrorNotice control={form.control} />
      <NameField form={form} isFocused={isNameFocused} />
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
        {hasFailedInspection ? (
          <Notice
            tone="danger"
            title="Retire"
            message="It failed an inspection. If that was a mistake, delete the event from its history."
          />
        ) : (
          <SegmentedControl
            label="Condition"
            role="radio"
            options={createOptions(GEAR_CONDITION_LABELS)}
            value={condition}
            onChange={(value) => {
              form.setValue('condition', value, USER_EDIT);
            }}
          />
        )}
      </Field>
      <AgeFormFields form={form} />
      {hasConsumableSwitch && (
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
      )}
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Size, where you bought it…"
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
