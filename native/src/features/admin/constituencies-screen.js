import { shownCode } from '@election-platform/contract/ballot-rules';
import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FeedRow, IconButton, PagedList, Screen, SearchField, StatusBadge } from '@/components';
import { useCall, usePagedCall } from '@/lib/query';
import { importPath } from './checklist';

export function ConstituenciesScreen() {
  const { t } = useTranslation('admin');
  const { electionId } = useLocalSearchParams();
  const [q, setQ] = useState('');
  const constituencies = usePagedCall('listConstituencies', { electionId, q });

  const election = useCall('getElection', { electionId });

  const row = ({ item: { id, code, name, schedule, stage, winners } }) => (
    <FeedRow
      title={name}
      meta={shownCode(code)}
      detail={winners.map((winner) => winner.name).join(', ')}
      href={`/admin/constituencies/${id}`}
    >
      {schedule !== 'scheduled' && <StatusBadge tone="attention" label={t(`schedule.${schedule}`)} />}
      {stage === 'provisional' && <StatusBadge tone="attention" label={t('results:stage.provisional')} />}
    </FeedRow>
  );

  return (
    <Screen
      title={t('checklist.constituencies.label')}
      subtitle={election.data?.title}
      access={EDITOR_ROLES}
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
      <PagedList
        query={constituencies}
        renderItem={row}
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
