import { useState, type ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  ChipGroup,
  FormTextField,
  getRowPosition,
  Icon,
  ListRow,
  ListSheet,
  PickerField,
  Stepper,
} from '@/components/ui';
import { PlacePickerSheet } from '@/features/map';
import { ACTIVITY_TYPE_LABELS, createOptions } from '@/lib/labels';
import { CURRENCIES, type Currency } from '@/lib/money';
import { spacing } from '@/theme';

import { LANGUAGE_LABELS } from '../languages';
import { MAX_BIO_LENGTH, MAX_PARTY_SIZE, type ProfileValues } from '../profileForm';

const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

interface FieldsProps {
  control: Control<ProfileValues, unknown, Schemas['GuideProfile']>;
}

/** The public fields, shared by the application and the profile editor. */
export function ProfileFields({ control }: FieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="bio"
        label="About you"
        placeholder="Your experience, and how you like to guide"
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="rate.amount"
          label="Day rate"
          keyboardType="decimal-pad"
          isFigure
          style={styles.wide}
        />
        <CurrencyField control={control} />
      </View>
      <View style={styles.row}>
        <AreaField control={control} />
        <FormTextField
          control={control}
          name="radiusKm"
          label="Radius (km)"
          keyboardType="number-pad"
          isFigure
          style={styles.narrow}
        />
      </View>
      <Controller
        control={control}
        name="maxPartySize"
        render={({ field }) => (
          <Stepper
            label="Largest party"
            hint="Not counting you."
            max={MAX_PARTY_SIZE}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="specialties"
        render={({ field, fieldState }) => (
          <ChipGroup
            isMultiple
            label="Specialties"
            columnCount={3}
            options={createOptions(ACTIVITY_TYPE_LABELS)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="languages"
        render={({ field, fieldState }) => (
          <ChipGroup
            isMultiple
            label="Languages"
            options={createOptions(LANGUAGE_LABELS)}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

function CurrencyField({ control }: FieldsProps): ReactElement {
  const { field } = useController({ control, name: 'rate.currency' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.narrow}>
      <PickerField label="Currency" value={field.value} onPress={() => setIsOpen(true)} />
      <ListSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Currency"
        data={CURRENCY_CODES}
        renderItem={({ item: code, index }) => (
          <ListRow
            title={CURRENCIES[code].name}
            titleSuffix={code}
            role="radio"
            isChecked={code === field.value}
            trailing={code === field.value && <Icon name="checkmark" color="accent" />}
            position={getRowPosition(index, CURRENCY_CODES.length)}
            onPress={() => {
              field.onChange(code);
              setIsOpen(false);
            }}
          />
        )}
      />
    </View>
  );
}

function AreaField({ control }: FieldsProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'area' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.wide}>
      <PickerField
        label="Based in"
        value={field.value?.areaName}
        placeholder="Choose a town"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <PlacePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ name, lat, lng }) => field.onChange({ areaName: name, lat, lng })}
        title="Where are you based?"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});
