import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMediaSource } from '@/api/media';
import { Text } from '@/components/ui/Text';
import { hashText } from '@/lib/hash';
import { getInitials } from '@/lib/text';
import { avatarColors, radius } from '@/theme';

export interface AvatarUser {
  id: string;
  displayName: string;
  photoUrl?: string | null;
}

interface UserAvatarProps {
  user: AvatarUser;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative portrait. The initials show until the photo loads, and stay if it fails. */
export function UserAvatar({ user, size = 36, style }: UserAvatarProps): ReactElement {
  const source = useMediaSource(user.photoUrl);
  const backgroundColor = avatarColors[hashText(user.id) % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <Text
        variant="bodyStrong"
        color="onImage"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user.displayName)}
      </Text>
      {source && (
        <Image
          source={source}
          recyclingKey={user.id}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
});
