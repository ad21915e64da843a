import { FlashList } from '@shopify/flash-list';
import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { QueryState } from './query-state';
import { Empty, Failed, Loading } from './states';
import { useRefresh } from './use-refresh';

const DRAW_AHEAD = 250;

const byId = (item, index) => String(item.id ?? index);

export function PagedList({
  query,
  items,
  renderItem,
  header,
  footer,
  empty,
  keyExtractor = byId,
  gap = 8,
  ...props
}) {
  const refresh = useRefresh(query.refetch);
  const [drawDistance, setDrawDistance] = useState(0);
  const loaded = query.items ?? query.data?.items ?? [];

  return (
    <FlashList
      data={items ?? loaded}
      keyExtractor={keyExtractor}
      renderItem={(info) => <View style={{ paddingBottom: gap }}>{renderItem(info)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query}>{() => (empty ? <Empty {...empty} /> : null)}</QueryState>
      }
      ListFooterComponent={
        <View className="gap-3 pt-1">
          {query.isFetchingNextPage && <Loading />}
          {query.isFetchNextPageError && <Failed error={query.error} onRetry={query.loadMore} />}
          {footer}
        </View>
      }
      // The rows in view are shown before those beyond it are made.
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_AHEAD))}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // New items arrive at the top, where they must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: 16, paddingBottom: 32 }}
      tabIndex={0}
      {...refresh}
      {...props}
    />
  );
}
