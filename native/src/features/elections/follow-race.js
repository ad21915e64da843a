import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction, useCall } from '@/lib/query';
import { useRequireUser } from '@/lib/sign-in-gate';

export const useFollowedRaces = () => useCall('listFollowedRaces').data?.items ?? [];

export function FollowButton({ race: { id: constituencyId, name } }) {
  const { t } = useTranslation('liveResults');
  const requireUser = useRequireUser();
  const follows = useFollowedRaces().some((race) => race.constituencyId === constituencyId);
  const follow = useAction('followRace', { onSuccess: () => toast(t('follow.done')), onError: showFailure });
  const unfollow = useAction('unfollowRace', { onError: showFailure });
  return (
    <Button
      small
      variant="quiet"
      icon={follows ? 'check' : 'bell'}
      label={t(follows ? 'follow.on' : 'follow.start')}
      aria-label={t(follows ? 'follow.onNamed' : 'follow.startNamed', { name })}
      busy={follow.isPending || unfollow.isPending}
      onPress={() => requireUser() && (follows ? unfollow : follow).mutate({ constituencyId })}
    />
  );
}

/** For a race's own screen, from `getResults`. It shows while there is a declaration to wait for. */
export function FollowRow({ race: { election, constituency, results } }) {
  const { t } = useTranslation('liveResults');
  const isCancelled = [election.schedule, constituency.schedule].includes('cancelled');
  if (isCancelled || results.length === 0 || results.some(({ isWinner }) => isWinner)) return null;
  return (
    <MenuGroup>
      <Row label={t('follow.label')} right={<FollowButton race={constituency} />} />
    </MenuGroup>
  );
}
