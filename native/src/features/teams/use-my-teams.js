import { useShell } from '@/lib/query';

/** The teams that the user owns or belongs to, each with their `role` in it. */
export const useMyTeams = () => useShell('teams');

export const useMyTeam = (teamId) => useMyTeams().data?.items.find(({ id }) => id === teamId);
