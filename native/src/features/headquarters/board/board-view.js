import { MINUTE } from '@election-platform/contract/limits';
import { BOARD_GROUPS } from '@election-platform/contract/polling';
import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, SearchField, Segmented } from '@/components';
import { usePagedCall } from '@/lib/query';
import { ScopeChips } from '../scope-chips';
import { StateTiles } from '../states';
import { BoardGroups } from './groups';
import { BoardMap } from './map';
import { StationList } from './station-list';

export function BoardView({ scope, deployment, manages }) {
  const { t } = useTranslation('polling');
  const { state, sampled, layout: asked } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const spansPlaces = deployment.constituencies.length !== 1 && !scope.constituencyId;
  // Areas go from the large to the small: first constituencies, then the members' own.
  const layouts = ['list', 'map', spansPlaces ? 'constituency' : 'area', 'branch'];
  const layout = layouts.includes(asked) ? asked : 'list';
  const filters = { ...scope, state, sampled, q: (layout === 'list' && q) || undefined };
  // Some networks block sockets.
  const query = usePagedCall(
    'getBoard',
    { ...filters, limit: 50 },
    { placeholderData: keepPreviousData, refetchInterval: MINUTE / 2, persist: !q },
  );
  const isGrouped = BOARD_GROUPS.includes(layout);

  const header = (
    <>
      <StateTiles
        tally={query.firstPage?.tally}
        countsEmpty={manages && !scope.branchOf && !scope.area}
        value={isGrouped ? undefined : state}
        onChange={(value) => router.setParams({ state: value, layout: isGrouped ? 'list' : layout })}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[280px] max-w-[420px] flex-1">
          <Segmented
            label={t('board.layout')}
            options={layouts.map((value) => ({ value, label: t(`board.layouts.${value}`) }))}
            value={layout}
            onChange={(value) => router.setParams({ layout: value })}
          />
        </View>
        {layout === 'list' && (
          <View className="min-w-[200px] flex-1">
            <SearchField label={t('board.search')} initial={q} onSearch={setQ} />
          </View>
        )}
        <View className="max-w-full">
          <ChipRow>
            <ScopeChips scope={scope} />
            {deployment.sample && (
              <Chip
                role="checkbox"
                icon="shuffle"
                label={t('board.sampled')}
                selected={Boolean(sampled)}
                onPress={() => router.setParams({ sampled: sampled ? undefined : 'true' })}
              />
            )}
          </ChipRow>
        </View>
      </View>
    </>
  );
  if (isGrouped) return <BoardGroups input={{ ...scope, sampled, by: layout }} header={header} />;
  if (layout === 'map') return <BoardMap filters={filters} header={header} />;
  return <StationList {...{ scope, query, header, state }} />;
}
