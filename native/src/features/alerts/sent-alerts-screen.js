import { useTranslation } from 'react-i18next';
import { FeedRow, PagedList, Screen, Text } from '@/components';
import { formatAge, formatNumber } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { AlertLabel } from './alert-label';

export function SentAlertsScreen() {
  const { t } = useTranslation('alerts');
  const query = usePagedCall('listSentAlerts');
  const renderItem = ({ item }) => (
    <FeedRow
      href={`/alerts/${item.id}`}
      icon="volume-2"
      title={item.targetName}
      detail={item.text}
      meta={formatAge(item.sentAt)}
    >
      <AlertLabel official={item.official} campaign={item.campaign} />
      <Text variant="caption" tone="muted">
        {t('people', { count: item.audienceSize, number: formatNumber(item.audienceSize) })}
      </Text>
    </FeedRow>
  );
  const empty = {
    icon: 'volume-2',
    title: t('sent.empty'),
    action: { label: t('compose.title'), href: '/alerts/new' },
  };
  return (
    <Screen title={t('sent.title')} access="user" scroll={false}>
      <PagedList query={query} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}
