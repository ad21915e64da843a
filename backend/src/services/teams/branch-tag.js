import { invalidate } from '../../platform/cache.js';

/** The cache tag of whatever depends on which stations each of a team's branches and areas has. */
export const branchesTag = (teamId) => `branches:${teamId}`;

export const outdateBranches = (tx, teamId) => invalidate(tx, branchesTag(teamId));
