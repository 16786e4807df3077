import { TrueSheet, type TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing, useTheme } from '@/theme';

import { ActionBar } from './ActionBar';
import { useConfirm } from './confirm';
import { SheetHeader } from './SheetHeader';
import type { BaseSheetProps } from './sheetTypes';
import { DISCARD_CONFIRMATION } from './useDiscardGuard';
import { useSheetPresentation } from './useSheetPresentation';

const DETENTS: Record<'auto' | 'large', TrueSheetProps['detents']> = {
  auto: ['auto'],
  large: [0.9],
};

/** At the light opacity, a dimmed dark card has the color of the sheet above it. */
const DIM_OPACITY = { light: 0.4, dark: 0.7 };

export interface SheetFrameProps extends BaseSheetProps {
  scrollableRef: TrueSheetProps['scrollableRef'];
  children: ReactNode;
}

interface PresentedSheetProps extends SheetFrameProps {
  isClosing: boolean;
  onDismissed: () => void;
}

/** One presentation of a native sheet, from its entry to its exit. */
export function PresentedSheet({
  isClosing,
  onDismissed,
  onClose,
  title,
  subtitle,
  header,
  footer,
  isDirty = false,
  size = 'auto',
  scrollableRef,
  children,
}: PresentedSheetProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const confirm = useConfirm();
  const { sheetRef, markDismissed } = useSheetPresentation(isClosing, onDismissed);
  // While opening, the backdrop ignores touches, so that a double tap cannot close the sheet again.
  const [isOpening, setIsOpening] = useState(true);

  function requestClose(): void {
    if (!isDirty) {
      onClose();
      return;
    }
    void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) onClose();
    });
  }

  // While closing, the content ignores touches, so that a double tap cannot submit twice.
  const closingStyle = isClosing && styles.closing;
  return (
    <TrueSheet
      ref={sheetRef}
      detents={DETENTS[size]}
      maxContentHeight={windowHeight - insets.top - spacing.xl}
      cornerRadius={radius.sheet}
      backgroundColor={colors.background}
      backgroundStyle={styles.background}
      dimOpacity={isDark ? DIM_OPACITY.dark : DIM_OPACITY.light}
      grabberOptions={{ width: 36, height: 5, topMargin: spacing.sm }}
      accessibilityOptions={{ paneTitle: title }}
      dismissible={!isDirty && !isOpening}
      onDismissAttempt={isOpening ? undefined : requestClose}
      onDidPresent={() => setIsOpening(false)}
      onDidDismiss={() => {
        markDismissed();
        if (!isClosing) onClose();
      }}
      scrollableRef={scrollableRef}
      style={[size === 'large' ? styles.fill : styles.fit, closingStyle]}
      header={
        <SheetHeader title={title} subtitle={subtitle} onClose={requestClose}>
          {header}
        </SheetHeader>
      }
      footer={
        footer ? (
          <View testID="sheet-footer" style={closingStyle}>
            <ActionBar bottomInset={0}>{footer}</ActionBar>
          </View>
        ) : undefined
      }
      footerStyle={styles.footer}
      footerOptions={{ position: 'absolute' }}
    >
      {children}
    </TrueSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { backgroundColor: colors.background },
  fill: { flex: 1 },
  fit: { flexShrink: 1 },
  footer: { backgroundColor: colors.surface },
  closing: { pointerEvents: 'none' },
}));
