import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { dismissToast, useToastStore } from './toast';
import { Touchable } from './Touchable';

const DEFAULT_DURATION_MS = 3500;
const ACTION_DURATION_MS = 5000;
/** Clears the tab bar and an action bar, which is the taller of the two. */
const BOTTOM_OFFSET = sizes.button + 3 * spacing.md;

/** Renders the toast that `showToast` requests, above every screen and sheet. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const defaultDurationMs = toast.onAction ? ACTION_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(dismissToast, toast.durationMs ?? defaultDurationMs);
    return (): void => {
      clearTimeout(timer);
    };
  }, [toast]);

  if (!toast) return null;
  return (
    <TrueSheetOverlay>
      <View
        role="status"
        style={[styles.toast, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
      >
        <Text color="onSummary" style={styles.message}>
          {toast.message}
        </Text>
        {toast.actionLabel ? (
          <Touchable
            label={toast.actionLabel}
            onPress={() => {
              dismissToast();
              toast.onAction?.();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="summaryAccent">
              {toast.actionLabel}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </TrueSheetOverlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.margin,
    right: spacing.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.summary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
