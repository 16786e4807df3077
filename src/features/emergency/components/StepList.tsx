import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';

/** A card of steps, numbered if there are several. */
export function StepList({ steps }: { steps: readonly string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          {steps.length > 1 ? (
            <View style={styles.number}>
              <Text variant="figure" color="danger">
                {index + 1}
              </Text>
            </View>
          ) : null}
          <Text selectable style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.dangerTint,
  },
  text: { flex: 1, fontSize: 17, lineHeight: 24 },
}));
