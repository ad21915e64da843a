import {
  authorBlocker,
  editBlocker,
  fixVoteBlocker,
  isAuthor,
  isClosed,
  reopenBlocker,
  reopenDeadline,
  supportBlocker,
} from '@election-platform/contract/complaint-rules';
import { DAY } from '@election-platform/contract/limits';
import { prepared, preparedRow } from '../../db/prepared.js';
import { isoTime } from '../../db/rows.js';
import { readerOf } from '../blocks/blocks.js';
import { listedComplaints } from './lists.js';
import { representativesOf, viewOfRecipient } from './recipients.js';
import { findComplaint, visible } from './records.js';
import { viewsOfComplaints, viewsOfResponses } from './views.js';

const duplicatesOf = prepared((q, { complaintId, reader }) =>
  listedComplaints(q, reader)
    .select(['id', 'title', 'supportCount'])
    .where('duplicateOfId', '=', complaintId)
    .orderBy('id')
    .limit(20),
);

const supportedDays = prepared((q, complaintId) =>
  q
    .selectFrom('supportDays')
    .select(['day', 'supportCount'])
    .where('complaintId', '=', complaintId)
    .where('supportCount', '>', 0)
    .orderBy('day'),
);

async function supportByDay(q, complaintId) {
  const rows = await supportedDays(q, complaintId);
  return rows.map(({ day, supportCount }) => ({ day: isoTime(day * DAY).slice(0, 10), count: supportCount }));
}

/** `muted` is null unless the user supports it. */
const involvementOf = preparedRow((q, person) => {
  const own = (table, column) =>
    q
      .selectFrom(table)
      .select(column)
      .where((eb) => eb.and(person));
  return q.selectNoFrom([own('supports', 'muted').as('muted'), own('fixVotes', 'isFixed').as('isFixed')]);
});

function viewerOf(row, user, { muted, isFixed }, now) {
  const supported = muted !== null;
  const mayReopenOnce = isAuthor(row, user) && isClosed(row) && !row.reopenedAt;
  return {
    isAuthor: isAuthor(row, user),
    supported,
    muted: Boolean(isAuthor(row, user) ? row.authorMuted : muted),
    fixVote: isFixed === null ? null : Boolean(isFixed),
    supportBlocker: supportBlocker(row, user, supported),
    reopenBlocker: reopenBlocker(row, user, now),
    reopenUntil: mayReopenOnce ? isoTime(reopenDeadline(row)) : null,
    canEdit: !editBlocker(row, user),
    canUpdate: !authorBlocker(row, user),
    canVoteOnFix: !fixVoteBlocker(row, supported),
  };
}

/** The contract's ComplaintDetail. Inside a write, pass `tx` and no `now`. */
export async function detailOfComplaint(q, complaintId, user, now = q.now) {
  const row = visible(await findComplaint(q, complaintId), user);
  const [complaint] = await viewsOfComplaints(q, [row], user);
  const [responses, duplicates, recipients, days, involvement] = await Promise.all([
    viewsOfResponses(q, complaint, user),
    duplicatesOf(q, { complaintId, reader: readerOf(user) }),
    representativesOf(q, row.areaId),
    supportByDay(q, row.id),
    user ? involvementOf(q, { complaintId, userId: user.id }) : { muted: null, isFixed: null },
  ]);
  return {
    ...complaint,
    responses,
    duplicates,
    recipients: recipients.map(viewOfRecipient),
    supportByDay: days,
    fixVotes: { fixed: row.fixedCount, notFixed: row.notFixedCount },
    viewer: {
      ...viewerOf(row, user, involvement, now),
      isRepresentative: recipients.some(({ userId }) => userId === user?.id),
    },
  };
}

export function getComplaint({ db, clock }, user, { complaintId }) {
  return detailOfComplaint(db.read, complaintId, user, clock.now());
}
