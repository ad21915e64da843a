import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction, useCall } from '@/lib/query';
import { useMyTeams } from './use-my-teams';

/** Lets a gig's poster invite its accepted workers to a team that they run. */
export function OfferSeats({ gig }) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const teams = useMyTeams().data?.items.filter(({ role }) => ['owner', 'manager'].includes(role));
  const offer = useAction('offerSeats', {
    onError: showFailure,
    onSuccess: ({ offered: count }) => toast(count ? t('offers.done', { count }) : t('offers.none')),
  });

  async function ask({ id, name }) {
    const question = {
      title: t('offers.confirmTitle', { team: name }),
      text: t('offers.confirmText'),
      action: t('offers.confirm'),
    };
    if (await confirm(question)) offer.mutate({ teamId: id, gigId: gig.id });
  }

  if (!gig.acceptedCount || !teams) return null;
  return (
    <MenuGroup>
      {teams.map((team) => (
        <Row
          key={team.id}
          icon="user-plus"
          label={t('offers.action', { team: team.name })}
          onPress={() => ask(team)}
        />
      ))}
      {!teams.length && (
        <Row icon="users" label={t('new.title')} hint={t('list.startHint')} href="/teams/new?then=back" />
      )}
    </MenuGroup>
  );
}

export function SeatOffers() {
  const { t } = useTranslation('teams');
  const offers = useCall('listSeatOffers').data?.items ?? [];
  const open = useAction('openSeatOffer', {
    onError: showFailure,
    onSuccess: ({ joinCode }) => router.navigate(`/join#${joinCode}`),
  });
  return (
    <MenuGroup title={t('offers.title')}>
      {offers.map(({ memberId, teamName }) => (
        <Row
          key={memberId}
          icon="mail"
          label={teamName}
          hint={t('offers.open')}
          onPress={() => open.mutate({ memberId })}
        />
      ))}
    </MenuGroup>
  );
}
