import { useTranslation } from 'react-i18next';
import { goBack, Screen, SubmitButton, toast, useConfirmExit } from '@/components';
import { useAction } from '@/lib/query';
import { setUser } from '@/lib/session';

/** A settings screen that sends its form to one call, says so, and goes back. */
export function SettingsForm({ form, call, title, action, saved, children }) {
  const { t } = useTranslation('settings');
  const save = useAction(call);
  const allowLeaving = useConfirmExit(form.formState.isDirty);
  const submit = form.submit(async (input) => {
    const reply = await save.mutateAsync(input);
    if (reply.id) await setUser(reply);
    toast(saved ?? t('saved'));
    allowLeaving();
    goBack();
  });

  const footer = <SubmitButton form={form} label={action ?? t('save')} onPress={submit} />;
  return (
    <Screen title={title} access="user" footer={footer}>
      {children}
    </Screen>
  );
}
