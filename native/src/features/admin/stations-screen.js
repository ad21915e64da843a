import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FeedRow,
  PagedList,
  Screen,
  SearchField,
  StatusBadge,
  toast,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { useMayDiscard } from '@/components/use-confirm-exit';
import { api } from '@/lib/api';
import { useAction, usePagedCall } from '@/lib/query';
import { importPath } from './checklist';
import { useFreshCall } from './frames';
import { StationSheet } from './station-sheet';

export function StationsScreen() {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const mayDiscard = useMayDiscard();
  const { constituencyId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState(null);
  const contest = useFreshCall('getContest', { constituencyId });
  const stations = usePagedCall('listStations', { constituencyId, q });
  const removal = useAction('deleteStation', {
    onSuccess: () => toast(t('deleted')),
    onError: showFailure,
  });

  async function close(unsaved) {
    setEditing(null);
    if (unsaved && !(await mayDiscard())) setEditing({ ...unsaved, id: editing.id });
  }

  async function remove() {
    setEditing(null);
    const question = {
      title: t('station.delete'),
      text: t('station.deleteText', editing),
      action: t('station.delete'),
    };
    if (await confirm({ ...question, danger: true })) removal.mutate({ stationId: editing.id });
  }

  const row = ({ item }) => (
    <FeedRow
      title={item.name}
      detail={item.address}
      meta={item.opens && item.closes && `${item.opens}–${item.closes}`}
      onPress={() => api.getStation({ stationId: item.id }).then(setEditing, showFailure)}
    >
      {item.lat === null && <StatusBadge tone="attention" label={t('station.noPosition')} />}
    </FeedRow>
  );

  return (
    <Screen
      title={t('checklist.stations.label')}
      subtitle={contest.data?.name}
      access={EDITOR_ROLES}
      scroll={false}
      pinned={<SearchField label={t('stations:search')} onSearch={setQ} />}
      footer={<Button icon="plus" label={t('station.new')} onPress={() => setEditing({})} />}
    >
      <PagedList
        query={stations}
        renderItem={row}
        empty={{
          icon: 'map-pin',
          title: t(q ? 'noMatch' : 'station.none'),
          ...(!q && {
            text: t('addOrImport'),
            action: { label: t('hub.imports'), href: importPath(contest.data?.electionId ?? '', 'stations') },
          }),
        }}
      />
      {editing && (
        <StationSheet constituencyId={constituencyId} station={editing} onClose={close} onDelete={remove} />
      )}
    </Screen>
  );
}
