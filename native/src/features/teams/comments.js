import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField, useConfirmExit } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { useCallForm } from '@/lib/form';
import { sendOrQueue, useOutbox } from '@/lib/outbox';

export const COMMENT_LOOK = { icon: 'message-circle', tone: 'neutral' };

/** Comments on a task or a report through the queue. `subject` holds the id that its `call` takes. */
export function CommentForm({ call, subject, maxLength }) {
  const { t } = useTranslation('teams');
  const form = useCallForm(call, { defaultValues: { text: '' } });
  const { isDirty } = form.formState;
  useConfirmExit(isDirty);

  async function send(input) {
    await sendOrQueue(call, { ...input, ...subject });
    form.reset();
  }

  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('comments.add')}
        multiline
        maxLength={maxLength}
        style={{ minHeight: 72 }}
      />
      {isDirty && (
        <SubmitButton
          form={form}
          variant="secondary"
          icon="send"
          label={t('comments.send')}
          onPress={form.submit(send)}
        />
      )}
    </>
  );
}

/** Timeline entries, oldest first, for the comments that are still on this device and not among the `events`. */
export function useUnsentComments(call, subject, events) {
  const { t } = useTranslation('teams');
  return useOutbox({ call, ...subject })
    .filter((item) => !events.some((event) => event.id === item.id))
    .map((item) => ({
      key: item.id,
      ...COMMENT_LOOK,
      title: t('comments.you'),
      text: item.input.text,
      content: <PendingBadge item={item} />,
    }));
}
