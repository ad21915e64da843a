import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedRow, IconButton, PagedList, Screen, SearchField, StatusBadge } from '@/components';
import { usePagedCall } from '@/lib/query';
import { importPath } from './checklist';
import { useFreshCall } from './frames';

export function StationCountScreen() {
  const { t } = useTranslation('results');
  const { constituencyId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const contest = useFreshCall('getContest', { constituencyId }).data;
  const stations = usePagedCall('listStationFigures', { constituencyId, q }, { persist: false });

  const row = ({ item: { id, code, name, totalVotes } }) => (
    <FeedRow title={name} meta={code} href={`/admin/stations/${id}/results?constituencyId=${constituencyId}`}>
      {totalVotes === null ? (
        <StatusBadge label={t('station.awaited')} />
      ) : (
        <StatusBadge tone="positive" icon="check" label={t('votes', { count: totalVotes })} />
      )}
    </FeedRow>
  );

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
        empty={{
          icon: 'map-pin',
          title: t(q ? 'admin:noMatch' : 'admin:station.none'),
          text: q ? null : t('station.addFirst'),
        }}
      />
    </Screen>
  );
}
