import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes } from '@/theme';

import { StackHeader } from './StackHeader';

/** The height of a `StackHeader`. */
const BAR_HEIGHT = 64;

interface HeroScrollViewProps extends Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'children'
> {
  artwork: ReactNode;
  /** The artwork's height under the status bar. */
  height: number;
  /** Appears in the bar once the artwork has scrolled away. */
  title: string;
  actions?: ReactNode;
}

/** Scrolls artwork and content under a fixed bar, for a `Screen` with `isFullBleed`. */
export function HeroScrollView({
  artwork,
  height,
  title,
  actions,
  children,
  ...scrollProps
}: HeroScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <View style={[styles.bar, isCollapsed && styles.collapsedBar, { paddingTop: insets.top }]}>
        <StackHeader title={isCollapsed ? title : undefined} actions={actions} />
      </View>
      <ScrollView
        {...scrollProps}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          setIsCollapsed(nativeEvent.contentOffset.y > height - BAR_HEIGHT);
        }}
      >
        <View style={{ height: height + insets.top }}>{artwork}</View>
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  collapsedBar: {
    backgroundColor: colors.background,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
}));
