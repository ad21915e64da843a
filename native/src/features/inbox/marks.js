import { isClosed } from '@election-platform/contract/complaint-rules';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { useOutbox } from '@/lib/outbox';
import { queuedOn } from './actions';

export function useWaitingText(item) {
  const { t } = useTranslation('inbox');
  return t(isClosed(item) ? 'row.closedAfter' : 'row.waiting', { count: item.daysWaiting });
}

/** Where an item stands with this office. */
export function Marks({ item }) {
  const { t } = useTranslation('inbox');
  const [queued] = useOutbox(queuedOn(item.id));
  return (
    <>
      {item.overdue && <StatusBadge tone="danger" icon="alert-circle" label={t('views.overdue')} />}
      {item.workDone && <StatusBadge tone="positive" icon="check" label={t('views.workDone')} />}
      {item.drafted && <StatusBadge tone="attention" icon="edit-3" label={t('row.draft')} />}
      {item.isDuplicate && <StatusBadge icon="copy" label={t('row.duplicate')} />}
      <PendingBadge item={queued} />
    </>
  );
}
