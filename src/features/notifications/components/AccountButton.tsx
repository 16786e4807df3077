import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { CountBadge, Touchable } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { sizes } from '@/theme';

import { useUnreadActivityCount } from '../useActivity';

/** The avatar in each tab's header, which opens the user's profile. */
export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadCount = useUnreadActivityCount();
  return (
    <Touchable
      label={
        unreadCount > 0 ? `Your profile, ${String(unreadCount)} new in Activity` : 'Your profile'
      }
      style={styles.target}
      onPress={() => {
        navigation.navigate('Profile');
      }}
    >
      <UserAvatar user={user} size={40} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} tone="danger" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -4, right: -7 },
});
