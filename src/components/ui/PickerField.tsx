import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  /** The display text of the selection. */
  value: string | null | undefined;
  placeholder?: string;
  onPress: () => unknown;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

/** A field that opens a picker. Its accessible name is "label, value". */
export function PickerField({
  value,
  placeholder = 'Choose',
  onPress,
  onClear,
  icon = 'chevron-down',
  leading,
  disabled = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const clearValue = value && !disabled ? onClear : undefined;
  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          Boolean(fieldProps.error) && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        <Touchable
          label={`${fieldProps.label}, ${value ?? placeholder}`}
          feedback="opacity"
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[styles.target, clearValue && styles.targetBeforeClear]}
        >
          {leading}
          <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!clearValue && <Icon name={icon} color="textSecondary" />}
        </Touchable>
        {clearValue && (
          <IconButton
            icon="close-circle"
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            variant="plain"
            color="textSecondary"
            onPress={clearValue}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field - 2 * sizes.border,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  targetBeforeClear: { paddingRight: 0 },
  value: { flex: 1, fontSize: 16 },
});
