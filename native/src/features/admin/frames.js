import { useTranslation } from 'react-i18next';
import { goBack, QueryState, Screen, SubmitButton, toast, useConfirmExit } from '@/components';
import { useAction, useCall } from '@/lib/query';

export const ADMIN = ['admin'];

/** Reads what a form edits. No copy is kept, since saving an old one would undo later changes. */
export const useFreshCall = (name, input, options) =>
  useCall(name, input, { persist: false, gcTime: 0, ...options });

/** Shows the screen that `children` makes from a reply, and a waiting screen until there is one. A new record is `{}`. */
export function Loaded({ query, isNew, children, ...screen }) {
  if (isNew || query.data) return children(isNew ? {} : query.data);
  return (
    <Screen access={ADMIN} {...screen}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/**
 * A form whose one button sends `call`, with `params` for its path and whatever `prepare(values)` adds.
 * It then goes back, unless `onSaved(reply)` leads elsewhere.
 */
export function FormScreen({ form, call, params, prepare, action, onSaved, children, ...screen }) {
  const { t } = useTranslation('admin');
  const save = useAction(call);
  const allowLeaving = useConfirmExit(form.formState.isDirty);

  async function send(input, values) {
    const reply = await save.mutateAsync({ ...input, ...params, ...(await prepare?.(values)) });
    allowLeaving();
    if (onSaved) return onSaved(reply);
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
