import { DAY } from '@election-platform/contract/limits';
import { findRow, insertRow, insertRows, newId } from '../../db/rows.js';
import { notify } from '../notifications/notify.js';
import { inBranch } from '../teams/paths.js';
import { raiseEmergency } from './emergencies.js';
import { announceChange, readableBy, readersOf, recipientRows, recipientsFrom } from './readers.js';

// Nothing marks an emergency as over, so one taken longer ago than this is left as history.
const HANDLED_WITHIN = 3 * DAY;

export const untakenAgain = (now) => ({ untakenSince: now, takenAt: null, takenById: null });

/** Makes the sender's present leads a report's chain, and gives its readers. Former leads can still read it. */
async function followSender(tx, report) {
  const seat = report.senderMemberId && (await findRow(tx, 'teamMembers', report.senderMemberId));
  if (seat) {
    await tx.updateTable('reportRecipients').set({ step: 0 }).where('reportId', '=', report.id).execute();
    const rows = recipientRows(await recipientsFrom(tx, seat), report);
    await tx
      .deleteFrom('reportRecipients')
      .where('reportId', '=', report.id)
      .where(
        'memberId',
        'in',
        rows.map(({ memberId }) => memberId),
      )
      .execute();
    await insertRows(tx, 'reportRecipients', rows);
  }
  return announceChange(tx, report);
}

/** Starts the alarm again for an emergency that `takerId` no longer handles. */
export async function raiseAgain(tx, report, takerId) {
  const { above } = await followSender(tx, report);
  await raiseEmergency(
    tx,
    report,
    above.filter((userId) => userId !== takerId),
  );
}

/** Brings the untaken emergencies of a branch that has just moved to its new leads. */
export async function rerouteEmergencies(tx, branch) {
  const sender = tx
    .selectFrom('teamMembers')
    .select('path')
    .whereRef('teamMembers.id', '=', 'senderMemberId');
  const reports = await tx
    .selectFrom('reports')
    .selectAll()
    .where('teamId', '=', branch.teamId)
    .where('untakenSince', 'is not', null)
    .where((eb) => eb.exists(sender.where(inBranch(branch))))
    .execute();
  for (const report of reports) {
    const { all: alerted } = await readersOf(tx, report);
    const { above } = await followSender(tx, report);
    await raiseEmergency(
      tx,
      report,
      above.filter((userId) => !alerted.includes(userId)),
    );
  }
}

/** Reopens the emergencies that a member took and can no longer read. */
export async function reopenTakenBy(tx, { teamId, userId }) {
  const reports = await tx
    .updateTable('reports')
    .set(untakenAgain(tx.now))
    .where('takenById', '=', userId)
    // Given a plain `=`, SQLite would go through all the team's reports.
    .where((eb) => eb.not(eb('teamId', '!=', teamId)))
    .where('takenAt', '>', tx.now - HANDLED_WITHIN)
    .where((eb) => eb.not(readableBy({ id: userId })(eb)))
    .returningAll()
    .execute();
  for (const report of reports) {
    const event = { id: newId(), reportId: report.id, kind: 'reopened', actorId: userId, createdAt: tx.now };
    await insertRow(tx, 'reportEvents', event);
    await raiseAgain(tx, report, userId);
    if (report.senderMemberId)
      await notify(tx, [report.senderId], { kind: 'report.reopened', subjectId: report.id });
  }
}
