import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, FormError, Screen, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';

export function NewTeamScreen() {
  const { t } = useTranslation('teams');
  const form = useCallForm('createTeam', { defaultValues: { name: '' } });
  const create = useAction('createTeam', { onSuccess: (team) => router.replace(`/teams/${team.id}`) });
  const submit = form.submit((input) => create.mutateAsync(input));
  const footer = (
    <>
      <FormError form={form} />
      <Button label={t('new.action')} onPress={submit} busy={form.submitting} />
    </>
  );
  return (
    <Screen title={t('new.title')} access={['candidate']} footer={footer}>
      <TextField
        control={form.control}
        name="name"
        label={t('new.name')}
        hint={t('new.hint')}
        maxLength={80}
        autoFocus
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
