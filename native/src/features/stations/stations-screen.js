import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack, IconButton, PagedList, Screen, SearchField } from '@/components';
import { OfficialNotice } from '@/features/elections/official-notice';
import { useCall, usePagedCall } from '@/lib/query';
import { StationRow } from './station-card';
import { StationSheet } from './station-sheet';

export function StationsScreen() {
  const { t } = useTranslation('stations');
  const { constituencyId, pick } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const [open, setOpen] = useState(null);
  const { election, constituency } = useCall('getResults', { constituencyId }).data ?? {};
  const query = usePagedCall(
    'listStations',
    { constituencyId, q: q || undefined, limit: 100 },
    { persist: !q },
  );
  const mapLink = election && { pathname: '/map', params: { electionId: election.id, constituencyId } };
  return (
    <Screen
      title={t('title')}
      subtitle={constituency?.name}
      scroll={false}
      actions={mapLink && <IconButton icon="map" label={t('elections:constituency.map')} href={mapLink} />}
      pinned={<SearchField label={t('search')} onSearch={setQ} />}
    >
      <PagedList
        query={query}
        header={<OfficialNotice electionId={election?.id} />}
        renderItem={({ item }) => <StationRow station={item} onPress={() => setOpen(item)} />}
        empty={{
          icon: 'map-pin',
          title: t(q ? 'noMatch' : 'none'),
          text: t(q ? 'elections:detail.checkSpelling' : 'noneText'),
        }}
      />
      {open && election && (
        <StationSheet
          election={election}
          station={{ ...open, constituencyName: constituency.name }}
          onClose={() => setOpen(null)}
          onSaved={pick ? goBack : undefined}
        />
      )}
    </Screen>
  );
}
