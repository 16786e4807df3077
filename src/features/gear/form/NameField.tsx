import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge, Chip, ChipScroller, FormTextField, Touchable, useIsCompact } from '@/components/ui';
import { sizes, spacing } from '@/theme';

import { findGearType, type GearType } from '../catalog/gearTypes';
import { proposeGearType } from '../catalog/proposeGearType';
import { searchGearTypes } from '../catalog/searchGearTypes';
import { TypeQuestion } from '../components/TypeQuestion';
import { NO_GEAR_TYPE } from '../typeQuestion';
import { BLANK_ITEM_FIELDS } from './gearItemSchema';
import { GearTypeSheet } from './GearTypeSheet';
import type { GearItemForm } from './useGearItemForm';
import { formatWeightInput } from './weightInput';

const MAX_COMPLETION_COUNT = 6;

interface NameFieldProps {
  form: GearItemForm;
  isFocused?: boolean;
}

/** The name, its completions from the catalog, and the type. */
export function NameField({ form, isFocused }: NameFieldProps): ReactElement {
  const [name, category, gearTypeId] = useWatch({
    control: form.control,
    name: ['name', 'category', 'gearType'],
  });
  const item = { name, category, gearType: gearTypeId };
  // Renaming an existing item changes nothing but its name.
  const isBlankItem = form.formState.defaultValues?.name === '';
  const [isTypeChosen, setIsTypeChosen] = useState(!isBlankItem);
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const isCompact = useIsCompact();
  const typeName = findGearType(gearTypeId)?.name;
  const typeLabel = typeName ? `Type: ${typeName}` : 'Set type';
  const completions =
    isTypeChosen || name.trim() === '' ? [] : searchGearTypes(name).slice(0, MAX_COMPLETION_COUNT);

  /** Sets the type, and for a blank item the fields that follow from it unless the user set them. */
  function applyType(gearType: GearType | undefined): void {
    form.setValue('gearType', gearType?.id ?? null, { shouldDirty: true });
    if (!isBlankItem) return;
    const defaults = gearType ?? BLANK_ITEM_FIELDS;
    if (!form.getFieldState('category').isTouched) form.setValue('category', defaults.category);
    if (!form.getFieldState('isConsumable').isTouched)
      form.setValue('isConsumable', defaults.isConsumable);
  }

  function chooseType(gearType: GearType | undefined): void {
    setIsTypeChosen(true);
    applyType(gearType);
    if (!gearType) form.setValue('gearType', NO_GEAR_TYPE, { shouldDirty: true });
  }

  function completeName(gearType: GearType): void {
    chooseType(gearType);
    form.setValue('name', gearType.name, { shouldDirty: true, shouldValidate: true });
    const { weight, isWeightEstimated } = form.getValues();
    if (weight.text !== '' && !isWeightEstimated) return;
    form.setValue('weight.text', formatWeightInput(gearType.weightG, weight.unit));
    form.setValue('isWeightEstimated', true);
  }

  function handleChangeText(text: string): void {
    const isRestarted = isBlankItem && text === '';
    if (isRestarted) setIsTypeChosen(false);
    if (isRestarted || !isTypeChosen) applyType(proposeGearType(text));
  }

  return (
    <View>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Harness, rope, helmet…"
        autoCapitalize="sentences"
        autoCorrect={false}
        autoFocus={isFocused}
        returnKeyType="done"
        onChangeText={handleChangeText}
        trailing={
          <Touchable
            label={typeLabel}
            onPress={() => {
              setIsTypeSheetOpen(true);
            }}
            style={styles.typeButton}
          >
            <Badge
              label={isCompact ? (typeName ?? typeLabel) : typeLabel}
              tone={typeName ? 'accent' : 'neutral'}
              numberOfLines={1}
            />
          </Touchable>
        }
      />
      {completions.length > 0 && (
        <ChipScroller isInsideMargin style={styles.completions}>
          {completions.map((gearType) => (
            <Chip
              key={gearType.id}
              label={gearType.name}
              icon={gearType.icon}
              iconColor="accent"
              onPress={() => {
                completeName(gearType);
              }}
            />
          ))}
        </ChipScroller>
      )}
      {name.trim() !== '' && completions.length === 0 && (
        <TypeQuestion
          item={item}
          onPress={() => setIsTypeSheetOpen(true)}
          style={styles.question}
        />
      )}
      <GearTypeSheet
        isOpen={isTypeSheetOpen}
        item={item}
        onSelect={chooseType}
        onClose={() => {
          setIsTypeSheetOpen(false);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  typeButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    maxWidth: 148,
    justifyContent: 'center',
  },
  question: { marginTop: spacing.md },
  completions: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
