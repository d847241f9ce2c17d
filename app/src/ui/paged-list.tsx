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
  empty: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

export function ShowMore({ list: { hasMore, loadingMore, loadMore } }: { list: Pages<unknown> }) {
  const { t } = useTranslation();
  return (
    hasMore && <Button variant="quiet" label={t('ui.showMore')} loading={loadingMore} onPress={loadMore} />
  );
}

/** Goes in a FixedScreen. */
export function PagedList<Item>({ list, renderItem, empty, header }: PagedListProps<Item>) {
  const { items, error, loadMore, refresh } = list;
  const refreshControl = useRefreshControl(refresh);
  const beforeFirstPage = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? empty : beforeFirstPage}
      ListFooterComponent={<ShowMore list={list} />}
      onEndReached={loadMore}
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
