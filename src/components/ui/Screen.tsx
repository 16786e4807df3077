import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme';

import { ActionBar } from './ActionBar';

/** What every screen with margins shows under its header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

export interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** The content of the action bar. */
  footer?: ReactNode;
  /** Lets the content, such as a `HeroScrollView` or a map, extend under the status bar. */
  isFullBleed?: boolean;
  testID?: string;
}

/** The root of a screen: background, safe areas and action bar. It adds no margin or scrolling. */
export function Screen({
  children,
  header,
  footer,
  isFullBleed = false,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const notice = useContext(ScreenNoticeContext);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        { paddingTop: isFullBleed ? 0 : insets.top, paddingBottom: footer ? 0 : bottomInset },
      ]}
    >
      {header}
      {!isFullBleed && notice}
      <View style={styles.body}>{children}</View>
      {footer ? <ActionBar bottomInset={bottomInset}>{footer}</ActionBar> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
}));
