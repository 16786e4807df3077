import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { attachUnits } from '@/lib/text';
import { sizes, spacing, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import type { RowPosition } from './rowPosition';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Quiet text after the title, such as "×4". */
  titleSuffix?: string;
  titleColor?: ColorName;
  /** A string, or elements such as badges, which wrap in a row. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Content that is not pressable. A string is set as a figure. */
  trailing?: ReactNode;
  /** Controls at the trailing edge. They sit beside the row's touch target, not inside it. */
  action?: ReactNode;
  hasChevron?: boolean;
  position?: RowPosition;
  onPress?: () => void;
  onLongPress?: () => void;
  /** The accessible name. Defaults to the row's string props; set it when others carry meaning. */
  label?: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  /** The state of a `checkbox`, `radio` or `switch` row. */
  isChecked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  titleSuffix,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron = false,
  position,
  onPress,
  onLongPress,
  label,
  role,
  isChecked,
  disabled,
  style,
  testID,
}: ListRowProps): ReactElement {
  const defaultLabel = [title, titleSuffix, subtitle, trailing]
    .filter((part): part is string => typeof part === 'string' && part !== '')
    .join(', ');
  const contentStyle = [styles.content, Boolean(action) && styles.contentBeforeAction];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={3}>
          {attachUnits(title)}
          {titleSuffix ? <Text variant="secondary"> {titleSuffix}</Text> : null}
        </Text>
        {subtitle ? (
          <View style={styles.subtitle}>
            {typeof subtitle === 'string' ? (
              <Text variant="secondary" style={styles.subtitleText}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
        ) : null}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="figure" align="right" style={styles.figure}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </>
  );
  return (
    <RowFrame position={position} style={[styles.row, style]} testID={testID}>
      {onPress ? (
        <Touchable
          label={label ?? defaultLabel}
          role={role}
          aria-checked={isChecked}
          feedback="opacity"
          disabled={disabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={[contentStyle, disabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 3,
  },
  subtitleText: { flexShrink: 1 },
  figure: { maxWidth: '50%' },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  disabled: { opacity: 0.5 },
});
