import { REPORT_COMMENT_LENGTH } from '@election-platform/contract/reports';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Section, Timeline } from '@/components';
import { COMMENT_LOOK, CommentForm, useUnsentComments } from '@/features/teams/comments';
import { formatAge, formatDateTime } from '@/lib/format';

const EVENT_LOOKS = {
  comment: COMMENT_LOOK,
  escalated: { icon: 'arrow-up', tone: 'attention' },
  handedBack: { icon: 'rotate-ccw', tone: 'danger' },
  reopened: { icon: 'rotate-ccw', tone: 'danger' },
  taken: { icon: 'user-check', tone: 'positive' },
};

/** What has been said and done about a report, and who has read it. */
export function ReportThread({ report }) {
  const { t } = useTranslation('reports');
  const subject = { reportId: report.id };
  const unsent = useUnsentComments('commentOnReport', subject, report.events);
  const named = (name) => name ?? t('formerUser');
  const items = [
    ...report.events.map((event) => ({
      key: event.id,
      ...EVENT_LOOKS[event.kind],
      title: t(`thread.${event.kind}`, { name: named(event.actorName), target: named(event.targetName) }),
      meta: formatDateTime(event.createdAt),
      text: event.text,
    })),
    ...unsent,
  ];
  return (
    <>
      <MenuGroup title={t('detail.readBy')}>
        {report.receipts.length === 0 && <Row icon="clock" tone="muted" label={t('detail.unread')} />}
        {report.receipts.map(({ userId, name, readAt }) => (
          <Row key={userId} icon="check" label={name} value={formatAge(readAt)} />
        ))}
      </MenuGroup>
      <Section title={t('thread.title')}>
        {items.length > 0 && <Timeline items={items} />}
        <CommentForm call="commentOnReport" subject={subject} maxLength={REPORT_COMMENT_LENGTH} />
      </Section>
    </>
  );
}
