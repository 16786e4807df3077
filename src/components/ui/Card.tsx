import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** `summary` is the dark weight card; use the `onSummary` colors inside it. */
  variant?: 'surface' | 'summary';
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: string });

export function Card({
  children,
  variant = 'surface',
  isPadded = true,
  style,
  testID,
  onPress,
  label,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={cardStyle} testID={testID}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  summary: { backgroundColor: colors.summary },
  padded: { padding: spacing.lg },
}));
