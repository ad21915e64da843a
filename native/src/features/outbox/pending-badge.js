import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components';
import { needsAttention } from '@/lib/outbox';

/** Says where an item of the queue stands. Without an item it shows nothing. */
export function PendingBadge({ item }) {
  const { t } = useTranslation('outbox');
  if (!item) return null;
  if (needsAttention(item)) return <StatusBadge tone="danger" icon="alert-circle" label={t('attention')} />;
  if (item.state === 'photos') {
    return (
      <StatusBadge tone="attention" icon="image" label={t('photosPending', { count: item.photos.length })} />
    );
  }
  if (item.urgent) return <StatusBadge tone="danger" icon="alert-triangle" label={t('notSent')} />;
  return <StatusBadge tone="attention" icon="clock" label={t('pending')} />;
}
