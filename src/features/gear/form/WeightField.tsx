import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FormTextField, Icon, MenuSheet, Text, Touchable } from '@/components/ui';
import { createOptions } from '@/lib/labels';
import type { WeightUnit } from '@/lib/weight';
import { sizes, spacing } from '@/theme';

import type { GearItemForm } from './useGearItemForm';
import { formatWeightInput, parseWeightInput } from './weightInput';

const UNIT_LABELS: Record<WeightUnit, string> = {
  g: 'Grams',
  kg: 'Kilograms',
  oz: 'Ounces',
  lb: 'Pounds',
};

interface WeightFieldProps {
  form: GearItemForm;
  style?: StyleProp<ViewStyle>;
}

export function WeightField({ form, style }: WeightFieldProps): ReactElement {
  const [{ text, unit }, isEstimated] = useWatch({
    control: form.control,
    name: ['weight', 'isWeightEstimated'],
  });
  const [isTyped, setIsTyped] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  /** A typed number keeps its digits and takes the new unit. A stored weight is converted. */
  function changeUnit(nextUnit: WeightUnit): void {
    form.setValue('weight.unit', nextUnit);
    const weightG = parseWeightInput(text, unit);
    if (weightG !== null && (!isTyped || isEstimated)) {
      form.setValue('weight.text', formatWeightInput(weightG, nextUnit));
    }
    void form.trigger('weight.text');
  }

  return (
    <View style={style}>
      <FormTextField
        control={form.control}
        name="weight.text"
        label="Weight of one"
        placeholder="0"
        hint={isEstimated ? 'An estimate. Weigh yours.' : undefined}
        inputMode="decimal"
        selectTextOnFocus
        isFigure
        onChangeText={() => {
          setIsTyped(true);
          form.setValue('isWeightEstimated', false);
        }}
        trailing={
          <Touchable
            label={`Unit, ${UNIT_LABELS[unit]}`}
            onPress={() => {
              setIsMenuOpen(true);
            }}
            style={styles.unitButton}
          >
            <Text variant="figure" color="accent">
              {unit}
            </Text>
            <Icon name="chevron-down" size={14} color="accent" />
          </Touchable>
        }
      />
      <MenuSheet
        title="Unit"
        isOpen={isMenuOpen}
        onClose={() => {
          setIsMenuOpen(false);
        }}
        actions={createOptions(UNIT_LABELS).map(({ value, label }) => ({
          label,
          icon: value === unit ? 'radio-button-on' : 'radio-button-off',
          onPress: (): void => {
            changeUnit(value);
          },
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unitButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
