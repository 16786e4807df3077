import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  tone?: 'accent' | 'danger';
}

/** An unread count. Renders nothing at 0, and "99+" above 99. */
export function CountBadge({ count, tone = 'accent' }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text
        variant="caption"
        color={tone === 'accent' ? 'onAccent' : 'onDanger'}
        maxFontSizeMultiplier={1.3}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
