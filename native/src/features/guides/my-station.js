import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, QueryState, Row, Section, Text } from '@/components';
import { chooseStation, useVoterPlan } from '@/features/elections/voter-plan';
import { AssignedStations } from '@/features/stations/assigned-stations';
import { StationFacts } from '@/features/stations/station-card';
import { useAssignment } from '@/features/stations/use-assignment';
import { useCall } from '@/lib/query';

/** The station that the voter picked. What the authority changes, a withdrawal included, is saved for offline too. */
function usePickedStation({ election, constituency, awaitsBallots }) {
  const saved = useVoterPlan().stations[election.id];
  const { id, name, constituencyId } = saved ?? {};
  const applies =
    Boolean(saved) && (constituency ? constituencyId === constituency.id : Boolean(awaitsBallots));
  const { data, error } = useCall('getStation', { stationId: id }, { enabled: applies, persist: false });
  const withdrawn = error?.status === 404;
  useEffect(() => {
    if (withdrawn) chooseStation(election.id, { id, name, constituencyId, withdrawn });
    else if (data) chooseStation(election.id, data);
  }, [election.id, data, withdrawn, id, name, constituencyId]);
  return applies ? saved : null;
}

function Unassigned({ day }) {
  const { t } = useTranslation('guides');
  const { election, constituency, hasDistricts } = day;
  const picked = usePickedStation(day);
  const constituencyId = constituency?.id ?? picked?.constituencyId;
  if (!constituencyId && !hasDistricts) return null;

  const list = `/constituencies/${constituencyId}/stations?pick=1`;
  const stands = picked && !picked.withdrawn;
  const find = hasDistricts && (
    <Row
      icon="home"
      label={t('stations:finder.title')}
      hint={t('day.findHow')}
      href={`/vote/station?electionId=${election.id}`}
    />
  );
  const map = constituencyId && (
    <Row
      icon="map"
      label={t('day.map')}
      href={`/map?electionId=${election.id}&constituencyId=${constituencyId}`}
    />
  );
  return (
    <Section title={t(stands ? 'day.station' : 'stations:mine.title')}>
      {picked?.withdrawn && <Callout tone="attention" text={t('day.stationGone', { name: picked.name })} />}
      {stands ? (
        <StationFacts named station={picked}>
          {find || <Row icon="repeat" label={t('day.pickAnother')} href={list} />}
        </StationFacts>
      ) : (
        <MenuGroup>
          {find || <Row icon="map-pin" label={t('day.pick')} hint={t('day.pickHint')} href={list} />}
          {map}
        </MenuGroup>
      )}
      <Text variant="caption" tone="muted" className="px-1">
        {t('stations:checkAssigned')}
      </Text>
    </Section>
  );
}

/** Where to vote: the stations of the voter's district, or else the one that they picked. */
export function MyStation({ day }) {
  const { t } = useTranslation('stations');
  const query = useAssignment(day.election.id);
  if (!query || query.data?.district === null) return <Unassigned day={day} />;
  return (
    <Section title={t('mine.title')}>
      <QueryState query={query}>
        {({ district: { code, name, constituencyId, constituencyName }, stations }) => (
          <>
            {day.constituency && day.constituency.id !== constituencyId && (
              <Callout
                tone="attention"
                text={t('mine.elsewhere', { theirs: constituencyName, yours: day.constituency.name })}
              />
            )}
            <AssignedStations stations={stations} />
            <MenuGroup>
              <Row
                icon="home"
                label={name}
                hint={t('mine.district', { code, constituency: constituencyName })}
                href={`/vote/station?electionId=${day.election.id}`}
              />
            </MenuGroup>
          </>
        )}
      </QueryState>
    </Section>
  );
}
