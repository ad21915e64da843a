import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SubmitButton, toast, useLeaveGuard } from '@/components';
import { api } from '@/lib/api';
import { useAction } from '@/lib/query';

// A stored copy could be older than the record, and saving would then undo changes.
export const FRESH = { persist: false, gcTime: 0 };

/** A stored picture as the value of a `PhotosField`. */
export const pictureValue = (url) => (url ? [{ id: url, uri: url, stored: true }] : []);

async function pictureUrl([photo]) {
  if (!photo) return null;
  return photo.stored
    ? photo.uri
    : (await api.uploadMedia({ id: photo.id, purpose: 'profile', file: photo })).url;
}

/** Shows `children(data)`, which is a whole screen, once the record has loaded, or at once for a new one. */
export function Loaded({ query, isNew, children, ...screen }) {
  if (isNew || query.data) return children(isNew ? {} : query.data);
  return (
    <Screen {...screen}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

/** A form whose `picture` is uploaded first and sent as `pictureField`, with `extra`, to `call`. */
export function Editor({ form, call, extra, pictureField, onSaved, children, ...screen }) {
  const { t } = useTranslation('profiles');
  const save = useAction(call);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const submit = form.submit(async (input, { picture }) => {
    const saved = await save.mutateAsync({ ...input, ...extra, [pictureField]: await pictureUrl(picture) });
    allowLeaving();
    toast(t('saved'));
    onSaved(saved);
  });
  const footer = <SubmitButton form={form} label={t('save')} onPress={submit} />;
  return (
    <Screen {...screen} footer={footer}>
      {children}
    </Screen>
  );
}
