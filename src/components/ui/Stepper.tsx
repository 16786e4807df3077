import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { clampNumber } from '@/lib/numbers';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { IconButton } from './IconButton';

interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Keeps `label` as the accessible name only, for use in a row. */
  isLabelHidden?: boolean;
}

/** A whole number from `min` to `max`, stepped or typed. */
export function Stepper({
  value,
  onChange,
  min = 1,
  max = 999,
  isLabelHidden = false,
  ...fieldProps
}: StepperProps): ReactElement {
  const fieldStyles = useFieldStyles();
  // Text below `min` or empty, which may be the start of a valid number.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const { label, error } = fieldProps;

  function stepValue(step: number): void {
    playHaptic('selection');
    setIncompleteText(null);
    onChange(clampNumber(value + step, min, max));
  }

  function handleChangeText(text: string): void {
    if (!/^\d*$/.test(text)) return;
    const isIncomplete = text === '' || Number(text) < min;
    setIncompleteText(isIncomplete ? text : null);
    if (!isIncomplete) onChange(Math.min(Number(text), max));
  }

  const control = (
    <View
      style={[
        fieldStyles.box,
        Boolean(error) && fieldStyles.invalid,
        isLabelHidden && [styles.compact, fieldProps.style],
      ]}
    >
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        variant="plain"
        color="accent"
        isRepeatable
        disabled={value <= min}
        onPress={() => {
          stepValue(-1);
        }}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={incompleteText ?? String(value)}
        onChangeText={handleChangeText}
        onBlur={() => {
          setIncompleteText(null);
        }}
        style={[fieldStyles.input, fieldStyles.figure, styles.input]}
      />
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        variant="plain"
        color="accent"
        isRepeatable
        disabled={value >= max}
        onPress={() => {
          stepValue(1);
        }}
      />
    </View>
  );
  return isLabelHidden ? control : <Field {...fieldProps}>{control}</Field>;
}

const styles = StyleSheet.create({
  compact: { width: 134 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
