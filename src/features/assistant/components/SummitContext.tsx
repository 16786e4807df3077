import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge, SummitArtwork } from '@/components/shared';
import { IconButton, Text } from '@/components/ui';
import type { Summit } from '@/features/summits';
import { radius, spacing } from '@/theme';

/** Names the summit that questions refer to. */
export function SummitContext({
  summit,
  onRemove,
}: {
  summit: Summit;
  onRemove: () => void;
}): ReactElement {
  return (
    <View style={styles.row}>
      <SummitArtwork
        id={summit.id}
        difficulty={summit.difficulty}
        altitudeM={summit.altitudeM}
        size={36}
        radius={radius.badge}
      />
      <View style={styles.name}>
        <Text variant="bodyMedium" numberOfLines={1} style={styles.shrinking}>
          About {summit.name}
        </Text>
        <GradeBadge difficulty={summit.difficulty} />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={`Stop asking about ${summit.name}`}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
});
