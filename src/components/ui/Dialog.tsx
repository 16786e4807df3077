import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** Moves the screen reader's focus to the event's view. Its tag, `target`, is documented but not typed. */
function focusLaidOutView({ nativeEvent }: LayoutChangeEvent): void {
  if ('target' in nativeEvent && typeof nativeEvent.target === 'number') {
    AccessibilityInfo.setAccessibilityFocus(nativeEvent.target);
  }
}

/** A centered dialog above every screen and sheet, shown while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return (): void => {
      subscription.remove();
    };
  }, [onClose]);

  return (
    <TrueSheetOverlay>
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View accessible role="heading" onLayout={focusLaidOutView}>
              <Text variant="section" align="center">
                {title}
              </Text>
            </View>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View style={styles.actions}>{children}</View>
        </View>
      </View>
    </TrueSheetOverlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.xl },
  actions: { gap: spacing.sm, padding: 20 },
}));
