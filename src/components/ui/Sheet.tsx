import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { SheetFrame } from './SheetFrame';
import type { BaseSheetProps } from './sheetTypes';

interface SheetProps extends BaseSheetProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A bottom sheet with a scrolling, padded body. `children` are mounted only while it shows. */
export function Sheet({ children, contentStyle, ...props }: SheetProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <SheetFrame {...props} scrollableRef={scrollRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
