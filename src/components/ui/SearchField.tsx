import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, radius, sizes, spacing, useTheme } from '@/theme';

import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** The accessible name. Defaults to `placeholder`. */
  label?: string;
  /** A raised pill, for use over the map. */
  isFloating?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  isFloating = false,
  trailing,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={[styles.box, isFloating && styles.floating, style]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label ?? inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[fieldStyles.input, styles.input]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => {
            inputProps.onChangeText('');
          }}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 13,
    backgroundColor: colors.fill,
    borderRadius: radius.field,
  },
  floating: {
    minHeight: sizes.field,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  input: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, fontSize: 15 },
}));
