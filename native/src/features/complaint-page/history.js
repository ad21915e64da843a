import { isClosed, PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { useTranslation } from 'react-i18next';
import { Gallery, Section, StatusBadge, Text, Timeline } from '@/components';
import { ContentMenu } from '@/features/moderation/content-menu';
import { PendingBadge } from '@/features/outbox/pending-badge';
import { formatDateTime } from '@/lib/format';
import { useOutbox } from '@/lib/outbox';
import { useUserId } from '@/lib/session';
import { STATEMENT_CALLS } from './statement-sheet';

const LOOKS = {
  acknowledge: { icon: 'eye' },
  assign: { icon: 'tool' },
  respond: { icon: 'message-circle' },
  resolve: { icon: 'check' },
  reject: { icon: 'x', tone: 'danger' },
  pass: { icon: 'send' },
  claim: { icon: 'check', tone: 'attention' },
  decline: { icon: 'minus', tone: 'danger' },
  dispute: { icon: 'x', tone: 'attention' },
  settle: { icon: 'check' },
  lapse: { icon: 'rotate-ccw', tone: 'attention' },
  unmark: { icon: 'copy', tone: 'neutral' },
  duplicate: { icon: 'copy', tone: 'neutral' },
  update: { icon: 'edit-3', tone: 'neutral' },
  reopen: { icon: 'rotate-ccw', tone: 'attention' },
};
const TASK_TONES = { doing: 'attention', done: 'positive', blocked: 'danger' };
const UNFINISHED = ['todo', 'doing', 'blocked'];

function EntryContent({ response, closed }) {
  const { t } = useTranslation('complaints');
  const { text, hiddenReason, photoUrls, assignedArea, passedTo, reference } = response;
  const taskStatus = closed && UNFINISHED.includes(response.taskStatus) ? 'overtaken' : response.taskStatus;
  return (
    <>
      {text === null && <Text tone="muted">{t('hidden.entry')}</Text>}
      {hiddenReason ? <Text tone="danger">{t('hidden.reason', { reason: hiddenReason })}</Text> : null}
      {assignedArea ? <Text tone="muted">{t('history.workerArea', { area: assignedArea })}</Text> : null}
      {passedTo ? (
        <Text selectable variant="label">
          {t(reference ? 'history.passedWithReference' : 'history.passedTo', { passedTo, reference })}
        </Text>
      ) : null}
      {taskStatus ? (
        <StatusBadge tone={TASK_TONES[taskStatus]} label={t(`history.task.${taskStatus}`)} />
      ) : null}
      <Gallery urls={photoUrls} />
    </>
  );
}

function entryOf(t, response, { userId, closed }) {
  const { id, action, text, photoUrls, authorId, byAuthor, authorName, holdsOffice, createdAt } = response;
  const office = !byAuthor && t(holdsOffice ? 'recipients.holder' : 'recipients.candidate');
  const reportable = Boolean(text || photoUrls.length) && !(userId && userId === authorId);
  return {
    ...(LOOKS[action] ?? LOOKS.respond),
    key: id,
    at: createdAt,
    title: t([`history.${action}`, 'history.other'], { name: byAuthor ? t('history.author') : authorName }),
    meta: [office, formatDateTime(createdAt)].filter(Boolean).join(' · '),
    text,
    content: <EntryContent response={response} closed={closed} />,
    action: reportable && <ContentMenu kind="response" id={id} photoUrls={photoUrls} />,
  };
}

function milestonesOf(t, { createdAt, promotedAt }) {
  const milestones = [
    { key: 'filed', at: createdAt, icon: 'flag', tone: 'neutral' },
    { key: 'promoted', at: promotedAt, icon: 'users', tone: 'accent' },
  ];
  return milestones
    .filter(({ at }) => at)
    .map((milestone) => ({
      ...milestone,
      title: t(`history.${milestone.key}`, { goal: PETITION_THRESHOLD }),
      meta: formatDateTime(milestone.at),
    }));
}

const voidingOf = (t, { id, count, note, createdAt }) => ({
  key: id,
  at: createdAt,
  icon: 'shield',
  tone: 'attention',
  title: t('supports:voided.title', { count }),
  text: note,
  meta: formatDateTime(createdAt),
});

function unsentEntryOf(t, item) {
  const action = Object.keys(STATEMENT_CALLS).find((name) => STATEMENT_CALLS[name] === item.call);
  return {
    ...LOOKS[action],
    key: item.id,
    title: t(`history.${action}`, { name: t('history.author') }),
    text: item.input.text,
    content: <PendingBadge item={item} />,
  };
}

export function History({ complaint }) {
  const { t } = useTranslation('complaints');
  const userId = useUserId();
  const unsent = useOutbox({ call: Object.values(STATEMENT_CALLS), complaintId: complaint.id }).filter(
    ({ input }) => !complaint.responses.some(({ byAuthor, text }) => byAuthor && text === input.text),
  );
  const items = [
    ...milestonesOf(t, complaint),
    ...(complaint.voidings ?? []).map((voiding) => voidingOf(t, voiding)),
    ...complaint.responses.map((response) => entryOf(t, response, { userId, closed: isClosed(complaint) })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <Section title={t('history.title')}>
      <Timeline items={[...items, ...unsent.map((item) => unsentEntryOf(t, item))]} />
    </Section>
  );
}
