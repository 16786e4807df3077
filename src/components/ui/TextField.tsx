import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { formatNumber } from '@/lib/numbers';
import { countCodePoints } from '@/lib/text';
import { spacing, useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Shows a counter of code points. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  /** Sets the value in the figure font. */
  isFigure?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input. With `secureTextEntry` it gets a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  style,
  characterLimit,
  isFigure = false,
  trailing,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCodePoints(inputProps.value ?? '');
  const counter = characterLimit !== undefined && (
    <Text
      variant="figureSmall"
      color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
    >
      {`${formatNumber(characterCount)}/${formatNumber(characterLimit)}`}
    </Text>
  );
  return (
    <Field label={label} error={error} hint={hint} counter={counter} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            isFigure && fieldStyles.figure,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            color="textSecondary"
            onPress={() => {
              setIsRevealed(!isRevealed);
            }}
          />
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '55%',
    paddingRight: spacing.md,
  },
});
