import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FeedRow, IconButton, PagedList, Screen, SearchField, SplitView, StatusBadge } from '@/components';
import { usePagedCall } from '@/lib/query';
import { importPath } from './checklist';
import { useFreshCall } from './frames';
import { StationFiguresScreen } from './station-figures-screen';

function StationCount() {
  const { t } = useTranslation('results');
  const { constituencyId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const contest = useFreshCall('getContest', { constituencyId }).data;
  const stations = usePagedCall('listStationFigures', { constituencyId, q }, { persist: false });

  const targetOf = ({ id }) => ({ href: `/admin/stations/${id}/results?constituencyId=${constituencyId}` });
  const countOf = ({ totalVotes }) =>
    totalVotes === null ? (
      <StatusBadge label={t('station.awaited')} />
    ) : (
      <StatusBadge tone="positive" icon="check" label={t('votes', { count: totalVotes })} />
    );
  const row = ({ item }) => (
    <FeedRow title={item.name} meta={item.code} {...targetOf(item)}>
      {countOf(item)}
    </FeedRow>
  );
  const columns = [
    { key: 'name', title: t('imports:fields.station'), flex: 3 },
    { key: 'code', title: t('imports:fields.code') },
    {
      key: 'votes',
      title: t('imports:fields.votes'),
      flex: 2.5,
      render: (station) => <View className="flex-row">{countOf(station)}</View>,
    },
  ];

  return (
    <Screen
      title={t('station.title')}
      subtitle={contest?.name}
      access={EDITOR_ROLES}
      scroll={false}
      actions={
        contest && (
          <IconButton
            icon="upload"
            label={t('admin:hub.imports')}
            href={importPath(contest.electionId, 'stationResults')}
          />
        )
      }
      pinned={<SearchField label={t('admin:constituency.search')} onSearch={setQ} />}
    >
      <PagedList
        query={stations}
        renderItem={row}
        label={t('station.title')}
        {...{ columns, targetOf }}
        empty={{
          icon: 'map-pin',
          title: t(q ? 'admin:noMatch' : 'admin:station.none'),
          text: q ? null : t('station.addFirst'),
        }}
      />
    </Screen>
  );
}

export const StationCountScreen = () => (
  <SplitView route="/admin/stations/:stationId/results" detail={<StationFiguresScreen />}>
    <StationCount />
  </SplitView>
);
