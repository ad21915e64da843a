import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { callKey, queryClient } from '@/lib/query';

// On a slow network the next read can be seconds behind, and the count must not dip meanwhile.
function showReply(complaintId, { waiting = false, ...figures }) {
  const viewer = { supported: !waiting, supportWaits: waiting, supportBlocker: 'already_supported' };
  queryClient.setQueryData(callKey('getComplaint', { complaintId }), (known) =>
    known && !known.viewer.supported
      ? { ...known, ...figures, viewer: { ...known.viewer, ...viewer } }
      : undefined,
  );
}

/** `support()` sends one support however often it is called. It gives `{ waiting }` if that was taken or queued. */
export function useSupport({ id: complaintId, title }) {
  const { t } = useTranslation('complaints');
  const queued = useOutbox({ call: 'supportComplaint', complaintId, state: 'pending' }).length > 0;
  const [sending, setSending] = useState(false);
  const tapped = useRef(false);

  function taken({ reply }) {
    if (reply) showReply(complaintId, reply);
    else toast(t('support.queued'), 'attention');
    return { waiting: reply?.waiting };
  }

  function refused(error) {
    if (error.code === 'already_supported') return {};
    showFailure(error);
    return null;
  }

  async function support() {
    if (tapped.current || queued) return null;
    tapped.current = true;
    setSending(true);
    const outcome = await sendOrQueue('supportComplaint', { complaintId }, { label: title }).then(
      taken,
      refused,
    );
    tapped.current = false;
    setSending(false);
    return outcome;
  }

  return { support, onItsWay: queued || sending, waitsForSignal: queued && !sending };
}
