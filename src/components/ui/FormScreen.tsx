import { useState, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { ActionBar } from './ActionBar';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends ScreenProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen with margins that keeps the focused field and `footer` above the keyboard. */
export function FormScreen({
  children,
  footer,
  contentStyle,
  ...screenProps
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        style={styles.scroll}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[!screenProps.isFullBleed && styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: Math.max(insets.bottom - spacing.md, 0) }}
          // The bar extends into the bottom safe area, which Screen has padded.
          style={{ marginBottom: -insets.bottom }}
          onLayout={(event) => {
            setFooterHeight(event.nativeEvent.layout.height);
          }}
        >
          <ActionBar bottomInset={insets.bottom}>{footer}</ActionBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
