import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Screen, SearchField, SplitView } from '@/components';
import { RaceList } from '@/features/elections/race-list';
import { useCall, usePagedCall } from '@/lib/query';
import { importPath } from './checklist';
import { ContestScreen } from './contest-screen';

function Constituencies() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const constituencies = usePagedCall('listConstituencies', { electionId, q });

  const election = useCall('getElection', { electionId });

  return (
    <Screen
      title={t('checklist.constituencies.label')}
      subtitle={election.data?.title}
      access={EDITOR_ROLES}
      wide
      scroll={false}
      actions={<IconButton icon="upload" label={t('hub.imports')} href={importPath(electionId)} />}
      pinned={<SearchField label={t('constituency.search')} onSearch={setQ} />}
      footer={
        <Button
          icon="plus"
          label={t('constituency.add')}
          href={`/admin/elections/${electionId}/new-constituency`}
        />
      }
    >
      <RaceList
        path="/admin/constituencies"
        query={constituencies}
        empty={{
          icon: 'map',
          title: t(q ? 'noMatch' : 'constituency.none'),
          ...(!q && {
            text: t('addOrImport'),
            action: { label: t('hub.imports'), href: importPath(electionId) },
          }),
        }}
      />
    </Screen>
  );
}

export const ConstituenciesScreen = () => (
  <SplitView route="/admin/constituencies/:constituencyId" detail={<ContestScreen />}>
    <Constituencies />
  </SplitView>
);
