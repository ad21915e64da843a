import { Redirect } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, MenuGroup, QueryState, Row, Text } from '@/components';
import { GeoMap } from '@/components/map';
import { PlainPageRow, SourceRow } from '@/features/elections/source-row';
import { chooseDistrict } from '@/features/elections/voter-plan';
import { AssignedStations } from '@/features/stations/assigned-stations';
import { DistrictFinder } from '@/features/stations/district-finder';
import { useAssignment } from '@/features/stations/use-assignment';
import { formatDay } from '@/lib/format';
import { useVoterElection, VoterScreen } from './voter-screen';

function DistrictMap({ boundary, stations }) {
  const { t } = useTranslation('stations');
  const areas = useMemo(() => [{ id: 'district', geometry: boundary }], [boundary]);
  const pins = useMemo(
    () => stations.filter(({ lat }) => lat !== null).map(({ lat, lng }) => ({ lat, lng, count: 1 })),
    [stations],
  );
  return <GeoMap label={t('mine.map')} height={220} areas={areas} selectedArea={areas[0]} pins={pins} />;
}

function Assigned({ election, assignment: { district, stations, boundary }, onChange }) {
  const { t } = useTranslation('stations');
  const query = new URLSearchParams({ district: district.code, constituencyId: district.constituencyId });
  return (
    <>
      <AssignedStations stations={stations} />
      <MenuGroup>
        <Row
          icon="home"
          label={district.name}
          hint={t('mine.district', { code: district.code, constituency: district.constituencyName })}
          value={t('guides:day.change')}
          onPress={onChange}
        />
        <Row
          icon="sun"
          label={t('guides:day.title')}
          hint={formatDay(election.date, { long: true })}
          href={`/vote/day?electionId=${election.id}`}
        />
      </MenuGroup>
      {boundary && <DistrictMap boundary={boundary} stations={stations} />}
      <MenuGroup>
        <SourceRow of={election} />
        <PlainPageRow path={`/elections/${election.id}/my-station?${query}`} />
      </MenuGroup>
      <Text variant="caption" tone="muted" className="px-1">
        {t('guides:day.saved')}
      </Text>
    </>
  );
}

function Where({ election }) {
  const { t } = useTranslation('stations');
  const query = useAssignment(election.id);
  const [changing, setChanging] = useState(false);
  const isGone = query?.data?.district === null;

  function choose(district) {
    chooseDistrict(election, district);
    setChanging(false);
  }

  if (query && !isGone && !changing) {
    return (
      <QueryState query={query}>
        {(assignment) => <Assigned {...{ election, assignment }} onChange={() => setChanging(true)} />}
      </QueryState>
    );
  }
  return (
    <>
      {isGone && <Callout tone="attention" text={t('mine.gone')} />}
      <DistrictFinder electionId={election.id} onChoose={choose} />
      {changing && (
        <Button small variant="quiet" label={t('finder.keep')} onPress={() => setChanging(false)} />
      )}
      <MenuGroup>
        <Row icon="map" label={t('guides:day.map')} href={`/map?electionId=${election.id}`} />
      </MenuGroup>
    </>
  );
}

/** Only polling districts make a station someone's own. Without them, the map shows the nearest. */
export function WhereScreen() {
  const { t } = useTranslation('stations');
  const { query, electionId } = useVoterElection();
  const lacksDistricts = query.data && !query.data.hasDistricts;
  // A saved reply may be older than the districts.
  if (lacksDistricts && !query.isFetching)
    return <Redirect href={electionId ? `/map?electionId=${electionId}` : '/map'} />;
  return (
    <VoterScreen title={t('mine.title')} query={lacksDistricts ? { ...query, data: undefined } : query}>
      {({ election }) => <Where key={election.id} election={election} />}
    </VoterScreen>
  );
}
