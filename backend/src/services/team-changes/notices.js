import { notify } from '../notifications/notify.js';

export const teamNotice = (team, event) => ({ kind: 'team.updated', subjectId: team.id, detail: { event } });

/** Tells a person of a change in the tree, unless they made it. */
export async function tellOfChange(tx, team, { userId }, event, actorId) {
  if (userId !== actorId) await notify(tx, [userId], teamNotice(team, event));
}
