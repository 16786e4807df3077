import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SummitArtwork } from '@/components/shared/SummitArtwork';
import { radius, spacing, type ArtworkPaletteName } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Buttons, stacked at full width. */
  actions?: ReactNode;
  /** Replaces the artwork, for a minor state such as a search with no match. */
  icon?: IconName;
  iconTone?: Tone;
  palette?: ArtworkPaletteName;
  /** Sizes to its content and does not scroll, for use inside a list, sheet or card. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  actions,
  icon,
  iconTone = 'neutral',
  palette = 'day',
  isInline = false,
  style,
}: EmptyStateProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const artworkSize = isInline || windowHeight < 700 ? 132 : 200;
  const content = (
    <View style={[styles.content, style]}>
      <View style={styles.picture}>
        {icon ? (
          <IconTile icon={icon} tone={iconTone} size={60} />
        ) : (
          <SummitArtwork id={title} palette={palette} size={artworkSize} radius={radius.pill} />
        )}
      </View>
      <Text variant={isInline || icon ? 'section' : 'subheading'} role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
  if (isInline) return content;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scroll}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.xl,
  },
  content: { alignSelf: 'center', width: '100%', maxWidth: 400, gap: spacing.sm, padding: 22 },
  picture: { alignItems: 'center', marginBottom: spacing.md },
  actions: { gap: spacing.gap, marginTop: spacing.lg },
});
