import { TEAM_OWNER_ROLES } from '@election-platform/contract/teams';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Callout, goBack, Screen, SubmitButton, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { useSession } from '@/lib/session';

export function NewTeamScreen() {
  const { t } = useTranslation('teams');
  const { then } = useLocalSearchParams();
  const hasPhone = Boolean(useSession().user?.phone);
  const form = useCallForm('createTeam', { defaultValues: { name: '' } });
  const create = useAction('createTeam', {
    onSuccess: (team) => (then === 'back' ? goBack() : router.replace(`/teams/${team.id}`)),
  });
  const submit = form.submit((input) => create.mutateAsync(input));
  const footer = <SubmitButton form={form} label={t('new.action')} onPress={submit} />;
  return (
    <Screen title={t('new.title')} access={TEAM_OWNER_ROLES} footer={footer}>
      <TextField
        control={form.control}
        name="name"
        label={t('new.name')}
        hint={t('new.hint')}
        maxLength={80}
        autoFocus
        onSubmitEditing={submit}
      />
      <Callout title={t(hasPhone ? 'new.phoneShown' : 'new.noPhone')} text={t('new.phoneText')}>
        {!hasPhone && (
          <Button
            small
            variant="secondary"
            className="self-start"
            label={t('new.addPhone')}
            href="/settings/contacts"
          />
        )}
      </Callout>
    </Screen>
  );
}
