import { FlashList } from '@shopify/flash-list';
import { startTransition, use, useState } from 'react';
import { Platform, View } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { DetailPane, ListPane } from './panes';
import { QueryState } from './query-state';
import { Empty, Failed, Loading } from './states';
import { HeaderRow, TableRow } from './table';
import { useRefresh } from './use-refresh';

const DRAW_AHEAD = 250;
const STEPS = { ArrowUp: -1, ArrowDown: 1 };

const byId = (item, index) => String(item.id ?? index);

// Rows are recycled, so their order in the page is not their order in the list.
function focusNextRow(event) {
  const row =
    event.key in STEPS && !event.target.matches('input, textarea') && event.target.closest('[data-row]');
  if (!row) return;
  event.preventDefault();
  const next = event.currentTarget.querySelector(
    `[data-row="${Number(row.dataset.row) + STEPS[event.key]}"]`,
  );
  next?.querySelector('a, [tabindex="0"]')?.focus();
}

function Rows({ query, renderItem, keyExtractor = byId, gap = 8, ...props }) {
  const refresh = useRefresh(query.refetch);
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      keyExtractor={keyExtractor}
      renderItem={(info) => (
        <View dataSet={{ row: info.index }} style={{ paddingBottom: gap }}>
          {renderItem(info)}
        </View>
      )}
      // The rows in view are shown before those beyond it are made.
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(DRAW_AHEAD))}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      // New items arrive at the top, where they must be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...(Platform.OS === 'web' && { onKeyDown: focusNextRow })}
      {...refresh}
      {...props}
    />
  );
}

/** With `columns`, a wide window shows a table in place of `renderItem`'s cards. */
export function PagedList({ query, items, header, footer, empty, label, columns, targetOf, ...props }) {
  const hasDetailOpen = Boolean(use(ListPane)?.openId);
  const isDetail = Boolean(use(DetailPane));
  const isTable = useIsWide() && columns && !isDetail;
  const data = items ?? query.items ?? query.data?.items ?? [];
  const top = header ? <View className="gap-3 pb-3">{header}</View> : null;
  const nothing = <QueryState query={query}>{() => (empty ? <Empty {...empty} /> : null)}</QueryState>;
  const bottom = (
    <View className="gap-3 pt-1">
      {query.isFetchingNextPage && !isTable && <Loading />}
      {query.isFetchNextPageError && <Failed error={query.error} onRetry={query.loadMore} />}
      {footer}
    </View>
  );

  if (!isTable)
    return (
      <Rows
        query={query}
        data={data}
        ListHeaderComponent={top}
        ListEmptyComponent={nothing}
        ListFooterComponent={bottom}
        contentContainerStyle={{ padding: 16, paddingBottom: 32 }}
        {...props}
      />
    );

  const shown = columns.filter(({ minor }) => !(minor && hasDetailOpen));
  return (
    <View className="flex-1 px-4 pb-3 pt-4">
      {top}
      {data.length ? (
        <View role="table" aria-label={label} className="flex-1 overflow-hidden rounded-2xl bg-card">
          <HeaderRow columns={shown} />
          <Rows
            {...props}
            role="rowgroup"
            query={query}
            data={data}
            gap={0}
            renderItem={({ item }) => <TableRow columns={shown} row={item} {...targetOf?.(item)} />}
          />
        </View>
      ) : (
        nothing
      )}
      {bottom}
    </View>
  );
}
