import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SearchField, Segmented, SplitView } from '@/components';
import { useCall } from '@/lib/query';
import { ConstituencyList } from './constituency-list';
import { ConstituencyScreen } from './constituency-screen';
import { EditShortcut } from './edit-shortcut';
import { ElectionOverview } from './election-overview';

function Election() {
  const { t } = useTranslation('elections');
  const { electionId } = useLocalSearchParams();
  const query = useCall('getElection', { electionId });
  const [tab, setTab] = useState('overview');
  const [q, setQ] = useState('');
  const count = query.data?.summary.constituencyCount ?? 0;
  const listing = tab === 'constituencies';
  const tabs = [
    { value: 'overview', label: t('detail.overview') },
    { value: 'constituencies', label: t('detail.constituencies') },
  ];
  const pinned = count > 1 && (
    <>
      <Segmented label={t('detail.show')} options={tabs} value={tab} onChange={setTab} />
      {listing && <SearchField label={t('common:areas.search')} initial={q} onSearch={setQ} />}
    </>
  );
  return (
    <Screen
      title={t('detail.title')}
      subtitle={query.data?.title}
      actions={<EditShortcut href={`/admin/elections/${electionId}`} />}
      pinned={pinned}
      wide={listing}
      scroll={!listing}
      onRefresh={query.refetch}
    >
      {listing ? (
        <ConstituencyList electionId={electionId} q={q} />
      ) : (
        <QueryState query={query}>
          {(election) => <ElectionOverview election={election} onList={() => setTab('constituencies')} />}
        </QueryState>
      )}
    </Screen>
  );
}

export const ElectionScreen = () => (
  <SplitView route="/constituencies/:constituencyId" detail={<ConstituencyScreen />}>
    <Election />
  </SplitView>
);
