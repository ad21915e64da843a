import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen, SubmitButton, toast, useConfirmExit } from '@/components';
import { useClose } from '@/components/use-close';
import { useMayDiscard } from '@/components/use-confirm-exit';
import { useAction, useCall } from '@/lib/query';
import { useSession } from '@/lib/session';

export const ADMIN = ['admin'];

/** Election officers share some of these screens. */
export const useIsAdmin = () => Boolean(useSession().user?.roles.includes('admin'));

const Reopen = createContext(null);

/** Reads what a form edits. No copy is kept, since saving an old one would undo later changes. */
export const useFreshCall = (name, input, options) =>
  useCall(name, input, { persist: false, gcTime: 0, ...options });

/** Shows the screen that `children` makes from a reply, and a waiting screen until there is one. A new record is `{}`. */
export function Loaded({ query, isNew, children, ...screen }) {
  const [opening, setOpening] = useState(0);
  const reopen = () => query.refetch().then(() => setOpening(opening + 1));
  if (isNew || query.data) {
    return (
      <Reopen key={opening} value={reopen}>
        {children(isNew ? {} : query.data)}
      </Reopen>
    );
  }
  return (
    <Screen access={ADMIN} {...screen}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/**
 * A form whose one button sends `call`, with `params` for its path and whatever `prepare(values)` adds.
 * It then goes back, unless `onSaved(reply)` leads elsewhere. `mayProceed(input)` can ask first.
 */
export function FormScreen({
  form,
  call,
  params,
  prepare,
  mayProceed,
  action,
  onSaved,
  children,
  ...screen
}) {
  const { t } = useTranslation('admin');
  const save = useAction(call);
  const reopen = use(Reopen);
  const close = useClose();
  const mayDiscard = useMayDiscard();
  const allowLeaving = useConfirmExit(form.formState.isDirty);

  async function send(input, values) {
    if (mayProceed && !(await mayProceed(input))) return undefined;
    const reply = await save.mutateAsync({ ...input, ...params, ...(await prepare?.(values)) });
    allowLeaving();
    if (onSaved) return onSaved(reply);
    toast(t('saved'));
    return close();
  }

  const footer = (
    <>
      <SubmitButton form={form} label={action ?? t('save')} onPress={form.submit(send)} />
      {reopen && save.error?.code === 'stale_form' && (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('results:reopen')}
          onPress={async () => (await mayDiscard()) && reopen()}
        />
      )}
    </>
  );
  return (
    <Screen access={ADMIN} footer={footer} {...screen}>
      {children}
    </Screen>
  );
}
