import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, MenuGroup, QueryState, Row, Screen, Text } from '@/components';
import { DownloadRow } from '@/components/download';
import { showFailure } from '@/components/show-failure';
import { RehearsalMark } from '@/features/duty/marks';
import { placeOf } from '@/features/station-picker/station-sheet';
import { MemberSheet } from '@/features/teams/member-picker';
import { useAction, useCall } from '@/lib/query';
import { RemindButton } from '../people';
import { StateBadge } from '../states';
import { RaceCounts } from './race-counts';
import { StationPeople } from './station-people';
import { NamedIn, Replies } from './station-records';

export function useStationWork() {
  const { teamId, stationId, rehearsal } = useLocalSearchParams();
  const at = { teamId, stationId, rehearsal: rehearsal === 'true' };
  return { at, query: useCall('getStationWork', at) };
}

function CountTools({ at, station }) {
  const { t } = useTranslation('counts');
  const [asking, setAsking] = useState(null);
  const { teamId, stationId, rehearsal } = at;
  const members = station.people.filter(({ memberId }) => memberId);
  const enter = (raceId, memberId) =>
    router.push({
      pathname: `/polling/${teamId}/enter/${stationId}`,
      params: { raceId, memberId, rehearsal: String(rehearsal) },
    });
  return (
    <>
      <MenuGroup>
        {station.races.map(({ id, name }) => (
          <Row
            key={id}
            icon="phone-incoming"
            label={t('review.enter')}
            hint={station.races.length > 1 && name}
            onPress={() => (members.length === 1 ? enter(id, members[0].memberId) : setAsking(id))}
          />
        ))}
        {station.counts.length > 0 && (
          <DownloadRow
            icon="printer"
            label={t('evidence.download')}
            hint={t('evidence.hint')}
            call="getCountEvidence"
            input={at}
            fileName={`evidence-${stationId.slice(-8)}.html`}
          />
        )}
      </MenuGroup>
      <MemberSheet
        open={Boolean(asking)}
        teamId={teamId}
        title={t('review.whose')}
        onClose={() => setAsking(null)}
        onPick={({ id }) => enter(asking, id)}
      />
    </>
  );
}

function StationWork({ at, station }) {
  const { t } = useTranslation('polling');
  const settle = useAction('settleProblem', { onError: showFailure });
  const { teamId } = at;
  const { constituencyName, registeredVoters, version } = station;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <StateBadge state={station.state} />
        <Text tone="muted">
          {[constituencyName, registeredVoters && t('board.voters', { count: registeredVoters })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {station.hasProblem && (
        <Callout tone="attention" title={t('station.problem')}>
          <Button
            small
            variant="secondary"
            className="self-start"
            label={t('station.settle')}
            busy={settle.isPending}
            onPress={() => settle.mutate({ ...at, version })}
          />
        </Callout>
      )}
      <StationPeople teamId={teamId} station={station} />
      {station.hasProblem && <Replies station={station} />}
      {station.races.map((race) => (
        <RaceCounts key={race.id} race={race} station={station} />
      ))}
      <CountTools at={at} station={station} />
      {!station.hasProblem && <Replies station={station} />}
      {!at.rehearsal && <NamedIn teamId={teamId} station={station} />}
    </>
  );
}

export function StationWorkScreen() {
  const { t } = useTranslation('polling');
  const { at, query } = useStationWork();
  const station = query.data;
  return (
    <Screen
      access="user"
      title={station?.name ?? t('teams:station')}
      subtitle={station && placeOf(station)}
      actions={station && <RemindButton teamId={at.teamId} station={station} />}
      pinned={at.rehearsal && <RehearsalMark />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{() => <StationWork at={at} station={station} />}</QueryState>
    </Screen>
  );
}
