import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';

import { useCurrentUser } from '../useCurrentUser';

interface VerifyEmailNoticeProps {
  /** What the user is missing until they verify. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens verification. Renders nothing once the user's address is verified. */
export function VerifyEmailNotice({
  message = 'Until then, we can’t email you about your outings.',
  style,
}: VerifyEmailNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  if (!useCurrentUser().needsEmailVerification) return null;
  return (
    <Notice
      icon="mail-unread-outline"
      title="Verify your email"
      message={message}
      style={style}
      onPress={() => navigation.navigate('VerifyEmail')}
    />
  );
}
