import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuGroup, QueryState, Row, Screen, SubmitButton, TextField, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction, useCall } from '@/lib/query';
import { JoinLinks } from './join-links';
import { RemovePendingRow } from './remove-pending-row';

function Rename({ team }) {
  const { t } = useTranslation('teams');
  const form = useCallForm('renameTeam', { values: { teamId: team.id, name: team.name } });
  const rename = useAction('renameTeam', { onSuccess: () => toast(t('settings.renamed')) });
  return (
    <>
      <TextField control={form.control} name="name" label={t('new.name')} maxLength={80} />
      {form.formState.isDirty && (
        <SubmitButton
          form={form}
          variant="secondary"
          label={t('settings.rename')}

          onPress={form.submit((input) => rename.mutateAsync(input))}
        />
      )}
    </>
  );
}

function Choices({ team, renew }) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const { id: teamId, memberId, name } = team;
  const exit = useAction(memberId ? 'removeMember' : 'deleteTeam', {
    onError: showFailure,
    onSuccess() {
      toast(t(memberId ? 'settings.leave.done' : 'settings.delete.done', { name }));
      router.dismissTo('/');
    },
  });
  const row = (key, onConfirmed, danger) => ({
    label: t(`settings.${key}.label`),
    async onPress() {
      const words = (part) => t(`settings.${key}.${part}`, { name, lead: team.lead?.name });
      if (await confirm({ title: words('title'), text: words('text'), action: words('action'), danger }))
        onConfirmed();
    },
  });
  return (
    <MenuGroup>
      <Row icon="users" label={t('settings.others')} hint={t('settings.othersHint')} href="/teams" />
      {team.pendingCount > 0 && (
        <Row
          icon="link"
          hint={t('settings.renew.hint', { count: team.pendingCount })}
          {...row('renew', () => renew.mutate({ teamId }))}
        />
      )}
      {team.pendingCount > 0 && <RemovePendingRow teamId={teamId} count={team.pendingCount} />}
      {memberId ? (
        <Row icon="log-out" tone="danger" {...row('leave', () => exit.mutate({ teamId, memberId }), true)} />
      ) : (
        <Row icon="trash-2" tone="danger" {...row('delete', () => exit.mutate({ teamId }), true)} />
      )}
    </MenuGroup>
  );
}

export function TeamSettingsScreen() {
  const { t } = useTranslation('teams');
  const { teamId } = useLocalSearchParams();
  const query = useCall('getTeam', { teamId });
  const renew = useAction('renewInvitations', {
    onError: showFailure,
    onSuccess: ({ members }) => members.length || toast(t('settings.renew.none')),
  });
  const count = renew.data?.members.length;
  if (count)
    return (
      <JoinLinks
        title={t('links.title')}
        heading={t('settings.renew.done', { count })}
        teamName={query.data?.name}
        links={renew.data}
      />
    );
  return (
    <Screen access="user" title={t('settings.title')} subtitle={query.data?.name}>
      <QueryState query={query}>
        {(team) => (
          <>
            {team.role === 'owner' && <Rename team={team} />}
            <Choices team={team} renew={renew} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
