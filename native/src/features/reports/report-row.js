import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, FeedRow, StatusBadge } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatAge } from '@/lib/format';
import { useUserId } from '@/lib/session';
import { isUntaken, LOOKS } from './looks';

export function TypeBadge({ type }) {
  const { t } = useTranslation('reports');
  return <StatusBadge label={t(`types.${type}.name`)} tone={LOOKS[type]?.tone} />;
}

export function ReportMarks({ report }) {
  const { t } = useTranslation('reports');
  const { photoUrls, commentCount } = report;
  return (
    <>
      <Fact icon="alert-circle" tone="danger" text={isUntaken(report) && t('row.untaken')} />
      <Fact
        icon="user-check"
        text={report.takenAt && t('row.taken', { name: report.takenByName ?? t('formerUser') })}
      />
      <Fact icon="circle" tone="positive" text={report.unread && t('row.unread')} />
      <Fact icon="arrow-up" tone="attention" text={report.escalatedAt && t('row.escalated')} />
      <Fact icon="image" text={photoUrls.length > 0 && t('row.photos', { count: photoUrls.length })} />
      <Fact icon="message-circle" text={commentCount > 0 && t('row.comments', { count: commentCount })} />
    </>
  );
}

export function ReportRow({ report }) {
  const { t } = useTranslation('reports');
  const isMine = report.senderId === useUserId();
  const { readBy } = report;
  const untaken = isUntaken(report);
  const row = (
    <FeedRow
      href={`/reports/${report.id}`}
      {...LOOKS[report.type]}
      title={isMine ? t('you') : (report.senderName ?? t('formerUser'))}
      detail={report.text}
      meta={formatAge(report.createdAt)}
      unread={report.unread && !untaken}
    >
      <TypeBadge type={report.type} />
      <ReportMarks report={report} />
      <Fact icon={report.lat === null ? 'map' : 'map-pin'} text={report.areaName} />
      <Fact icon="check" text={isMine && readBy.length > 0 && t('row.readBy', { count: readBy.length })} />
    </FeedRow>
  );
  return untaken ? (
    <View className="overflow-hidden rounded-2xl border-2 border-danger bg-card">{row}</View>
  ) : (
    row
  );
}

/** A report that is still in this device's queue. */
export function QueuedReportRow({ item }) {
  const { t } = useTranslation('reports');
  const { type, text } = item.input;
  return (
    <FeedRow
      href={`/reports/${item.id}`}
      {...LOOKS[type]}
      title={t('you')}
      detail={text}
      meta={formatAge(item.createdAt)}
    >
      <TypeBadge type={type} />
      <PendingBadge item={item} />
    </FeedRow>
  );
}
