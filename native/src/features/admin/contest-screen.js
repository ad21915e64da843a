import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Screen, Stat, StatRow, Table } from '@/components';
import { DeleteButton } from './delete-button';
import { ADMIN, Loaded, useFreshCall } from './frames';

const UNKNOWN = '–';

function Contest({ contest }) {
  const { t } = useTranslation('admin');
  const { id, electionId, name, code, results } = contest;
  const base = `/admin/constituencies/${id}`;
  const columns = [
    {
      key: 'name',
      title: t('ballot.candidate'),
      flex: 3,
      render: (line) => (line.isWinner ? t('ballot.elected', line) : line.name),
    },
    { key: 'party', title: t('imports:fields.party'), flex: 2 },
    {
      key: 'votes',
      title: t('imports:fields.votes'),
      flex: 1.5,
      numeric: true,
      render: (line) => line.votes ?? UNKNOWN,
    },
  ];
  return (
    <Screen title={name} subtitle={code} access={ADMIN}>
      <StatRow>
        {['seats', 'registeredVoters', 'ballotsCast'].map((figure) => (
          <Stat key={figure} value={contest[figure] ?? UNKNOWN} label={t(`imports:fields.${figure}`)} />
        ))}
      </StatRow>
      {results.length > 0 && (
        <Table label={t('ballot.title')} columns={columns} rows={results} rowKey={(line) => line.id} />
      )}
      <MenuGroup>
        <Row icon="users" label={t('ballot.title')} href={`${base}/ballot`} />
        <Row icon="map-pin" label={t('checklist.stations.label')} href={`${base}/stations`} />
        <Row icon="edit-2" label={t('constituency.edit')} href={`${base}/edit`} />
        <Row icon="eye" label={t('seePublic')} href={`/constituencies/${id}`} />
      </MenuGroup>
      <DeleteButton
        call="deleteConstituency"
        params={{ constituencyId: id }}
        label={t('constituency.delete')}
        text={t('constituency.deleteText')}
        leaveTo={`/admin/elections/${electionId}/constituencies`}
      />
    </Screen>
  );
}

export function ContestScreen() {
  const { t } = useTranslation('admin');
  const { constituencyId } = useLocalSearchParams();
  return (
    <Loaded title={t('imports:fields.constituency')} query={useFreshCall('getContest', { constituencyId })}>
      {(contest) => <Contest contest={contest} />}
    </Loaded>
  );
}
