import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, FormError, Hero, MenuGroup, Row, useConfirm } from '@/components';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';

export function InvitationTerms({ invitation }) {
  const { t } = useTranslation('teams');
  const { teamName, ownerName, leadName, areaName, shared } = invitation;
  const details = shared ? Object.values(shared).filter(Boolean).join(' · ') : t('join.detailsUnknown');
  return (
    <>
      <Hero
        overline={t('join.invited')}
        title={teamName}
        text={t('list.ownedBy', { name: ownerName })}
        strip={[t('reportsTo', { name: leadName }), areaName].filter(Boolean).join(' · ')}
      />
      <MenuGroup title={t('join.seen')}>
        <Row icon="user" label={t('join.details')} hint={`${details}\n${t('join.detailsHint')}`} />
        <Row icon="radio" label={t('join.work')} hint={t('join.workHint')} />
      </MenuGroup>
      <MenuGroup title={t('join.yours')}>
        <Row icon="eye-off" label={t('join.private')} hint={t('join.privateHint')} />
        <Row icon="log-out" label={t('join.leave')} hint={t('join.leaveHint')} />
      </MenuGroup>
    </>
  );
}

export function InvitationAnswer({ code, invitation, onDeclined }) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const join = useAction('joinTeam', { onSuccess: ({ teamId }) => router.replace(`/teams/${teamId}`) });
  const decline = useAction('declineInvitation', { onSuccess: onDeclined });
  const failure = join.error ?? decline.error;
  const thenBack = (pathname) => () => router.replace({ pathname, params: { next: `/join#${code}` } });

  async function askToDecline() {
    const question = {
      title: t('join.declineTitle'),
      text: t('join.declineText'),
      action: t('join.declineAction'),
      danger: true,
    };
    if (await confirm(question)) decline.mutate({ code });
  }

  if (invitation.alreadyInTeam)
    return <Button label={t('join.action')} disabled reason={t('join.already')} />;
  return (
    <>
      <FormError message={failure && errorMessage(failure)} />
      {invitation.shared ? (
        <Button label={t('join.action')} busy={join.isPending} onPress={() => join.mutate({ code })} />
      ) : (
        <>
          <Button label={t('join.register')} onPress={thenBack('/register')} />
          <Button small variant="secondary" label={t('join.signIn')} onPress={thenBack('/sign-in')} />
        </>
      )}
      <Button
        small
        variant="quiet"
        label={t('join.decline')}
        busy={decline.isPending}
        onPress={askToDecline}
      />
    </>
  );
}
