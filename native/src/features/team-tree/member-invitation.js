import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';
import { InvitationCard } from '@/features/teams/invitation-card';
import { useMyTeam } from '@/features/teams/use-my-teams';

/** Where a pending seat's invitation stands, with a new code on request. */
export function MemberInvitation({ member }) {
  const { t } = useTranslation('teams');
  const { teamId, id: memberId, invitation } = member;
  const teamName = useMyTeam(teamId)?.name ?? '';
  const resend = useAction('resendInvitation', { onError: showFailure });
  const revoke = useAction('revokeInvitation', { onError: showFailure, onSuccess: resend.reset });
  const confirm = useConfirm();

  async function endCode(action, words) {
    const question = {
      title: t(`invite.${words}Title`),
      text: t('invite.stops'),
      action: t(`invite.${words}Action`),
    };
    if (invitation !== 'open' || (await confirm(question))) action.mutate({ teamId, memberId });
  }

  return (
    <>
      <Callout
        title={t(`invitation.${invitation}`)}
        text={t(invitation === 'open' ? 'invite.waiting' : 'invite.closed')}
      >
        <View className="flex-row flex-wrap gap-2 pt-1">
          <Button
            small
            icon="send"
            label={t('invite.resend')}
            busy={resend.isPending}
            onPress={() => endCode(resend, 'resend')}
          />
          {invitation === 'open' && (
            <Button
              small
              variant="secondary"
              label={t('invite.revoke')}
              busy={revoke.isPending}
              onPress={() => endCode(revoke, 'revoke')}
            />
          )}
        </View>
      </Callout>
      {resend.data && invitation === 'open' && <InvitationCard seat={resend.data} teamName={teamName} />}
    </>
  );
}
