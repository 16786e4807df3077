import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { StackHeader, type StackHeaderProps } from './StackHeader';

interface HeroHeaderProps extends Pick<StackHeaderProps, 'actions' | 'onBack'> {
  /** Fills the header; usually a `SummitArtwork`. */
  artwork: ReactNode;
  /** The height under the status bar. */
  height?: number;
  hasBackButton?: boolean;
  /** Content at the bottom edge. Give the artwork a scrim under text. */
  children?: ReactNode;
}

/** Artwork that extends under the status bar, for a `Screen` with `isFullBleed`. */
export function HeroHeader({
  artwork,
  height = 200,
  hasBackButton = true,
  children,
  ...headerProps
}: HeroHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ minHeight: height + insets.top, paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View style={StyleSheet.absoluteFill}>{artwork}</View>
      {hasBackButton && <StackHeader {...headerProps} />}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: 'auto', padding: spacing.margin + spacing.xs },
});
