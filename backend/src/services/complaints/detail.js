import { shownStanceOf } from '@election-platform/contract/closing-rules';
import {
  authorBlocker,
  CLAIM_WINDOW,
  editBlocker,
  fixVoteBlocker,
  isAuthor,
  isClosed,
  isDeletable,
  reopenBlocker,
  reopenDeadline,
  supportBlocker,
} from '@election-platform/contract/complaint-rules';
import { DAY } from '@election-platform/contract/limits';
import { prepared, preparedRow } from '../../db/prepared.js';
import { isoTime, withIsoTimes } from '../../db/rows.js';
import { canSendCodes } from '../../platform/gateways.js';
import { versionOfFields } from '../../platform/versions.js';
import { readerOf } from '../blocks/blocks.js';
import { listedComplaints } from './lists.js';
import { representativesOf, viewOfRecipient } from './recipients.js';
import { visible } from './records.js';
import { LINKED_COLUMNS, viewsOfComplaints, viewsOfResponses } from './views.js';

const shownComplaint = preparedRow((q, id) =>
  q.selectFrom('complaints').selectAll().select(LINKED_COLUMNS).where('id', '=', id),
);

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

async function voidingsOf(q, { id, voidedCount }) {
  if (!voidedCount) return [];
  const rows = await q
    .selectFrom('supportBursts')
    .select(['id', 'size as count', 'note', 'decidedAt as createdAt'])
    .where((eb) => eb.and({ complaintId: id, status: 'voided' }))
    .orderBy('decidedAt')
    .execute();
  return withIsoTimes(rows);
}

const UNINVOLVED = { muted: null, isFixed: null, waitingSince: null, testimonyId: null };

/** `muted` is null unless the user supports it. */
const involvementOf = preparedRow((q, { complaintId, userId }) => {
  const own = (table, column, owner = 'userId') =>
    q.selectFrom(table).select(column).where('complaintId', '=', complaintId).where(owner, '=', userId);
  return q.selectNoFrom([
    own('supports', 'muted').as('muted'),
    own('fixVotes', 'isFixed').as('isFixed'),
    own('waitingSupports', 'createdAt').as('waitingSince'),
    own('testimonies', 'id', 'authorId').as('testimonyId'),
  ]);
});

function viewerOf(row, user, { muted, isFixed, waitingSince, testimonyId }, now) {
  const supported = muted !== null;
  const supportWaits = waitingSince !== null;
  const mayReopenOnce = isAuthor(row, user) && isClosed(row) && !row.reopenedAt;
  return {
    isAuthor: isAuthor(row, user),
    supported,
    supportWaits,
    hasTestimony: testimonyId !== null,
    muted: Boolean(isAuthor(row, user) ? row.authorMuted : muted),
    fixVote: isFixed === null ? null : Boolean(isFixed),
    supportBlocker: supportBlocker(row, user, supported || supportWaits),
    reopenBlocker: reopenBlocker(row, user, now),
    reopenUntil: mayReopenOnce ? isoTime(reopenDeadline(row)) : null,
    canEdit: !editBlocker(row, user),
    canUpdate: !authorBlocker(row, user),
    canVoteOnFix: !fixVoteBlocker(row, user, supported),
    canDelete: isAuthor(row, user) && isDeletable(row),
  };
}

const withStances = (recipients, responses) =>
  recipients.map((recipient) => ({
    ...viewOfRecipient(recipient),
    stance: shownStanceOf(responses, ({ profileId }) => profileId === recipient.profileId),
  }));

function claimOf({ claimedAt }, responses) {
  if (!claimedAt) return null;
  const entry = responses.findLast(
    ({ action, createdAt }) => action === 'claim' && createdAt === isoTime(claimedAt),
  );
  return { name: entry.authorName, closesAt: isoTime(claimedAt + CLAIM_WINDOW) };
}

export const versionOfComplaint = (row) =>
  versionOfFields(row, ['title', 'body', 'category', 'place', 'lat', 'lng']);

/** The contract's ComplaintDetail. Inside a write, `q` is its `tx`. */
export async function detailOfComplaint(ctx, q, complaintId, user) {
  const row = visible(await shownComplaint(q, complaintId), user);
  const [complaint] = await viewsOfComplaints(q, [row], user);
  // Nobody is involved with a complaint that never had support, which spares two reads.
  const everSupported = Boolean(row.firstSupportAt || row.supportCount);
  const [responses, duplicates, recipients, days, voidings, involvement] = await Promise.all([
    viewsOfResponses(q, complaint, user),
    duplicatesOf(q, { complaintId, reader: readerOf(user) }),
    representativesOf(q, row.areaId),
    everSupported ? supportByDay(q, row.id) : [],
    voidingsOf(q, row),
    user && everSupported ? involvementOf(q, { complaintId, userId: user.id }) : UNINVOLVED,
  ]);
  return detailOf(ctx, row, user, {
    complaint,
    responses,
    duplicates,
    recipients,
    days,
    voidings,
    involvement,
  });
}

/** The same from its parts. A new complaint has only the first two. */
export function detailOf({ clock, config }, row, user, parts) {
  const {
    complaint,
    recipients,
    responses = [],
    duplicates = [],
    days = [],
    voidings = [],
    involvement = UNINVOLVED,
  } = parts;
  const link = recipients.find(({ userId }) => userId === user?.id);
  const mark = row.duplicateOfId && responses.findLast(({ action }) => action === 'duplicate');
  return {
    responses,
    ...complaint,
    duplicates,
    voidings,
    recipients: withStances(recipients, responses),
    claim: claimOf(row, responses),
    supportByDay: days,
    fixVotes: { fixed: row.fixedCount, notFixed: row.notFixedCount },
    confirmsSupport: canSendCodes(config),
    version: versionOfComplaint(row),
    viewer: {
      ...viewerOf(row, user, involvement, clock.now()),
      isRepresentative: Boolean(link),
      canUnmark: Boolean(mark) && (isAuthor(row, user) || mark.profileId === link?.profileId),
    },
  };
}

export const getComplaint = (ctx, user, { complaintId }) =>
  detailOfComplaint(ctx, ctx.db.read, complaintId, user);
