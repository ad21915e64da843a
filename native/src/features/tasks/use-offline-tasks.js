import { useMyTeams } from '@/features/teams/use-my-teams';
import { useMyTasks } from './use-tasks';

/** Keeps a member's tasks on the device before they first open the list, which may be where there is no signal. */
export function useOfflineTasks() {
  useMyTasks({ enabled: Boolean(useMyTeams().data?.items.some((team) => team.memberId)) });
}
