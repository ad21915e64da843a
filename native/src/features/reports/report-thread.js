import { REPORT_COMMENT_LENGTH } from '@election-platform/contract/reports';
import { useTranslation } from 'react-i18next';
import { Button, FormError, MenuGroup, Row, Section, TextField, Timeline, useLeaveGuard } from '@/components';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { useCallForm } from '@/lib/form';
import { formatAge, formatDateTime } from '@/lib/format';
import { enqueue, useOutbox } from '@/lib/outbox';

const EVENT_LOOKS = {
  comment: { icon: 'message-circle', tone: 'neutral' },
  escalated: { icon: 'arrow-up', tone: 'attention' },
  taken: { icon: 'user-check', tone: 'positive' },
};

function CommentForm({ reportId }) {
  const { t } = useTranslation('reports');
  const form = useCallForm('commentOnReport', { defaultValues: { text: '' } });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  async function send(input) {
    await enqueue('commentOnReport', { ...input, reportId });
    form.reset();
  }

  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('thread.add')}
        multiline
        maxLength={REPORT_COMMENT_LENGTH}
      />
      <FormError message={form.formError} />
      <Button
        small
        variant="secondary"
        className="self-end"
        label={t('thread.send')}
        busy={form.submitting}
        onPress={form.submit(send)}
      />
    </>
  );
}

/** What has been said and done about a report, and who has read it. */
export function ReportThread({ report }) {
  const { t } = useTranslation('reports');
  const queued = useOutbox({ call: 'commentOnReport', reportId: report.id });
  const named = (name) => name ?? t('formerUser');
  const items = [
    ...report.events.map((event) => ({
      key: event.id,
      ...EVENT_LOOKS[event.kind],
      title: t(`thread.${event.kind}`, { name: named(event.actorName), target: named(event.targetName) }),
      meta: formatDateTime(event.createdAt),
      text: event.text,
    })),
    ...queued
      .filter((item) => !report.events.some((event) => event.id === item.id))
      .map((item) => ({
        key: item.id,
        ...EVENT_LOOKS.comment,
        title: t('you'),
        text: item.input.text,
        content: <PendingBadge item={item} />,
      })),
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
        <CommentForm reportId={report.id} />
      </Section>
    </>
  );
}
