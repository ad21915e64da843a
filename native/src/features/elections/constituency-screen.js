import { placeIdOf } from '@election-platform/contract/election-rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, QueryState, Row, Screen } from '@/components';
import { DownloadRow } from '@/components/download';
import { formatDay, formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { EditShortcut } from './edit-shortcut';
import { FollowRow } from './follow-race';
import { ByStationRow, EmbedRow } from './newsroom-rows';
import { OfficialNotice } from './official-notice';
import { RaceResults } from './race-results';
import { ScheduleNotice } from './schedule-notice';
import { PlainPageRow, SourceRow } from './source-row';

const FIGURES = ['registeredVoters', 'ballotsCast', 'spoiltBallots'];

function Details({ race }) {
  const { t } = useTranslation('elections');
  const { election, constituency, stationCount } = race;
  const ids = { electionId: election.id, constituencyId: constituency.id };
  return (
    <>
      <OfficialNotice electionId={election.id} />
      <ScheduleNotice election={election} constituency={constituency} />
      <RaceResults race={race} />
      <FollowRow race={race} />
      <MenuGroup title={t('results:races.others')}>
        {race.otherRaces?.map(({ id, name, office }) => (
          <Row key={id} icon="award" label={office || name} href={`/constituencies/${id}`} />
        ))}
      </MenuGroup>
      <MenuGroup title={t('constituency.about')}>
        <Row
          icon="calendar"
          label={election.title}
          hint={formatDay(election.date, { long: true })}
          href={`/elections/${election.id}`}
        />
        {stationCount > 0 && (
          <Row
            icon="map-pin"
            label={t('stations:title')}
            value={formatNumber(stationCount)}
            href={`/constituencies/${placeIdOf(constituency)}/stations`}
          />
        )}
        {(race.hasBoundary || stationCount > 0) && (
          <Row icon="map" label={t('constituency.map')} href={{ pathname: '/map', params: ids }} />
        )}
        {race.totalVotes > 0 && race.results.length > 1 && (
          <Row
            icon="columns"
            label={t('ballot.compare')}
            href={`/constituencies/${constituency.id}/compare`}
          />
        )}
        <Row
          icon="message-square"
          label={t('constituency.petitions')}
          href={`/complaints?constituencyId=${constituency.areaId}`}
        />
        <Row icon="bar-chart-2" label={t('publicRecords:compare')} href={`/records/${constituency.areaId}`} />
        {FIGURES.filter((field) => constituency[field] !== null).map((field) => (
          <Row
            key={field}
            icon="hash"
            label={t(`corrections.field.${field}`)}
            value={formatNumber(constituency[field])}
          />
        ))}
      </MenuGroup>
      <MenuGroup title={t('source.title')}>
        <SourceRow of={election} hint={t('source.updated', { day: formatDay(election.updatedAt) })} />
        {race.results.length > 0 && (
          <DownloadRow
            icon="file-text"
            label={t('download.results')}
            call="downloadResults"
            input={ids}
            fileName={`results-${election.date}.csv`}
          />
        )}
        {race.atStations && <ByStationRow election={election} constituencyId={constituency.id} />}
        <EmbedRow path={`/constituencies/${constituency.id}`} title={constituency.name} />
        <PlainPageRow path={`/constituencies/${constituency.id}`} />
      </MenuGroup>
    </>
  );
}

export function ConstituencyScreen() {
  const { t } = useTranslation('elections');
  const { constituencyId } = useLocalSearchParams();
  const query = useCall('getResults', { constituencyId });
  useLiveSubject(constituencyId);
  return (
    <Screen
      title={query.data?.constituency.name ?? t('constituency.title')}
      subtitle={query.data?.election.title}
      actions={<EditShortcut href={`/admin/constituencies/${constituencyId}`} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(race) => <Details race={race} />}</QueryState>
    </Screen>
  );
}
