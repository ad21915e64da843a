import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';
import { errorMessage } from '@/lib/api';
import { needsAttention, useOutbox } from '@/lib/outbox';
import { ItemActions } from './item-actions';
import { QueuedPhotos } from './queued-photos';

/** A saved record's photos that are still on this device, with a retry once one has failed. */
export function PendingPhotos({ recordId }) {
  const { t } = useTranslation('outbox');
  const [item] = useOutbox((queued) => queued.state === 'photos' && queued.recordId === recordId);
  if (!item) return null;
  const count = item.photos.length;
  return (
    <Callout
      role="status"
      tone={needsAttention(item) ? 'danger' : 'attention'}
      title={t(item.error ? 'photos.failed' : 'photos.sending', { count })}
      text={item.error && errorMessage(item.error)}
    >
      <QueuedPhotos item={item} />
      {item.error && <ItemActions item={item} />}
    </Callout>
  );
}
