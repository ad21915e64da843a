import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatAge } from '@/lib/format';
import { ReportMarks, TypeBadge } from './report-row';

/** What makes a `PagedList` of reports, and of queued ones, a table. */
export function useReportTable() {
  const { t } = useTranslation('reports');
  const column = (key, flex, render, minor) => ({ key, title: t(`columns.${key}`), flex, render, minor });
  const words = (row) => (
    <View className="gap-1">
      <Text variant={row.unread ? 'strong' : 'body'} numberOfLines={2}>
        {(row.input ?? row).text}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        {row.input ? <PendingBadge item={row} /> : <ReportMarks report={row} />}
      </View>
    </View>
  );
  const columns = [
    column('type', 1.7, (row) => (
      <View className="flex-row">
        <TypeBadge type={(row.input ?? row).type} />
      </View>
    )),
    column('text', 4, words),
    column('senderName', 1.8, (row) => (row.input ? t('you') : (row.senderName ?? t('formerUser')))),
    column('areaName', 1.8, undefined, true),
    column('createdAt', 1.3, (row) => formatAge(row.createdAt), true),
  ];
  return { label: t('title'), columns, targetOf: ({ id }) => ({ href: `/reports/${id}` }) };
}
