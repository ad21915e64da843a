import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { callKey, queryClient } from '@/lib/query';
import { useRequireUser } from '@/lib/sign-in-gate';

// On a slow network the next read can be seconds behind, and the count must not dip meanwhile.
function showReply(complaintId, reply) {
  queryClient.setQueryData(callKey('getComplaint', { complaintId }), (known) =>
    known && !known.viewer.supported
      ? {
          ...known,
          ...reply,
          viewer: { ...known.viewer, supported: true, supportBlocker: 'already_supported' },
        }
      : undefined,
  );
}

/** `support()` sends one support however often it is called, and says whether it was taken or queued. */
export function useSupport({ id: complaintId, title }) {
  const { t } = useTranslation('complaints');
  const requireUser = useRequireUser();
  const queued = useOutbox({ call: 'supportComplaint', complaintId, state: 'pending' }).length > 0;
  const [sending, setSending] = useState(false);
  const tapped = useRef(false);

  function taken({ reply }) {
    if (reply) showReply(complaintId, reply);
    else toast(t('support.queued'), 'attention');
    return true;
  }

  function refused(error) {
    if (error.code === 'already_supported') return true;
    showFailure(error);
    return false;
  }

  async function support() {
    if (tapped.current || queued || !requireUser()) return false;
    tapped.current = true;
    setSending(true);
    const counted = await sendOrQueue('supportComplaint', { complaintId }, { label: title }).then(
      taken,
      refused,
    );
    tapped.current = false;
    setSending(false);
    return counted;
  }

  return { support, unconfirmed: queued || sending, waitsForSignal: queued && !sending };
}
