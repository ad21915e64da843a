import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { sendOrQueue, useOutbox } from '@/lib/outbox';
import { useSession } from '@/lib/session';
import { TestimonySheet } from './testimony-sheet';

export function SupporterTools({ complaint: { id: complaintId, title, viewer } }) {
  const { t } = useTranslation('supports');
  const confirm = useConfirm();
  const suspended = useSession(({ user }) => user?.suspended);
  const [writing, setWriting] = useState(false);
  const [withdrawal] = useOutbox({ call: 'withdrawSupport', complaintId, state: 'pending' });

  async function withdraw() {
    const question = { title: t('withdraw.title'), text: t('withdraw.text'), action: t('withdraw.action') };
    if (!(await confirm({ ...question, icon: 'minus-circle', danger: true }))) return;
    await sendOrQueue('withdrawSupport', { complaintId }, { label: title }).then(
      ({ queued }) =>
        toast(t(queued ? 'withdraw.queued' : 'withdraw.done'), queued ? 'attention' : 'positive'),
      showFailure,
    );
  }

  return (
    <>
      <MenuGroup title={t('yours')}>
        {viewer.supported && !viewer.hasTestimony && !withdrawal && !suspended && (
          <Row
            icon="message-circle"
            label={t('testimony.add')}
            hint={t('testimony.addHint')}
            onPress={() => setWriting(true)}
          />
        )}
        <Row
          icon="minus-circle"
          tone="muted"
          label={t('withdraw.label')}
          disabled={Boolean(withdrawal)}
          right={withdrawal && <PendingBadge item={withdrawal} />}
          onPress={withdraw}
        />
      </MenuGroup>
      <TestimonySheet complaintId={complaintId} open={writing} onClose={() => setWriting(false)} />
    </>
  );
}
