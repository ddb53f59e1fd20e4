import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { colors, spacing } from '../../theme/index.js';
import Button from './Button.js';
import Divider from './Divider.js';
import EmptyState from './EmptyState.js';
import QueryState from './QueryState.js';

// Scroll anchoring would hide new first items. In any list but FlashList, this value turns it on.
const FLASH_LIST_PROPS = { maintainVisibleContentPosition: { disabled: true } };

function CardGap() {
  return <View style={styles.cardGap} />;
}

function NextPageStatus({ query }) {
  const { t } = useLocale();
  if (query.isFetchingNextPage)
    return <ActivityIndicator color={colors.primaryText} style={styles.footer} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      variant="text"
      icon="refresh"
      label={t('states.loadMoreFailed')}
      onPress={query.fetchNextPage}
    />
  );
}

/**
 * The list for a `usePagedQuery`, with every state. `emptyState` holds EmptyState's props, `header`
 * scrolls with the items, and `layout` is `cards` (gaps) or `rows` (dividers). A sheet passes
 * BottomSheetFlatList as `ListComponent`.
 */
export default function PagedList({
  query,
  onRefresh = query.refetch,
  skeleton,
  errorTitle,
  emptyState,
  header,
  layout = 'cards',
  extraBottomPadding = 0,
  ListComponent = FlashList,
  ...listProps
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const contentStyle = {
    paddingHorizontal: spacing.lg,
    paddingTop: layout === 'cards' ? spacing.lg : 0,
    paddingBottom: spacing.lg + useBottomInset() + extraBottomPadding,
  };

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryState query={query} skeleton={skeleton} errorTitle={errorTitle}>
      {(items) =>
        items.length === 0 ? (
          <ScrollView
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.emptyContent, contentStyle]}
          >
            {header}
            <EmptyState {...emptyState} />
          </ScrollView>
        ) : (
          <ListComponent
            data={items}
            keyExtractor={(item) => String(item.id)}
            ItemSeparatorComponent={layout === 'cards' ? CardGap : Divider}
            ListHeaderComponent={header}
            ListFooterComponent={<NextPageStatus query={query} />}
            onEndReached={handleEndReached}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
            {...(ListComponent === FlashList && FLASH_LIST_PROPS)}
            {...listProps}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  cardGap: { height: spacing.md },
  footer: { margin: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
