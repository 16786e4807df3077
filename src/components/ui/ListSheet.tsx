import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { SheetFrame } from './SheetFrame';
import type { BaseSheetProps } from './sheetTypes';
import { VirtualList } from './VirtualList';

type ListSheetProps<Item> = Omit<BaseSheetProps, 'size'> & FlashListProps<Item>;

/** A tall bottom sheet whose body is a FlashList. It takes the props of both. */
export function ListSheet<Item>({
  isOpen,
  onClose,
  onDidClose,
  title,
  subtitle,
  header,
  footer,
  isDirty,
  ...listProps
}: ListSheetProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const sheetProps = { isOpen, onClose, onDidClose, title, subtitle, header, footer, isDirty };
  return (
    <SheetFrame {...sheetProps} size="large" scrollableRef={listRef}>
      <VirtualList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
