import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStaleDataAge } from '@/components/query';
import { Icon, Text } from '@/components/ui';
import { useSocketStatus } from '@/realtime';
import { createStyles, radius, spacing } from '@/theme';

/** Hidden while the screen's own notice says that the phone is offline. */
export function ConnectionNotice(): ReactElement | null {
  const styles = useStyles();
  const hasScreenNotice = useStaleDataAge() !== undefined;
  if (useSocketStatus() !== 'down' || hasScreenNotice) return null;
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
      <Text variant="secondaryMedium" color="textSecondary">
        Waiting for network
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.margin,
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
