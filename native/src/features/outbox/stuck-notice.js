import { useTranslation } from 'react-i18next';
import { FeedRow } from '@/components';
import { Notice } from '@/components/one-notice';
import { needsAttention, useOutbox } from '@/lib/outbox';

/** A refusal can come hours after someone pressed Send, when they are no longer looking. */
export function StuckNotice() {
  const { t } = useTranslation('outbox');
  const count = useOutbox(needsAttention).length;
  if (!count) return null;
  return (
    <Notice kind="stuck">
      <FeedRow
        unread
        icon="alert-circle"
        tone="danger"
        title={t('stuck', { count })}
        detail={t('stuckHint')}
        href="/outbox"
      />
    </Notice>
  );
}
