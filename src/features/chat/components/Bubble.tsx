import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, type ColorName } from '@/theme';

type BubbleVariant = 'received' | 'own' | 'pending' | 'failed' | 'removed';

const TEXT_COLORS: Record<BubbleVariant, ColorName> = {
  received: 'text',
  own: 'onAccent',
  pending: 'onAccent',
  failed: 'text',
  removed: 'textSecondary',
};

export function Bubble({ body, variant }: { body: string; variant: BubbleVariant }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles[variant]]}>
      <Text color={TEXT_COLORS[variant]} selectable>
        {body}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '100%', paddingHorizontal: 13, paddingVertical: 9, borderRadius: 19 },
  received: { backgroundColor: colors.surface },
  own: { backgroundColor: colors.accent },
  pending: { backgroundColor: colors.accent, opacity: 0.92 },
  failed: { backgroundColor: colors.dangerTint },
  removed: { backgroundColor: colors.fill },
}));
