import { useTranslation } from 'react-i18next';
import { PagedList, Screen, Text } from '@/components';
import { needsAttention, sendNow, useOutbox } from '@/lib/outbox';
import { OutboxItem } from './outbox-item';

// The list reads the device, so it is always loaded; pulling it down tries to send.
const ON_DEVICE = { data: {}, refetch: sendNow };

const under = (heading, items) => (items.length ? [{ id: heading, heading }, ...items] : []);

export function OutboxScreen() {
  const { t } = useTranslation('outbox');
  const items = useOutbox();
  const waiting = items.filter((item) => !needsAttention(item));
  const rows = [...under('attention', items.filter(needsAttention)), ...under('waiting', waiting)];

  const renderItem = ({ item }) =>
    item.heading ? (
      <Text variant="overline" tone="muted" level={2} className="pt-2">
        {t(item.heading)}
      </Text>
    ) : (
      <OutboxItem key={item.id} item={item} />
    );

  return (
    <Screen title={t('title')} access="user" scroll={false}>
      <PagedList
        query={ON_DEVICE}
        items={rows}
        renderItem={renderItem}
        footer={waiting.length > 0 && <Text tone="muted">{t('waitingHint')}</Text>}
        empty={{ icon: 'check', title: t('empty.title'), text: t('empty.text') }}
      />
    </Screen>
  );
}
