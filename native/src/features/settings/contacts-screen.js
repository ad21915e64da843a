import { useTranslation } from 'react-i18next';
import { Callout, PasswordField, TextField } from '@/components';
import { useCallForm } from '@/lib/form';
import { useSession } from '@/lib/session';
import { SettingsForm } from './settings-form';

export function ContactsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const values = { phone: user?.phone ?? '', email: user?.email ?? '', password: '' };
  const form = useCallForm('changeContacts', { values, resetOptions: { keepDirtyValues: true } });
  return (
    <SettingsForm form={form} call="changeContacts" title={t('contacts.title')}>
      <Callout text={t('contacts.intro')} />
      <TextField control={form.control} name="phone" kind="phone" label={t('contacts.phone')} />
      <TextField control={form.control} name="email" kind="email" label={t('contacts.email')} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('yourPassword')}
        hint={t('passwordWhy')}
      />
    </SettingsForm>
  );
}
