import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { goBack, QueryState, Screen, SubmitButton, toast, useLeaveGuard } from '@/components';
import { useAction, useCall } from '@/lib/query';

export const ADMIN = ['admin'];

/** Reads what an administrator edits. It stays off the disk, so a form never starts from old values. */
export const useAdminCall = (name, input) => useCall(name, input, { persist: false });

/** Shows the screen that `children` makes from a reply, and a waiting screen until there is one. */
export function Loaded({ title, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen title={title} access={ADMIN}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/** A form whose one button sends `call`, with `params` for its path. `next(reply)` names where to go on to. */
export function FormScreen({ form, call, params, action, next, children, ...screen }) {
  const { t } = useTranslation('admin');
  const save = useAction(call);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function send(input) {
    const reply = await save.mutateAsync({ ...input, ...params });
    allowLeaving();
    if (next) return router.replace(next(reply));
    toast(t('saved'));
    return goBack();
  }

  const footer = <SubmitButton form={form} label={action ?? t('save')} onPress={form.submit(send)} />;
  return (
    <Screen access={ADMIN} footer={footer} {...screen}>
      {children}
    </Screen>
  );
}
