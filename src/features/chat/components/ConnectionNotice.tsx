import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useSocketStatus } from '@/realtime';
import { createStyles, radius, spacing } from '@/theme';

export function ConnectionNotice(): ReactElement | null {
  const styles = useStyles();
  if (useSocketStatus() !== 'down') return null;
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
