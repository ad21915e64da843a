import { useTranslation } from 'react-i18next';
import { Button, Callout, goBack, PasswordField, Screen, SubmitButton } from '@/components';
import { SecretCode } from '@/features/accounts/secret-code';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { useSession } from '@/lib/session';

export function RecoveryScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const form = useCallForm('makeRecoveryCode', { defaultValues: { password: '' } });
  const make = useAction('makeRecoveryCode');
  const submit = form.submit((input) => make.mutateAsync(input));

  if (make.data) {
    return (
      <Screen
        title={t('recovery.title')}
        access="user"
        footer={<Button label={t('recovery.kept')} onPress={goBack} />}
      >
        <SecretCode code={make.data.code} text={t('recovery.keep')} />
      </Screen>
    );
  }
  const footer = <SubmitButton form={form} label={t('recovery.action')} onPress={submit} />;
  return (
    <Screen title={t('recovery.title')} access="user" footer={footer}>
      <Callout text={t(user?.hasRecoveryCode ? 'recovery.replaces' : 'recovery.intro')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('yourPassword')}
        hint={t('passwordWhy')}
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
