import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useUnreadMessageCount } from '@/features/chat/useUnreadMessageCount';
import { createStyles, sizes, spacing } from '@/theme';

import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Outings: { active: 'calendar', inactive: 'calendar-outline' },
  Gear: { active: 'bag-personal', inactive: 'bag-personal-outline' },
  Feed: { active: 'images', inactive: 'images-outline' },
  Messages: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const unreadCount = useUnreadMessageCount();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'textSecondary';
        const badgeCount = name === 'Messages' ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badgeCount > 0 ? `${name}, ${String(badgeCount)} unread` : name}
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isActive) navigation.navigate(name);
            }}
          >
            <View>
              <Icon
                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                size={24}
                color={color}
              />
              <View style={styles.badge}>
                <CountBadge count={badgeCount} tone="danger" />
              </View>
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54, gap: 1 },
  // At the largest multiplier, "Messages" still fits a fifth of 360 points.
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -4, left: 15 },
}));
