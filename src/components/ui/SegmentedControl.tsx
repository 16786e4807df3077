import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { createStyles, radius, sizes, spacing } from '@/theme';

import type { SelectOption } from './selectOption';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. For a visible label, wrap the control in a `Field`. */
  label: string;
  options: readonly SelectOption<Value>[];
  /** Parts of the options' labels that are shown in a compact layout. */
  compactLabels?: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value in a form. */
  role?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  compactLabels,
  value,
  onChange,
  role = 'tab',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.control, style]}
    >
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const text = (isCompact ? compactLabels?.[option.value] : undefined) ?? option.label;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            feedback="opacity"
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.target,
              options.length === 2 && styles.half,
              text.includes(' ') && styles.wrapping,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'secondaryStrong' : 'secondaryMedium'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                numberOfLines={2}
              >
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radius.field,
    backgroundColor: colors.fill,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: 5,
  },
  half: { flexBasis: 0 },
  // Only a label of several words may shrink, so that large text never breaks inside a word.
  wrapping: { flexShrink: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.field - 2,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
