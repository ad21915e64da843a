import { useTranslation } from 'react-i18next';
import { Sheet, SubmitButton, TextField, toast } from '@/components';
import { useCallForm } from '@/lib/form';
import { sendOrQueue, useOutbox } from '@/lib/outbox';

export const STATEMENT_CALLS = {
  update: 'postComplaintUpdate',
  resolve: 'resolveOwnComplaint',
  reopen: 'reopenComplaint',
};

/** Whether this statement is in the queue already. A closing or reopening that was sent twice would be refused. */
export const useIsQueued = (action, complaintId) =>
  useOutbox({ call: STATEMENT_CALLS[action], complaintId, state: 'pending' }).length > 0;

/** Takes the author's public words for one action. It stays mounted while closed, so that they are kept. */
export function StatementSheet({ action, complaintId, open, onClose }) {
  const { t } = useTranslation('complaints', { keyPrefix: 'statement' });
  const form = useCallForm(STATEMENT_CALLS[action], { defaultValues: { complaintId, text: '' } });

  async function send(input) {
    const { queued } = await sendOrQueue(STATEMENT_CALLS[action], input);
    toast(t(queued ? 'queued' : `${action}.done`), queued ? 'attention' : 'positive');
    form.reset();
    onClose();
  }

  const footer = <SubmitButton form={form} label={t(`${action}.send`)} onPress={form.submit(send)} />;
  return (
    <Sheet open={open} onClose={onClose} title={t(`${action}.title`)} footer={footer}>
      <TextField
        control={form.control}
        name="text"
        multiline
        maxLength={2000}
        label={t(`${action}.label`)}
        hint={t(`${action}.hint`)}
      />
    </Sheet>
  );
}
