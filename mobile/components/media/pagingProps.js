/** Returns the FlatList props for pages of `pageLength` points, of which about three are mounted. */
export function buildPagingProps(pageLength, onIndexChange) {
  return {
    pagingEnabled: true,
    showsHorizontalScrollIndicator: false,
    showsVerticalScrollIndicator: false,
    initialNumToRender: 2,
    windowSize: 3,
    scrollEventThrottle: 16,
    getItemLayout: (_items, index) => ({ index, length: pageLength, offset: index * pageLength }),
    onScroll({ nativeEvent: { contentOffset } }) {
      onIndexChange(Math.round(Math.max(contentOffset.x, contentOffset.y) / pageLength));
    },
  };
}
