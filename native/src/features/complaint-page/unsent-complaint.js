import { useTranslation } from 'react-i18next';
import { Callout, Screen } from '@/components';
import { ItemActions } from '@/features/outbox/item-actions';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { QueuedPhotos } from '@/features/outbox/queued-photos';
import { errorMessage } from '@/lib/api';
import { formatAge } from '@/lib/format';
import { StoryCard } from './story';
import { leaveForOwnComplaints } from './take-back';

export function UnsentComplaint({ item }) {
  const { t } = useTranslation('complaints');
  const refused = item.state === 'refused';
  return (
    <Screen title={t('detail.complaint')}>
      <StoryCard
        complaint={item.input}
        badge={<PendingBadge item={item} />}
        byline={formatAge(item.createdAt)}
      >
        <QueuedPhotos item={item} />
      </StoryCard>
      <Callout
        role="status"
        tone={refused ? 'danger' : 'attention'}
        title={t(refused ? 'unsent.refused' : 'unsent.title')}
        text={refused ? errorMessage(item.error) : t('unsent.text')}
      >
        <ItemActions item={item} onDiscarded={leaveForOwnComplaints} />
      </Callout>
    </Screen>
  );
}
