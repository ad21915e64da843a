import { useTranslation } from 'react-i18next';
import { Card, QueryState, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { AlertLabel } from './alert-label';

export function AudiencePreview({ query }) {
  const { t } = useTranslation('alerts');
  return (
    <QueryState query={query}>
      {({ audienceSize: count, targetName: name, official, campaign, leftToday }) => (
        <Card role="status">
          <AlertLabel official={official} campaign={campaign} />
          <Text variant="strong">{t('compose.reach', { count, number: formatNumber(count), name })}</Text>
          <Text tone="muted">
            {t(official ? 'compose.officialNote' : 'compose.campaignNote')}
            {leftToday !== null && ` ${t('compose.left', { count: leftToday })}`}
          </Text>
        </Card>
      )}
    </QueryState>
  );
}
