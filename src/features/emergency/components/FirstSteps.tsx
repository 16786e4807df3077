import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { FIRST_STEPS } from '@/lib/firstAid';
import { createStyles, radius, spacing } from '@/theme';

export function FirstSteps(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text role="heading" variant="bodyStrong">
        First
      </Text>
      <Text>{FIRST_STEPS.join(' ')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
