import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { MemberSheet } from '@/features/teams/member-picker';
import { formatTime } from '@/lib/format';
import { useAction } from '@/lib/query';
import { dial } from '@/lib/share';

/** Takes a person at a station, or any record with its sender. */
export const nameOf = (t, { name, senderName, isOutside }) =>
  name ?? senderName ?? t(isOutside ? 'polling:people.outside' : 'polling:people.former');

export const whereabouts = (t, person) =>
  [
    person.memberId && !person.hasJoined && t('polling:people.notJoined'),
    person.arrivedAt
      ? t('polling:people.arrived', { time: formatTime(person.arrivedAt) })
      : person.isPresent && t('polling:people.present'),
    !person.isPosted && t('polling:people.notPosted'),
    person.elsewhereName && t('polling:people.elsewhere', { name: person.elsewhereName }),
  ].filter(Boolean);

export function CallButton({ person }) {
  const { t } = useTranslation('polling');
  if (!person?.phone) return null;
  return (
    <IconButton
      icon="phone"
      tone="positive"
      label={t('people.call', { name: person.name })}
      onPress={() => dial(person.phone)}
    />
  );
}

export function RemindButton({ teamId, station }) {
  const { t } = useTranslation('polling');
  const remind = useAction('remindStation', {
    refresh: false,
    onError: showFailure,
    onSuccess: ({ reminded }) => toast(t(reminded ? 'people.reminded' : 'people.remindedRecently')),
  });
  const posted = station.people.filter(
    ({ memberId, isPosted, hasJoined }) => memberId && isPosted && hasJoined,
  );
  if (!posted.length || station.state === 'counted') return null;
  const name = posted.map((person) => person.name).join(', ');
  return (
    <IconButton
      icon="bell"
      tone="positive"
      label={t('people.remind', { name })}
      disabled={remind.isPending}
      onPress={() => remind.mutate({ teamId, stationId: station.id })}
    />
  );
}

export function PostingSheet({ teamId, station, onClose }) {
  const { t } = useTranslation('polling');
  const post = useAction('postMember');
  const pick = ({ id, name }) =>
    post
      .mutateAsync({ teamId, stationId: station.id, memberId: id })
      .then(() => toast(t('people.posted', { name })), showFailure);
  const [showsAll, setShowsAll] = useState(false);
  const onlyFree = {
    freeFor: station.id,
    empty: { icon: 'users', title: t('people.noneFree') },
    footer: <Button variant="secondary" label={t('people.showPosted')} onPress={() => setShowsAll(true)} />,
  };
  return (
    <MemberSheet
      open
      teamId={teamId}
      title={t('people.postTo', { name: station.name })}
      onClose={onClose}
      onPick={pick}
      {...(!showsAll && onlyFree)}
    />
  );
}
