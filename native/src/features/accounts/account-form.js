import { contactOf } from '@election-platform/contract/accounts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CheckboxField, PasswordField, Screen, SubmitButton, TextField } from '@/components';
import { AreaField } from '@/features/areas/area-field';
import { api } from '@/lib/api';
import { useCallForm } from '@/lib/form';
import { CodeField, SendCodeButton, useCodeChannels } from './codes';
import { ContactField, ONE_CONTACT } from './contact-field';
import { withDeviceKey } from './device-key';

const BLANK = { name: '', contact: '', password: '', constituencyId: '', acceptTerms: false };

/** Lets the real owner of a contact prove it, when another account holds it. */
function ContactClaim({ form, taken }) {
  const [sent, setSent] = useState(false);
  const { channels } = useCodeChannels();
  if (!channels.some((channel) => channel in contactOf(taken))) return null;
  return (
    <>
      <SendCodeButton form={form} purpose="register" onSent={() => setSent(true)} />
      {sent && <CodeField control={form.control} />}
    </>
  );
}

/** The screen that makes an account. With a set-up `code` it makes the first administrator's. */
export function AccountForm({ title, action, code, intro, onSession, children }) {
  const { t } = useTranslation('accounts');
  const call = code === undefined ? 'register' : 'setUpAdmin';
  const [taken, setTaken] = useState(null);
  const form = useCallForm(call, {
    ...ONE_CONTACT,
    defaultValues: BLANK,
    toInput: (values) => ({
      ...ONE_CONTACT.toInput(values),
      code: code ?? (values.contact === taken ? values.code : undefined),
    }),
  });
  const { control } = form;
  const isTaken = useWatch({ control, name: 'contact' }) === taken;
  const submit = form.submit(async (input, { contact }) => {
    const session = await api[call](await withDeviceKey(input)).catch((error) => {
      if (call === 'register' && error.code === 'contact_taken') setTaken(contact);
      return Promise.reject(error);
    });
    await onSession(session);
  });

  const footer = <SubmitButton form={form} label={action} onPress={submit} />;
  return (
    <Screen title={title} footer={footer}>
      {intro}
      <TextField control={control} name="name" label={t('name')} autoComplete="name" autoCapitalize="words" />
      <ContactField control={control} hint={t('register.contactHint')} />
      {isTaken && <ContactClaim form={form} taken={taken} />}
      <PasswordField isNew control={control} name="password" label={t('password')} hint={t('passwordHint')} />
      {call === 'register' && (
        <AreaField
          allowNone
          control={control}
          name="constituencyId"
          label={t('home')}
          hint={t('register.homeHint')}
        />
      )}
      <CheckboxField control={control} name="acceptTerms" label={t('register.accept')} />
      <View className="flex-row flex-wrap justify-center">
        <Button small variant="quiet" label={t('terms.title')} href="/terms" />
        <Button small variant="quiet" label={t('privacy.title')} href="/privacy" />
      </View>
      {children}
    </Screen>
  );
}
