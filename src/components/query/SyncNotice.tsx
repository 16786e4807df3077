import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { formatCount } from '@/lib/text';
import { useIsOnline, useWriteCounts } from '@/sync';
import { spacing } from '@/theme';

/** Goes under a screen's header. Says when changes were refused, or when the phone is offline. */
export function SyncNotice(): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useWriteCounts();
  const openUnsentChanges = (): void => {
    navigation.navigate('UnsentChanges');
  };

  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'change')} not saved`;
    return <Notice tone="danger" title={title} onPress={openUnsentChanges} style={styles.notice} />;
  }
  if (isOnline) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={
        pendingCount > 0
          ? `Offline · ${formatCount(pendingCount, 'change')} saved on this phone`
          : 'Offline · showing what’s on this phone'
      }
      onPress={pendingCount > 0 ? openUnsentChanges : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.margin, marginBottom: spacing.gap },
});
