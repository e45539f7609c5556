import { FlatList, useWindowDimensions, View } from 'react-native';

/** Screen-wide pages that swipe sideways. `renderPage(url, index)` fills a page of `height`. */
export function PhotoPager({ urls, height, initialIndex = 0, onIndexChange, renderPage }) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={urls}
      initialScrollIndex={initialIndex}
      getItemLayout={(_urls, index) => ({ length: width, offset: width * index, index })}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
      renderItem={({ item: url, index }) => <View style={{ width, height }}>{renderPage(url, index)}</View>}
    />
  );
}
