import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Card, MenuGroup, Row, Stat, StatRow, Text } from '@/components';
import { formatMoney } from '@/lib/format';
import { GigBadge } from './gig-badge';

export function GigSummary({ gig, reportsLabel }) {
  const { t } = useTranslation('gigs');
  return (
    <>
      <Card>
        <View className="flex-row gap-2">
          <GigBadge status={gig.status} />
          <GigBadge status={gig.myApplication} />
        </View>
        <Text variant="strong" selectable>
          {gig.task}
        </Text>
        <Text tone="muted">{t('byline', { area: gig.area, name: gig.posterName })}</Text>
      </Card>
      <StatRow>
        <Stat value={formatMoney(gig.fee, gig.currency)} label={t('fee')} />
        <Stat
          value={t('slotCount', { taken: gig.acceptedCount, slots: gig.slots })}
          label={t('slotsTaken')}
        />
      </StatRow>
      <Callout text={t('payment')} />
      {reportsLabel && (
        <MenuGroup>
          <Row icon="radio" label={reportsLabel} href={`/reports?gigId=${gig.id}`} />
        </MenuGroup>
      )}
    </>
  );
}
