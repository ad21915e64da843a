import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Card, Text } from '@/components';
import { ItemActions } from '@/features/outbox/item-actions';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { QueuedPhotos } from '@/features/outbox/queued-photos';
import { errorMessage } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { CallLead } from './call-lead';
import { TypeBadge } from './report-row';

export function UnsentReport({ item }) {
  const { t } = useTranslation('reports');
  const { type, text, teamId } = item.input;
  const refusal = item.state === 'refused' && errorMessage(item.error);
  const words = item.urgent ? 'unsent.emergency' : 'unsent.report';
  return (
    <>
      <Callout
        role="alert"
        tone={item.urgent || refusal ? 'danger' : 'attention'}
        title={t(refusal ? 'unsent.refused' : `${words}.title`)}
        text={refusal || t(`${words}.text`)}
      />
      {item.urgent && <CallLead teamId={teamId} variant="danger" />}
      <Card>
        <View className="flex-row flex-wrap gap-2">
          <TypeBadge type={type} />
          <PendingBadge item={item} />
        </View>
        <Text selectable>{text}</Text>
        {item.photos.length > 0 && <QueuedPhotos item={item} />}
        <Text variant="caption" tone="muted">
          {t('writtenAt', { time: formatDateTime(item.createdAt) })}
        </Text>
      </Card>
      <ItemActions item={item} />
    </>
  );
}
