import { useTranslation } from 'react-i18next';
import { Callout, PasswordField } from '@/components';
import { useCallForm } from '@/lib/form';
import { SettingsForm } from './settings-form';

export function PasswordScreen() {
  const { t } = useTranslation('settings');
  const form = useCallForm('changePassword', { defaultValues: { password: '', newPassword: '' } });
  return (
    <SettingsForm
      form={form}
      call="changePassword"
      title={t('password.title')}
      action={t('password.action')}
      saved={t('password.saved')}
    >
      <Callout text={t('password.intro')} />
      <PasswordField control={form.control} name="password" label={t('password.current')} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('accounts:newPassword')}
        hint={t('accounts:passwordHint')}
      />
    </SettingsForm>
  );
}
