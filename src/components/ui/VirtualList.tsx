import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** FlashList 2 throws this when a cell reports its layout after the data has become shorter. */
const STALE_CELL_MESSAGE = 'index out of bounds';

function ListCell({
  onLayout,
  index: _index,
  ...props
}: ViewProps & { index: number }): ReactElement {
  function reportLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!(error instanceof Error && error.message.includes(STALE_CELL_MESSAGE))) throw error;
    }
  }
  return <View {...props} onLayout={reportLayout} />;
}

/** The app's virtualized list: FlashList, safe against data that shrinks, as in a search. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return <FlashList CellRendererComponent={ListCell} {...props} />;
}
