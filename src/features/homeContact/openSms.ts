import { Linking, Platform } from 'react-native';

import { showToast } from '@/components/ui';

/** Opens the messages app with `text`. With an empty `phoneNumber`, the user picks the recipient. */
export async function openSms(phoneNumber: string, text: string): Promise<void> {
  // "+41 (0)79" is dialled without the bracketed trunk prefix.
  const recipient = phoneNumber.replaceAll(/\(0\)|[^\d+]/g, '');
  const separator = Platform.OS === 'ios' ? '&' : '?';
  try {
    await Linking.openURL(`sms:${recipient}${separator}body=${encodeURIComponent(text)}`);
  } catch {
    showToast({ message: 'This device can’t send an SMS.' });
  }
}
