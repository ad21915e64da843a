import { daysUntil } from '@election-platform/contract/election-rules';
import { COUNT_DAYS } from '@election-platform/contract/live-rules';
import { useTranslation } from 'react-i18next';
import { Empty, FeedRow, MenuGroup, QueryState, Row, Text } from '@/components';
import { DownloadRow } from '@/components/download';
import { formatDay } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { useNow } from './countdown';
import { ElectionHero } from './election-hero';
import { NationalResults } from './national-results';
import { ByStationRow } from './newsroom-rows';
import { OfficialNotice } from './official-notice';
import { RaceResults } from './race-results';
import { ScheduleNotice } from './schedule-notice';
import { PlainPageRow, SourceRow } from './source-row';

function RaceOf({ constituency: { id, office } }) {
  const race = useCall('getResults', { constituencyId: id });
  useLiveSubject(id);
  return (
    <>
      {Boolean(office) && (
        <Text variant="title" level={2} className="px-1 pt-4">
          {office}
        </Text>
      )}
      <QueryState query={race}>{(data) => <RaceResults race={data} />}</QueryState>
    </>
  );
}

/** A union or bar election is often a few races for one membership, which need no list to choose from. */
function OneArea({ electionId }) {
  const list = useCall('listConstituencies', { electionId, limit: 100 });
  // Ids grow with time, so this is the order in which the races were listed.
  const inOrder = (races) => [...races].sort((a, b) => (a.id < b.id ? -1 : 1));
  return (
    <QueryState query={list}>
      {({ items }) => inOrder(items).map((race) => <RaceOf key={race.id} constituency={race} />)}
    </QueryState>
  );
}

function VoterLinks({ election: { id, status, summary } }) {
  const { t } = useTranslation('elections');
  const link = (key, icon, path) => (
    <Row
      icon={icon}
      label={t(`links.${key}`)}
      hint={t(`links.${key}Hint`)}
      href={`${path}?electionId=${id}`}
    />
  );
  return (
    <MenuGroup title={t(status === 'past' ? 'links.about' : 'links.prepare')}>
      {status === 'upcoming' && link('day', 'sun', '/vote/day')}
      {link('guide', 'book-open', '/vote')}
      {link('dates', 'calendar', '/vote/dates')}
      {(summary.hasBoundaries || summary.stationCount > 0) && link('map', 'map', '/map')}
    </MenuGroup>
  );
}

function Downloads({ election }) {
  const { t } = useTranslation('elections');
  const { candidateCount, stationCount, hasBoundaries } = election.summary;
  const file = (call, name, ending, icon) => (
    <DownloadRow
      icon={icon}
      label={t(`download.${name}`)}
      call={call}
      input={{ electionId: election.id }}
      fileName={`${name}-${election.date}.${ending}`}
    />
  );
  return (
    <MenuGroup title={t('source.title')}>
      <SourceRow of={election} hint={t('source.updated', { day: formatDay(election.updatedAt) })} />
      {candidateCount > 0 && file('downloadResults', 'results', 'csv', 'file-text')}
      {stationCount > 0 && file('downloadStations', 'stations', 'csv', 'map-pin')}
      {election.summary.stationsCounted > 0 && <ByStationRow election={election} />}
      {hasBoundaries && file('downloadBoundaries', 'boundaries', 'geojson', 'map')}
      <PlainPageRow path={`/elections/${election.id}`} />
    </MenuGroup>
  );
}

function Results({ election, hasResults, onList }) {
  const { t } = useTranslation('elections');
  if (election.summary.areaCount === 1) return <OneArea electionId={election.id} />;
  if (hasResults) return <NationalResults election={election} onList={onList} />;
  if (election.status === 'upcoming' || election.schedule !== 'scheduled') return null;
  return <Empty icon="clock" title={t('standing.awaited')} text={t('detail.awaited')} />;
}

export function ElectionOverview({ election, onList }) {
  const hasResults = election.summary.totalVotes > 0 || election.summary.declaredCount > 0;
  const { t } = useTranslation('liveResults');
  const daysSince = -daysUntil(election, useNow());
  const isRecent = daysSince >= 0 && daysSince <= COUNT_DAYS;
  const isLive = election.schedule === 'scheduled' && (isRecent || election.summary.provisionalCount > 0);
  useLiveSubject(election.id);
  const toCome = election.status === 'upcoming' && !hasResults;
  return (
    <>
      <OfficialNotice electionId={election.id} />
      <ElectionHero plain election={election} hasResults={hasResults} />
      <ScheduleNotice election={election} />
      {isLive && (
        <FeedRow
          icon="radio"
          tone="accent"
          title={t('title')}
          detail={t('hint')}
          href={`/live/${election.id}`}
        />
      )}
      {toCome && <VoterLinks election={election} />}
      <Results election={election} hasResults={hasResults} onList={onList} />
      {!toCome && <VoterLinks election={election} />}
      <Downloads election={election} />
    </>
  );
}
