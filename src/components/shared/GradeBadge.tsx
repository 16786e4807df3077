import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { NOT_GRADED_LABEL } from '@/lib/difficulties';
import { fonts, gradeColors, radius, spacing } from '@/theme';

interface GradeBadgeProps {
  difficulty: Schemas['Difficulty'] | null;
}

export function GradeBadge({ difficulty }: GradeBadgeProps): ReactElement {
  if (difficulty === null) return <Badge label={NOT_GRADED_LABEL} style={styles.container} />;
  return (
    <View accessible role="img" aria-label={`Grade ${difficulty}`} style={styles.container}>
      <View style={[styles.badge, { backgroundColor: gradeColors[difficulty] }]}>
        <Text variant="caption" color="onImage" align="center" style={styles.text}>
          {difficulty}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 0 },
  badge: {
    minWidth: 28,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
  text: { fontFamily: fonts.bold },
});
