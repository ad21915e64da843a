import { useTranslation } from 'react-i18next';
import { Callout, MenuGroup, PasswordField, Row, TextField } from '@/components';
import { useCodeChannels } from '@/features/accounts/codes';
import { useCallForm } from '@/lib/form';
import { useSession } from '@/lib/session';
import { SettingsForm } from './settings-form';

function Confirmations() {
  const { t } = useTranslation('confirmations');
  const { user } = useSession();
  const { channels } = useCodeChannels();
  if (!channels.length) return null;
  return (
    <MenuGroup>
      {channels
        .filter((channel) => user[channel])
        .map((channel) =>
          user[`${channel}Confirmed`] ? (
            <Row key={channel} icon="check-circle" label={user[channel]} hint={t('confirmed')} />
          ) : (
            <Row
              key={channel}
              icon="alert-circle"
              tone="attention"
              label={user[channel]}
              hint={t('unconfirmed')}
              value={t('action')}
              href={{ pathname: '/confirm', params: { channel } }}
            />
          ),
        )}
      <Row icon="plus" label={t('confirmAnother')} hint={t('confirmAnotherHint')} href="/confirm" />
    </MenuGroup>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const values = { phone: user?.phone ?? '', email: user?.email ?? '', password: '' };
  const form = useCallForm('changeContacts', { values, resetOptions: { keepDirtyValues: true } });
  return (
    <SettingsForm form={form} call="changeContacts" title={t('contacts.title')}>
      <Confirmations />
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
