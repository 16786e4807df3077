import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { Touchable } from '@/components/ui';
import { sizes } from '@/theme';

import { useCurrentUser } from '../useCurrentUser';

/** The avatar in each tab's header, which opens the user's profile. */
export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Touchable
      label="Your profile"
      style={styles.target}
      onPress={() => {
        navigation.navigate('Profile');
      }}
    >
      <UserAvatar user={user} size={40} />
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
});
