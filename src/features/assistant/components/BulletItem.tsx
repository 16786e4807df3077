import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

export function BulletItem({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.item}>
      <Text aria-hidden>•</Text>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
