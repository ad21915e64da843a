import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useClose } from '@/components/use-close';
import { MemberSheet } from '@/features/teams/member-picker';
import { useAction } from '@/lib/query';

export function TaskManagement({ task }) {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const [picking, setPicking] = useState(false);
  const taskId = task.id;
  const reassign = useAction('updateTask', {
    onError: showFailure,
    onSuccess: ({ assigneeName: name }) => toast(t('manage.reassigned', { name })),
  });
  const reopen = useAction('reopenTask', { onError: showFailure });
  const remove = useAction('deleteTask', { onError: showFailure, onSuccess: useClose() });

  async function askToReopen() {
    const reason = await confirm({
      title: t('manage.reopenTitle'),
      action: t('manage.reopenAction'),
      reason: { label: t('move.blockedLabel') },
    });
    if (reason) reopen.mutate({ taskId, reason });
  }

  async function askToDelete() {
    const question = {
      title: t('manage.deleteTitle'),
      text: t('manage.deleteText'),
      action: t('manage.deleteAction'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate({ taskId });
  }

  return (
    <>
      <MenuGroup title={t('manage.title')}>
        <Row icon="edit-2" label={t('edit.title')} href={`/tasks/${taskId}/edit`} />
        {task.status === 'done' ? (
          <Row icon="rotate-ccw" label={t('manage.reopen')} onPress={askToReopen} />
        ) : (
          <Row icon="user" label={t('manage.reassign')} onPress={() => setPicking(true)} />
        )}
        {task.canDelete && (
          <Row icon="trash-2" tone="danger" label={t('manage.delete')} onPress={askToDelete} />
        )}
      </MenuGroup>
      <MemberSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t('manage.reassign')}
        teamId={task.teamId}
        joinedOnly={Boolean(task.complaintId)}
        selected={task.assigneeId}
        onPick={({ id }) => reassign.mutate({ taskId, assigneeId: id })}
      />
    </>
  );
}
