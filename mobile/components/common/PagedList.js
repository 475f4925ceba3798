import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { colors, space } from '../../styles/theme.js';
import { Column } from './Layout.js';
import { Notice } from './Notice.js';
import { QueryFallback } from './QueryFallback.js';
import { Text } from './Text.js';

// A new first row should appear, not be scrolled past to keep the old first row in view.
const SCROLL_ANCHORING = { disabled: true };

export function NextPageStatus({ list: { query } }) {
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="danger"
      icon="refresh"
      title="The rest didn't load"
      text="Tap to retry."
      onPress={() => query.fetchNextPage()}
    />
  );
}

/** Shows a list of usePagedList. A heading is drawn wherever `getSectionTitle(item)` changes. */
export function PagedList({
  list,
  renderItem,
  getSectionTitle,
  getKey = (item) => item.id,
  header,
  emptyState,
}) {
  const { items, query, loadMore } = list;
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderRow({ item, index }) {
    const title = getSectionTitle?.(item);
    const startsSection =
      title && (!items[index - 1] || title !== getSectionTitle(items[index - 1]));
    return (
      <Column gap="sm" style={styles.row}>
        {startsSection && (
          <Text variant="eyebrow" role="heading">
            {title}
          </Text>
        )}
        {renderItem(item)}
      </Column>
    );
  }

  const listHeader = (header || query.isRefetchError) && (
    <Column gap="md" style={styles.row}>
      {header}
      {query.isRefetchError && (
        <Notice
          tone="warning"
          icon="refresh"
          title="This list may be out of date"
          text="Tap to retry."
          onPress={refreshList}
        />
      )}
    </Column>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={listHeader || null}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageStatus list={list} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { paddingBottom: space.md },
});
