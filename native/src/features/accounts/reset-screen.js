import { useTranslation } from 'react-i18next';
import { Button, Callout, PasswordField, Screen, SubmitButton, TextField, toast } from '@/components';
import { api } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { startSession } from '@/lib/session';
import { SendCodeButton, useCodeChannels } from './codes';
import { ContactField, ONE_CONTACT } from './contact-field';
import { withDeviceKey } from './device-key';
import { useReturn } from './use-return';

export function ResetScreen() {
  const { t } = useTranslation('accounts');
  const switchTo = useReturn();
  const sendsCodes = useCodeChannels().channels.length > 0;
  const form = useCallForm('resetPassword', {
    ...ONE_CONTACT,
    defaultValues: { contact: '', code: '', password: '' },
  });
  const submit = form.submit(async (input) => {
    await startSession(await api.resetPassword(await withDeviceKey(input)));
    toast(t('reset.done'));
  });

  const footer = <SubmitButton form={form} label={t('reset.action')} onPress={submit} />;
  return (
    <Screen title={t('reset.title')} onBack={() => switchTo('/sign-in')} footer={footer}>
      <Callout text={t(sendsCodes ? 'reset.introWithCodes' : 'reset.intro')} />
      <ContactField control={form.control} />
      {sendsCodes && <SendCodeButton form={form} purpose="reset" />}
      <TextField control={form.control} name="code" kind="code" label={t('reset.code')} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        onSubmitEditing={submit}
      />
      <Button small variant="quiet" label={t('reset.operator')} href="/about" />
    </Screen>
  );
}
