import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'warning',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the whole notice a button with a chevron. */
  onPress?: () => void;
  /** A text button at the trailing edge. Ignored when `onPress` is set. */
  actionLabel?: string;
  onAction?: () => unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  onPress,
  actionLabel,
  onAction,
  style,
  testID,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const noticeStyle = [styles.notice, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant={message ? 'bodyStrong' : 'secondaryStrong'} color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (onPress) {
    const label = [title, message].filter(Boolean).join('. ');
    return (
      <Touchable label={label} onPress={onPress} style={noticeStyle} testID={testID}>
        {content}
        <Icon name="chevron-forward" size={17} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={noticeStyle}
      testID={testID}
    >
      {content}
      {actionLabel && onAction ? (
        <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
          <Text variant="secondaryStrong" color={foreground} align="right">
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
