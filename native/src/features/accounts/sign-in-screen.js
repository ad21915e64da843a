import { useTranslation } from 'react-i18next';
import { Button, Callout, PasswordField, Screen, SubmitButton } from '@/components';
import { api } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { startSession, useSession } from '@/lib/session';
import { ContactField, ONE_CONTACT } from './contact-field';
import { withDeviceKey } from './device-key';
import { useReturn } from './use-return';

export function SignInScreen() {
  const { t } = useTranslation('accounts');
  const expired = useSession((session) => session.expired);
  const switchTo = useReturn();
  const form = useCallForm('login', { ...ONE_CONTACT, defaultValues: { contact: '', password: '' } });
  const submit = form.submit(async (input) => startSession(await api.login(await withDeviceKey(input))));

  return (
    <Screen title={t('common:signIn')}>
      {expired && <Callout tone="attention" text={t('signIn.expired')} />}
      <ContactField
        control={form.control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <SubmitButton form={form} label={t('common:signIn')} onPress={submit} />
      <Button small variant="quiet" label={t('signIn.forgot')} onPress={() => switchTo('/reset')} />
      <Button variant="secondary" label={t('register.title')} onPress={() => switchTo('/register')} />
    </Screen>
  );
}
