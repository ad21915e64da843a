import { placeNameOf, shownCode } from '@election-platform/contract/ballot-rules';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { EDITOR_ROLES } from '@election-platform/contract/official-data';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Screen, Stat, StatRow, Table } from '@/components';
import { importPath } from './checklist';
import { DeleteButton } from './delete-button';
import { Loaded, useFreshCall } from './frames';

const UNKNOWN = '–';

function Contest({ contest }) {
  const { t } = useTranslation('admin');
  const { id, electionId, name, code, stage, results, otherRaces, editsElection } = contest;
  const place = new URLSearchParams({
    code,
    name: placeNameOf(contest),
    registeredVoters: contest.registeredVoters ?? '',
  });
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
    <Screen
      title={name}
      subtitle={[shownCode(code), stage && t(`results:stage.${stage}`)].filter(Boolean).join(' · ')}
      access={EDITOR_ROLES}
    >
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
        <Row icon="bar-chart-2" label={t('results:station.title')} href={`${base}/count`} />
        <Row icon="upload" label={t('hub.imports')} href={importPath(electionId, 'results')} />
        <Row
          icon="map-pin"
          label={t('checklist.stations.label')}
          href={`/admin/constituencies/${placeIdOf(contest)}/stations`}
        />
        <Row icon="edit-2" label={t('constituency.edit')} href={`${base}/edit`} />
        <Row icon="eye" label={t('seePublic')} href={`/constituencies/${id}`} />
      </MenuGroup>
      <MenuGroup title={t('results:races.others')}>
        {otherRaces.map((race) => (
          <Row key={race.id} icon="award" label={race.name} href={`/admin/constituencies/${race.id}`} />
        ))}
        {editsElection && (
          <Row
            icon="plus"
            label={t('results:races.add')}
            href={`/admin/elections/${electionId}/new-constituency?${place}`}
          />
        )}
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
    <Loaded
      access={EDITOR_ROLES}
      title={t('imports:fields.constituency')}
      query={useFreshCall('getContest', { constituencyId })}
    >
      {(contest) => <Contest contest={contest} />}
    </Loaded>
  );
}
