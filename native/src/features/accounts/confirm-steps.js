import { contactOf } from '@election-platform/contract/accounts';
import { CODE_MINUTES } from '@election-platform/contract/confirmations';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Callout, PasswordField, SubmitButton, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { setUser, useSession } from '@/lib/session';
import { CodeField, DemoCode } from './codes';
import { ContactField, ONE_CONTACT } from './contact-field';

const TROUBLE = { delayed: 'attention', refused: 'danger' };

function toRequest({ contact, password }) {
  const typed = contactOf(contact);
  return { channel: Object.keys(typed)[0], ...typed, password };
}

export function ChooseContact({ channels, onSent }) {
  const { t } = useTranslation('confirmations');
  const { user } = useSession();
  const unconfirmed = channels.filter((channel) => user[channel] && !user[`${channel}Confirmed`]);
  const wanted = useLocalSearchParams().channel;
  const form = useCallForm('sendConfirmation', {
    ...ONE_CONTACT,
    toInput: toRequest,
    defaultValues: {
      contact: user[unconfirmed.includes(wanted) ? wanted : unconfirmed[0]] ?? '',
      password: '',
    },
  });
  const { control } = form;
  const isNew = ![user.email, user.phone].includes(useWatch({ control, name: 'contact' }));
  const send = useAction('sendConfirmation', { onSuccess: onSent });
  const only = channels.length === 1 && { label: t(`settings:contacts.${channels[0]}`), kind: channels[0] };
  return (
    <>
      <Callout text={t('why')} />
      <ContactField control={control} hint={isNew ? t('newContact') : undefined} {...only} />
      {isNew && (
        <PasswordField
          control={control}
          name="password"
          label={t('settings:yourPassword')}
          hint={t('settings:passwordWhy')}
        />
      )}
      <SubmitButton form={form} label={t('send')} onPress={form.submit((input) => send.mutateAsync(input))} />
    </>
  );
}

export function EnterCode({ pending: { channel, contact, state }, request, onChoose, onDone }) {
  const { t } = useTranslation('confirmations');
  const { user } = useSession();
  const form = useCallForm('checkConfirmation', {
    defaultValues: { code: '' },
    toInput: ({ code }) => ({ channel, code }),
  });
  const check = useAction('checkConfirmation');
  const resend = useAction('sendConfirmation', { onError: showFailure, onSuccess: () => toast(t('resent')) });
  const again = request ?? (contact === user[channel] && { channel });
  const submit = form.submit(async (input) => {
    await setUser(await check.mutateAsync(input));
    toast(t('done'));
    onDone();
  });
  return (
    <>
      <Callout
        tone={TROUBLE[state]}
        title={contact}
        text={t(`states.${TROUBLE[state] ? state : 'sent'}`, { minutes: CODE_MINUTES })}
      />
      <DemoCode />
      <CodeField control={form.control} onSubmitEditing={submit} />
      <SubmitButton form={form} label={t('action')} onPress={submit} />
      <Button
        variant="secondary"
        label={t('again')}
        busy={resend.isPending}
        onPress={() => (again ? resend.mutate(again) : onChoose())}
      />
      <Button small variant="quiet" label={t('another')} onPress={onChoose} />
    </>
  );
}
