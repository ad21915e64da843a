import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Fact, MenuGroup, Row, Screen } from '@/components';
import { StuckNotice } from '@/features/outbox/stuck-notice';
import { placeOf, StationSheet } from '@/features/station-picker/station-sheet';
import { formatDay } from '@/lib/format';
import { CountNotices } from './count-notices';
import { RehearsalMark } from './marks';
import { NoPost } from './no-post';
import { PostCard } from './post-card';
import { RehearsalOffer } from './rehearsal-offer';
import { daysLeft, ownStationIds, usePost } from './use-post';

const moveTo = ({ id }) => router.setParams({ stationId: id });

function OtherStations({ duty, station }) {
  const { t } = useTranslation('polling');
  const [open, setOpen] = useState(false);
  const others = duty.stations.filter(({ id }) => id !== station?.id && ownStationIds(duty).includes(id));
  return (
    <>
      <MenuGroup>
        {others.map((other) => (
          <Row
            key={other.id}
            icon="map-pin"
            label={other.name}
            hint={placeOf(other)}
            onPress={() => moveTo(other)}
          />
        ))}
        <Row icon="shuffle" label={t('duty.elsewhere')} onPress={() => setOpen(true)} />
      </MenuGroup>
      <StationSheet
        open={open}
        onClose={() => setOpen(false)}
        teamId={duty.teamId}
        electionId={duty.election.id}
        nearby={duty.stations}
        selected={station?.id}
        onPick={moveTo}
      />
    </>
  );
}

export function DutyScreen() {
  const { t } = useTranslation('polling');
  const found = usePost(useLocalSearchParams());
  const { query, duty, post } = found;
  if (!post)
    return (
      <NoPost found={found} title={t('duty.none')} text={t('duty.noneText')}>
        {duty && <OtherStations duty={duty} />}
      </NoPost>
    );

  const { station, rehearsalId } = post;
  const report = `/reports/new?teamId=${duty.teamId}&stationId=${station.id}`;
  return (
    <Screen
      access="user"
      title={t('duty.title')}
      subtitle={duty.election.title}
      onRefresh={query.refetch}
      pinned={rehearsalId && <RehearsalMark onLeave={() => router.setParams({ rehearsal: undefined })} />}
    >
      <StuckNotice />
      <PostCard key={station.id + rehearsalId} post={post}>
        <RehearsalOffer post={post} />
        {!rehearsalId && daysLeft(duty) > 0 && (
          <Callout text={t('duty.early', { day: formatDay(duty.election.date) })} />
        )}
        {!duty.postedIds.includes(station.id) && <Callout text={t('duty.notPosted')} />}
        <CountNotices post={post} />
      </PostCard>
      {post.ballots.length ? (
        <Fact icon="download" text={t('duty.ready')} />
      ) : (
        <Callout tone="attention" title={t('counts:form.noBallot')} text={t('counts:form.noBallotText')} />
      )}
      {!rehearsalId && (
        <MenuGroup>
          <Row icon="radio" label={t('duty.report')} href={report} />
          <Row
            icon="alert-triangle"
            tone="danger"
            label={t('duty.emergency')}
            href={`${report}&type=emergency`}
          />
        </MenuGroup>
      )}
      <OtherStations duty={duty} station={station} />
    </Screen>
  );
}
