import { useMyTasks } from '@/features/teams/use-my-tasks';
import { useCall } from '@/lib/query';
import { useOutbox } from '@/lib/outbox';

/** Gives a function that shows a task as it will be once its queued moves are sent, with the last as `unsent`. */
export function useQueuedMoves() {
  const moves = useOutbox({ call: 'moveTask', state: 'pending' });
  return (task) => {
    const unsent = moves.findLast(({ input }) => input.taskId === task.id);
    if (!unsent) return task;
    return { ...task, status: unsent.input.status, blockedReason: unsent.input.reason ?? null, unsent };
  };
}

/** One task as a query. Until the server answers, the copy in the user's own list stands in. */
export function useTask(taskId) {
  const query = useCall('getTask', { taskId });
  const mine = useMyTasks({ enabled: false });
  const withMoves = useQueuedMoves();
  const listed = mine.items.find(({ id }) => id === taskId);
  const isRefused = query.error && !query.error.temporary;
  const task = listed && !isRefused && mine.dataUpdatedAt > query.dataUpdatedAt ? listed : query.data;
  return { ...query, data: task && withMoves(task) };
}
