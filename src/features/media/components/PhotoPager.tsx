import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

interface PhotoPagerProps {
  urls: readonly string[];
  /** The visible page. Changing it scrolls there. */
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
  isScrollEnabled?: boolean;
  renderPage: (url: string, index: number) => ReactElement;
}

/** Pages through photos. Only the visible page and its neighbors are rendered, to save data. */
export function PhotoPager({
  urls,
  index,
  onIndexChange,
  width,
  height,
  isScrollEnabled = true,
  renderPage,
}: PhotoPagerProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    // An index that came from a swipe needs no scroll, which would interrupt the gesture.
    if (Math.abs(offset.current - index * width) <= width / 2) return;
    scrollView.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && urls.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={() =>
        scrollView.current?.scrollTo({ x: index * width, animated: false })
      }
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.x;
        const page = Math.round(offset.current / width);
        if (page !== index && page >= 0 && page < urls.length) onIndexChange(page);
      }}
      style={{ width, height }}
    >
      {urls.map((url, page) => (
        <View key={url} style={{ width, height }}>
          {Math.abs(page - index) <= 1 && renderPage(url, page)}
        </View>
      ))}
    </ScrollView>
  );
}
