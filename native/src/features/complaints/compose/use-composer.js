import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { useCallForm } from '@/lib/form';
import { newId } from '@/lib/ids';
import { sendOrQueue } from '@/lib/outbox';
import { callKey, queryClient } from '@/lib/query';
import { usePositionCheck } from './use-position-check';

export const STEPS = [
  { name: 'problem', fields: ['title', 'category', 'body'] },
  { name: 'place', fields: ['constituencyId', 'place', 'lat', 'lng', 'photos'] },
  { name: 'review', fields: [] },
];

const hasContent = ({ title, body, place, photos }) => Boolean(title || body || place || photos.length);

function useSavedAsTyped({ subscribe, getFieldState, trigger }, { save, clear }) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (hasContent(values)) save(values);
          else clear();
          // Steps are checked before any submit, and until one the form would leave a mended field's error up.
          if (name && getFieldState(name).error) trigger(name);
        },
      }),
    [subscribe, getFieldState, trigger, save, clear],
  );
}

/** The wizard's form, its step, and sending. `drafts` holds the actions of `useDraft`. */
export function useComposer(defaultValues, drafts) {
  const { t } = useTranslation('complaints');
  const form = useCallForm('createComplaint', { defaultValues });
  const [id] = useState(newId);
  const [step, setStep] = useState(0);
  const [areaId, name] = useWatch({ control: form.control, name: ['constituencyId', 'constituencyName'] });
  const { confirmPosition } = usePositionCheck(form.control, { id: areaId, name });
  useSavedAsTyped(form, drafts);

  async function deliver(input, { photos }) {
    const { reply } = await sendOrQueue('createComplaint', { ...input, id }, { photos, draft: drafts });
    if (reply) {
      queryClient.setQueryData(callKey('getComplaint', { complaintId: id }), reply);
      toast(t('compose.sent'));
    }
    router.replace(`/complaints/${id}`);
  }

  async function send() {
    await form.submit(deliver)();
    const faulty = STEPS.findIndex(({ fields }) => fields.some((name) => form.getFieldState(name).error));
    if (faulty >= 0) setStep(faulty);
  }

  async function next() {
    if (!(await form.trigger(STEPS[step].fields, { shouldFocus: true }))) return;
    if (STEPS[step].name !== 'place' || (await confirmPosition())) setStep(step + 1);
  }

  return { form, step, setStep, next, send };
}
