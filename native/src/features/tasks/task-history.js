import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Empty,
  FormError,
  QueryState,
  Section,
  TextField,
  Timeline,
  useLeaveGuard,
} from '@/components';
import { useCallForm } from '@/lib/form';
import { formatDateTime } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';
import { STATUS_LOOKS } from './task-row';

const ICONS = {
  comment: 'message-circle',
  edited: 'edit-2',
  reopened: 'rotate-ccw',
  inherited: 'corner-left-up',
};

function CommentForm({ taskId }) {
  const { t } = useTranslation('tasks');
  const comment = useAction('commentOnTask');
  const form = useCallForm('commentOnTask', { defaultValues: { taskId, text: '' } });
  const isTyped = Boolean(useWatch({ control: form.control, name: 'text' }).trim());
  useLeaveGuard(isTyped);
  const submit = form.submit(async (input) => {
    await comment.mutateAsync(input);
    form.reset();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="text"
        aria-label={t('history.comment')}
        placeholder={t('history.comment')}
        multiline
        maxLength={2000}
        style={{ minHeight: 72 }}
      />
      <FormError form={form} />
      {isTyped && (
        <Button
          variant="secondary"
          icon="send"
          label={t('history.send')}
          busy={form.submitting}
          onPress={submit}
        />
      )}
    </>
  );
}

export function TaskHistory({ taskId }) {
  const { t } = useTranslation('tasks');
  const query = usePagedCall('listTaskEvents', { taskId });
  const entryOf = ({ id, kind, actorName, memberName, text, createdAt }) => ({
    key: id,
    ...(STATUS_LOOKS[kind] ?? { icon: ICONS[kind] ?? 'user', tone: 'neutral' }),
    title: t(`history.kinds.${kind}`, {
      actor: actorName ?? t('formerUser'),
      member: memberName ?? t('history.someone'),
    }),
    meta: formatDateTime(createdAt),
    text,
  });
  return (
    <Section title={t('history.title')}>
      <CommentForm taskId={taskId} />
      {!query.data && query.error?.offline ? (
        <Empty compact title={t('history.offline')} />
      ) : (
        <QueryState query={query}>{() => <Timeline items={query.items.map(entryOf)} />}</QueryState>
      )}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('history.earlier')}
          busy={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </Section>
  );
}
