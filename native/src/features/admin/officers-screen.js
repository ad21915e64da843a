import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FeedRow,
  Field,
  FormError,
  PagedList,
  PickerBox,
  Screen,
  SearchSheet,
  Text,
  toast,
  useConfirm,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { errorMessage } from '@/lib/api';
import { useAction, useCall, usePagedCall } from '@/lib/query';

function AppointmentForm({ electionId }) {
  const { t } = useTranslation('results', { keyPrefix: 'officers' });
  const [picking, setPicking] = useState(null);
  const [account, setAccount] = useState(null);
  const [places, setPlaces] = useState([]);
  const appoint = useAction('appointOfficer', {
    onSuccess() {
      toast(t('appointed', { name: account?.name }));
      setAccount(null);
      setPlaces([]);
    },
  });
  const close = () => setPicking(null);
  const isChosen = ({ id }) => places.some((place) => place.id === id);

  function pickAccount(chosen) {
    setAccount(chosen);
    close();
  }

  return (
    <Card>
      <Text tone="muted">{t('intro')}</Text>
      <Field label={t('account')}>
        <PickerBox
          label={t('account')}
          text={account?.name}
          placeholder={t('chooseAccount')}
          onPress={() => setPicking('account')}
        />
      </Field>
      <Field label={t('scope')}>
        <PickerBox
          label={t('scope')}
          text={places.map(({ name }) => name).join(', ') || t('whole')}
          onPress={() => setPicking('places')}
        />
      </Field>
      <FormError message={appoint.error && errorMessage(appoint.error)} />
      <Button
        icon="user-plus"
        label={t('appoint')}
        disabled={!account}
        busy={appoint.isPending}
        onPress={() =>
          appoint.mutate({ electionId, userId: account?.id, constituencyIds: places.map(({ id }) => id) })
        }
      />
      <SearchSheet
        open={picking === 'account'}
        onClose={close}
        title={t('chooseAccount')}
        call="listUsers"
        searchLabel={t('searchAccounts')}
        rowOf={({ id, name, email, phone }) => ({
          label: name,
          hint: email ?? phone,
          checked: id === account?.id,
        })}
        onPick={pickAccount}
      />
      <SearchSheet
        open={picking === 'places'}
        onClose={close}
        title={t('limit')}
        call="listConstituencies"
        input={{ electionId }}
        searchLabel={t('searchPlaces')}
        empty={{ icon: 'map', title: t('noPlaces') }}
        rowOf={(place) => ({ role: 'checkbox', label: place.name, checked: isChosen(place) })}
        onPick={(place) =>
          setPlaces(isChosen(place) ? places.filter(({ id }) => id !== place.id) : [...places, place])
        }
        footer={
          <Button
            label={places.length ? t('chosen', { count: places.length }) : t('whole')}
            onPress={close}
          />
        }
      />
    </Card>
  );
}

export function OfficersScreen() {
  const { t } = useTranslation('results', { keyPrefix: 'officers' });
  const confirm = useConfirm();
  const { electionId } = useLocalSearchParams();
  const election = useCall('getElection', { electionId }).data;
  const officers = usePagedCall('listOfficers', { electionId }, { persist: false });
  const ending = useAction('endAppointment', { onError: showFailure });

  async function end({ id, userName: name, constituencyName, electionTitle }) {
    const text = t('endText', { name, place: constituencyName ?? electionTitle });
    if (await confirm({ title: t('endTitle'), text, action: t('end'), danger: true }))
      ending.mutate({ appointmentId: id });
  }

  return (
    <Screen title={t('title')} subtitle={election?.title} access={['admin']} scroll={false}>
      <PagedList
        query={officers}
        header={<AppointmentForm electionId={electionId} />}
        renderItem={({ item }) => (
          <FeedRow
            icon="user-check"
            title={item.userName}
            detail={item.constituencyName ?? t('whole')}
            meta={t('remove')}
            onPress={() => end(item)}
          />
        )}
        empty={{ icon: 'users', title: t('none'), compact: true }}
      />
    </Screen>
  );
}
