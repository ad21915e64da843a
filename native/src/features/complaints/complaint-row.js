import { PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconDisc, Photo, ProgressBar, StatusBadge, Text } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatAge, formatNumber } from '@/lib/format';
import { CATEGORY_ICONS } from './categories';
import { ComplaintStatus } from './status-badge';

function RowFrame({ id, title, category, photoUrl, facts, createdAt, children }) {
  return (
    <Card href={`/complaints/${id}`}>
      <View className="flex-row gap-3">
        {photoUrl ? (
          <Photo small url={photoUrl} size={48} />
        ) : (
          <IconDisc name={CATEGORY_ICONS[category]} size={48} />
        )}
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <View className="flex-row justify-between gap-2">
            <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
              {facts.filter(Boolean).join(' · ')}
            </Text>
            <Text variant="caption" tone="muted" className="shrink-0">
              {formatAge(createdAt)}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">{children}</View>
    </Card>
  );
}

function Tally({ complaint: { status, supportCount } }) {
  const { t } = useTranslation('complaints');
  const values = { count: supportCount, number: formatNumber(supportCount), goal: PETITION_THRESHOLD };
  return (
    <View className="grow flex-row items-center justify-end gap-3">
      {status === 'open' && (
        <View className="min-w-10 flex-1">
          <ProgressBar value={supportCount / PETITION_THRESHOLD} />
        </View>
      )}
      <Text variant="label">{t(status === 'open' ? 'support.ofGoal' : 'support.count', values)}</Text>
    </View>
  );
}

/** `note` is one more fact for the line under the title, and children are further badges. */
export function ComplaintRow({ complaint, note, children }) {
  const { t } = useTranslation('complaints');
  const { category, place, constituencyName } = complaint;
  const facts = [note, t(`category.${category}`), place ?? constituencyName];
  return (
    <RowFrame {...complaint} photoUrl={complaint.photoUrls[0]} facts={facts}>
      <ComplaintStatus status={complaint.status} />
      {complaint.hiddenReason ? <StatusBadge tone="danger" icon="eye-off" label={t('hidden.badge')} /> : null}
      {children}
      <Tally complaint={complaint} />
    </RowFrame>
  );
}

/** A complaint that is still in this device's queue. */
export function UnsentRow({ item }) {
  const { t } = useTranslation('complaints');
  const { category, place } = item.input;
  return (
    <RowFrame {...item.input} facts={[t(`category.${category}`), place]} createdAt={item.createdAt}>
      <PendingBadge item={item} />
    </RowFrame>
  );
}
