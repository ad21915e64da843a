import { prepared } from '../../db/prepared.js';
import { lockRow } from '../../db/rows.js';
import { tellUsers } from '../../platform/live.js';
import { found } from '../../platform/refusal.js';
import { findTeam } from '../teams/membership.js';
import { managersOf, seatsAbove } from '../teams/tree.js';
import { selectShown } from './views.js';

export const searchScope = (teamId) => `reports:${teamId}`;

/** A `where` condition on `reports`, and the one statement of who may read one. */
export const readableBy = (user) => (eb) => {
  const owned = eb
    .selectFrom('teams')
    .select('id')
    .whereRef('teams.id', '=', 'reports.teamId')
    .where('ownerId', '=', user.id);
  const received = eb
    .selectFrom('reportRecipients as received')
    .select('step')
    .whereRef('received.memberId', '=', 'seat.id')
    .whereRef('received.createdAt', '=', 'reports.createdAt')
    .whereRef('received.reportId', '=', 'reports.id');
  const seated = eb
    .selectFrom('teamMembers as seat')
    .select('seat.id')
    .where('seat.userId', '=', user.id)
    .whereRef('seat.teamId', '=', 'reports.teamId')
    .where((seat) => seat.or([seat('isManager', '=', 1), seat.exists(received)]));
  const engaged = eb
    .selectFrom('gigs')
    .select('gigs.id')
    .whereRef('gigs.id', '=', 'reports.gigId')
    .where((gig) => gig.or([gig('posterId', '=', user.id), gig('reports.senderId', '=', user.id)]));
  return eb.or([owned, seated, engaged].map((query) => eb.exists(query)));
};

export function findReport(q, user, reportId) {
  return q
    .selectFrom('reports')
    .$call(selectShown)
    .where('id', '=', reportId)
    .where(readableBy(user))
    .executeTakeFirst();
}

export async function lockReport(tx, user, reportId) {
  await lockRow(tx, 'reports', reportId);
  return found(await findReport(tx, user, reportId));
}

/** The sender's seat at step 0, then each lead above it who has joined. */
export async function recipientsFrom(q, seat) {
  const leads = (await seatsAbove(q, seat)).filter((lead) => lead.userId);
  return [seat, ...leads].map(({ id, userId }, step) => ({ memberId: id, userId, step }));
}

export const recipientRows = (recipients, { id: reportId, createdAt }) =>
  recipients.map(({ memberId, step }) => ({ memberId, step, reportId, createdAt }));

const recipientsOf = prepared((q, reportId) =>
  q
    .selectFrom('reportRecipients')
    .innerJoin('teamMembers', 'teamMembers.id', 'memberId')
    .select(['userId', 'step'])
    .where('reportId', '=', reportId)
    .orderBy('step'),
);

/**
 * Those who can read a report now, as user ids. `chain` is the leads who had it and are still in the team, nearest
 * first and ending in the owner or the gig's poster. `above` adds the managers, and `all` adds the sender.
 */
export async function readersOf(q, report) {
  if (report.gigId) {
    const gig = await q
      .selectFrom('gigs')
      .select('posterId')
      .where('id', '=', report.gigId)
      .executeTakeFirst();
    return {
      chain: [gig.posterId],
      above: [gig.posterId],
      all: [gig.posterId, report.senderId].filter(Boolean),
    };
  }
  return readersInTeam(q, report, await findTeam(q, report.teamId), await recipientsOf(q, report.id));
}

/** The same, given a report's team and recipients. */
export async function readersInTeam(q, report, team, seats) {
  const idsOf = (rows) => rows.map((row) => row.userId);
  const chain = [...idsOf(seats.filter(({ step }) => step > 0)), team.ownerId];
  const all = [...new Set([...chain, ...idsOf(seats), ...idsOf(await managersOf(q, report.teamId))])];
  return { chain, above: all.filter((userId) => userId !== report.senderId), all };
}

/** Refreshes a report on the screens of its readers, and gives them. */
export async function announceChange(tx, report) {
  const readers = await readersOf(tx, report);
  tellUsers(tx, readers.all, { type: 'report.updated', subjectId: report.id });
  return readers;
}
