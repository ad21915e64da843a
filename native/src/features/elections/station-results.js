import { useTranslation } from 'react-i18next';
import { ProgressBar, Section, Table, Text } from '@/components';
import { formatDateTime } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { Figures } from './figures';
import { NameCell } from './name-cell';

function RaceAtStation({ race: { constituency, results, totalVotes, spoiltBallots, updatedAt } }) {
  const { t } = useTranslation('results');
  useLiveSubject(constituency.id, ['getStationResults']);
  if (!updatedAt) return null;
  const title = constituency.office
    ? t('station.hereFor', { office: constituency.office })
    : t('station.here');
  const columns = [
    {
      key: 'name',
      title: t('elections:table.candidate'),
      flex: 5,
      render: ({ name, party, colour, votes }) => (
        <NameCell name={party ? `${name} (${party})` : name}>
          <ProgressBar value={totalVotes && votes / totalVotes} color={colour} />
        </NameCell>
      ),
    },
    {
      key: 'votes',
      title: t('elections:table.votes'),
      flex: 2,
      numeric: true,
      render: ({ votes }) => (
        <Figures votes={votes} share={totalVotes && votes !== null ? votes / totalVotes : null} />
      ),
    },
  ];
  const notes = [
    constituency.stage !== 'final' && t('station.provisional'),
    spoiltBallots !== null && t('station.spoilt', { count: spoiltBallots }),
    t('updated', { time: formatDateTime(updatedAt) }),
  ];
  return (
    <Section title={title}>
      <Table label={title} columns={columns} rows={results} rowKey={({ id }) => id} />
      <Text variant="caption" tone="muted" className="px-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Section>
  );
}

/** A station's own figures in each of its races, and nothing until it has some. */
export function StationResults({ stationId }) {
  const { data } = useCall('getStationResults', { stationId });
  return data
    ? [data, ...data.otherRaces].map((race, index) => <RaceAtStation key={index} race={race} />)
    : null;
}
