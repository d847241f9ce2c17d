import type { ErrorCode } from '@oddjobs/core/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from './button';
import { Divider } from './layout';
import { Skeleton } from './skeleton';
import { ErrorState } from './states';
import { space } from './theme';
import { useRefreshControl } from './use-refresh-control';

interface Pages<Item> {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined;
  error?: ErrorCode;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => unknown;
  refresh: () => unknown;
}

interface PagedListProps<Item> {
  list: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Defaults to the item's `id`. */
  keyOf?: (item: Item) => string;
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** Goes in a FixedScreen. */
export function PagedList<Item>({ list, renderItem, keyOf, empty, header }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { items, error, hasMore, loadingMore, loadMore, refresh } = list;
  const refreshControl = useRefreshControl(refresh);
  const beforeFirstPage = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
  const more = <Button variant="quiet" label={t('ui.showMore')} loading={loadingMore} onPress={loadMore} />;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={keyOf}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? empty : beforeFirstPage}
      ListFooterComponent={items && hasMore ? more : undefined}
      onEndReached={() => {
        if (hasMore && !loadingMore) loadMore();
      }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  header: { paddingVertical: space.md },
});
