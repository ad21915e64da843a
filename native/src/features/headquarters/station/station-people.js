import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, MenuGroup, Row, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatNumber, formatTime } from '@/lib/format';
import { useAction } from '@/lib/query';
import { CallButton, nameOf, PostingSheet, whereabouts } from '../people';

function PersonRow({ teamId, stationId, person }) {
  const { t } = useTranslation('polling');
  const confirm = useConfirm();
  const withdraw = useAction('withdrawPosting', { onError: showFailure });
  const { memberId, name, metres, arrivedAt, arrivalReceivedAt } = person;
  const title = t('people.withdraw', { name });
  async function askToWithdraw() {
    if (await confirm({ title, text: t('people.withdrawText'), action: t('people.withdrawAction') }))
      withdraw.mutate({ teamId, stationId, memberId });
  }
  const heard = arrivedAt && formatTime(arrivalReceivedAt);
  const facts = [
    ...whereabouts(t, person),
    heard && heard !== formatTime(arrivedAt) && t('people.heard', { time: heard }),
    metres !== null && t('people.metres', { metres: formatNumber(metres) }),
  ];
  const actions = (
    <View className="-my-2 -me-2 flex-row">
      <CallButton person={person} />
      {memberId && person.isPosted && (
        <IconButton icon="user-minus" tone="muted" label={title} onPress={askToWithdraw} />
      )}
    </View>
  );
  return (
    <Row
      icon="user"
      label={nameOf(t, person)}
      hint={facts.filter(Boolean).join(' · ') || t('states.awaited')}
      right={actions}
    />
  );
}

export function StationPeople({ teamId, station }) {
  const { t } = useTranslation('polling');
  const [posting, setPosting] = useState(false);
  return (
    <>
      <MenuGroup>
        {station.people.map((person, index) => (
          <PersonRow key={person.memberId ?? index} teamId={teamId} stationId={station.id} person={person} />
        ))}
        <Row icon="user-plus" label={t('people.post')} onPress={() => setPosting(true)} />
      </MenuGroup>
      {posting && <PostingSheet teamId={teamId} station={station} onClose={() => setPosting(false)} />}
    </>
  );
}
