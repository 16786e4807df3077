import { Linking } from 'react-native';

import { showToast } from '@/components/ui';

export async function dialNumber(number: string): Promise<void> {
  try {
    await Linking.openURL(`tel:${number}`);
  } catch {
    showToast({ message: `This device can’t make calls. Dial ${number} on a phone.` });
  }
}
