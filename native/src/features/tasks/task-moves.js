import { NEXT_STATUSES } from '@election-platform/contract/tasks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { sendOrQueue } from '@/lib/outbox';
import { STATUS_LOOKS } from './task-row';

// The next move's button takes the place of the last at once, where the second half of a double tap would land.
const DOUBLE_TAP_MS = 500;

/** The assignee's buttons. A move goes through the queue, so it shows at once and needs no signal. */
export function TaskMoves({ task }) {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const movedAt = useRef(0);

  async function move(status) {
    if (Date.now() - movedAt.current < DOUBLE_TAP_MS) return;
    const question = {
      title: t('move.blockedTitle'),
      action: t('move.blockedAction'),
      reason: { label: t('move.blockedLabel') },
    };
    const reason = status === 'blocked' ? await confirm(question) : undefined;
    if (reason === false) return;
    movedAt.current = Date.now();
    const label = t('move.label', { title: task.title, status: t(`status.${status}`) });
    await sendOrQueue('moveTask', { taskId: task.id, status, reason }, { label }).catch(showFailure);
  }

  const [main, other] = NEXT_STATUSES[task.status] ?? [];
  if (!main) return null;
  return (
    <>
      <Button
        icon={STATUS_LOOKS[main].icon}
        label={t(task.status === 'blocked' ? 'move.resume' : `move.${main}`)}
        onPress={() => move(main)}
      />
      <Button small variant="quiet" label={t(`move.${other}`)} onPress={() => move(other)} />
    </>
  );
}
