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
import { useAction, usePagedCall } from '@/lib/query';
import { ADMIN, useAdminCall } from './frames';
import { StationSheet } from './station-sheet';

export function StationsScreen() {
  const { t } = useTranslation('admin');
  const confirm = useConfirm();
  const { constituencyId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState(null);
  const contest = useAdminCall('getContest', { constituencyId });
  const stations = usePagedCall('listStations', { constituencyId, q });
  const removal = useAction('deleteStation', {
    onSuccess: () => toast(t('deleted')),
    onError: showFailure,
  });

  async function close(unsaved) {
    setEditing(null);
    if (!unsaved) return;
    const [title, text, action, cancel] = ['title', 'text', 'action', 'stay'].map((key) =>
      t(`common:leave.${key}`),
    );
    if (!(await confirm({ title, text, action, cancel, danger: true })))
      setEditing({ ...unsaved, id: editing.id });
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
      onPress={() => setEditing(item)}
    >
      {item.lat === null && <StatusBadge tone="attention" label={t('station.noPosition')} />}
    </FeedRow>
  );

  return (
    <Screen
      title={t('checklist.stations.label')}
      subtitle={contest.data?.name}
      access={ADMIN}
      scroll={false}
      pinned={<SearchField label={t('station.search')} onSearch={setQ} />}
      footer={<Button icon="plus" label={t('station.new')} onPress={() => setEditing({})} />}
    >
      <PagedList
        query={stations}
        renderItem={row}
        empty={{
          icon: 'map-pin',
          title: t(q ? 'noMatch' : 'station.none'),
          text: q ? null : t('addOrImport'),
        }}
      />
      {editing && (
        <StationSheet constituencyId={constituencyId} station={editing} onClose={close} onDelete={remove} />
      )}
    </Screen>
  );
}
