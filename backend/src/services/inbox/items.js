import { sql } from 'kysely';
import { effectOf } from '@election-platform/contract/closing-rules';
import { CLOSED_STATUSES } from '@election-platform/contract/complaint-rules';
import { actionBlocker, ACTIONS, NOT_ANSWERS, OVERDUE_AFTER } from '@election-platform/contract/inbox-rules';
import { DAY } from '@election-platform/contract/limits';
import { prepared } from '../../db/prepared.js';
import { isoTime } from '../../db/rows.js';
import { involvementOf } from './involvement.js';

const filedOrPromoted = sql`coalesce(complaints."promotedAt", complaints."createdAt")`;
/** Becoming a petition and being reopened each call for a new answer. */
const waitingSince = sql`case when complaints."reopenedAt" > ${filedOrPromoted} then complaints."reopenedAt" else ${filedOrPromoted} end`;
export const isUnclosed = sql`complaints.status not in (${sql.join(CLOSED_STATUSES)})`;

export const entriesBy = (q, profileId) =>
  q
    .selectFrom('responses')
    .where('responses.complaintId', '=', sql.ref('complaints.id'))
    .where('responses.profileId', '=', profileId);

export const tasksBy = (q, profileId) =>
  entriesBy(q, profileId).innerJoin('tasks', 'tasks.id', 'responses.taskId').select('tasks.id');

/** Whose handling the views look at, and from when a wait is too long. */
export const viewpointOf = ({ profileId }, now) => ({ profileId, overdueIfSince: now - OVERDUE_AFTER });

/** The condition behind each of the contract's INBOX_VIEWS. Each looks at this candidate's handling alone. */
export function viewsOf(q, { profileId, overdueIfSince }) {
  const since = entriesBy(q, profileId)
    .select('responses.id')
    .where('responses.createdAt', '>=', waitingSince);
  const answers = since.where('action', 'not in', NOT_ANSWERS);
  const tasks = tasksBy(q, profileId).where(
    'responses.createdAt',
    '>=',
    sql`coalesce(complaints."reopenedAt", 0)`,
  );
  const drafts = q
    .selectFrom('inboxNotes')
    .select('complaintId')
    .where('profileId', '=', profileId)
    .where('action', 'is not', null);
  const any = (entries) => sql`(complaints."firstResponseAt" is not null and exists ${entries})`;
  return {
    unhandled: sql`not ${any(since)}`,
    overdue: sql`(${isUnclosed} and ${waitingSince} <= ${overdueIfSince} and not ${any(answers)})`,
    workDone: sql`(${any(tasks)} and ${isUnclosed} and not exists ${tasks.where('isDone', '=', 0)})`,
    drafted: sql`(exists ${drafts} and complaints.id in ${drafts})`,
  };
}

export const shownIn = (q, areaIds) =>
  q
    .selectFrom('complaints')
    .where('complaints.areaId', 'in', areaIds)
    .where('complaints.hiddenAt', 'is', null);

export const withWaitingSince = (complaints) => complaints.select(waitingSince.as('waitingSince'));

const ITEM_COLUMNS = [
  'id',
  'areaId',
  'title',
  'category',
  'status',
  'supportCount',
  'residentCount',
  'duplicateOfId',
  'createdAt',
  'promotedAt',
  'reopenedAt',
  'closedAt',
  'claimedAt',
  'authorId',
  'firstResponseAt',
];

const markedComplaints = prepared((q, { ids, viewpoint }) => {
  const marks = Object.entries(viewsOf(q, viewpoint)).map(([name, holds]) => holds.as(name));
  return withWaitingSince(q.selectFrom('complaints').select(ITEM_COLUMNS))
    .select(marks)
    .where('id', 'in', ids);
});

/** The contract's inbox items for these ids, in their order. */
export async function itemsOf(q, office, ids, now) {
  const rows = await markedComplaints(q, { ids, viewpoint: viewpointOf(office, now) });
  const involvementOn = await involvementOf(q, office.profileId, rows, now);
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => {
      const { id, title, category, status, supportCount, residentCount } = row;
      const involvement = involvementOn(row);
      const waitedUntil = CLOSED_STATUSES.includes(status) ? row.closedAt : now;
      const [blockers, effects] = [{}, {}];
      for (const action of ACTIONS) {
        blockers[action] = actionBlocker(action, row, involvement);
        effects[action] = effectOf(action, row, involvement);
      }
      return {
        id,
        title,
        category,
        status,
        supportCount,
        residentCount,
        constituencyId: row.areaId,
        constituencyName: office.areas.find((area) => area.id === row.areaId).name,
        isDuplicate: row.duplicateOfId !== null,
        createdAt: isoTime(row.createdAt),
        daysWaiting: Math.max(0, Math.floor((waitedUntil - row.waitingSince) / DAY)),
        handled: !row.unhandled,
        overdue: Boolean(row.overdue),
        workDone: Boolean(row.workDone),
        drafted: Boolean(row.drafted),
        assignments: involvement.assignments,
        blockers,
        effects,
        hasAuthor: row.authorId !== null,
        reopened: row.reopenedAt !== null,
        heldUntil: isoTime(involvement.heldUntil),
      };
    });
}
