import { TASK_COMMENT_LENGTH } from '@election-platform/contract/tasks';
import { useTranslation } from 'react-i18next';
import { Button, Empty, QueryState, Section, Timeline } from '@/components';
import { COMMENT_LOOK, CommentForm, useUnsentComments } from '@/features/teams/comments';
import { formatDateTime } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { STATUS_LOOKS } from './task-row';

const ICONS = {
  comment: COMMENT_LOOK.icon,
  edited: 'edit-2',
  reopened: 'rotate-ccw',
  inherited: 'corner-left-up',
};

export function TaskHistory({ taskId }) {
  const { t } = useTranslation('tasks');
  const query = usePagedCall('listTaskEvents', { taskId });
  const unsent = useUnsentComments('commentOnTask', { taskId }, query.items);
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
      <CommentForm call="commentOnTask" subject={{ taskId }} maxLength={TASK_COMMENT_LENGTH} />
      {unsent.length > 0 && <Timeline items={[...unsent].reverse()} />}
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
