import { sql } from 'kysely';
import { fold } from '@election-platform/contract/text';
import { pageOf } from '../../platform/paging.js';
import { found } from '../../platform/refusal.js';
import { matchingWords } from '../../platform/search.js';
import { versionOfSeat, viewOfMember } from './member-view.js';
import { inBranch } from './paths.js';
import { countSeats, searchScope } from './seats.js';
import { mayRemove, reaches, requireMembership, seatInReach } from './membership.js';
import { ownerOf, seatsAbove } from './tree.js';
import { countByBranch, countTasksBySeat, tasksOfBranch } from './workload.js';

const SEATS_COUNTED_QUICKLY = 2000;

const count = (eb) => eb.fn.countAll().as('count');

async function treeRows({ db, clock }, team, seats) {
  const [q, now] = [db.read, clock.now()];
  const ids = seats.map((seat) => seat.id);
  const [tasks, family] = await Promise.all([
    countTasksBySeat(q, ids, now),
    q
      .selectFrom('teamMembers as seat')
      .leftJoin('teamMembers as lead', 'lead.id', 'seat.parentMemberId')
      .select(['seat.id', 'lead.name as leadName'])
      .select((eb) =>
        eb
          .selectFrom('teamMembers')
          .select(count)
          .whereRef('parentMemberId', '=', 'seat.id')
          .as('directCount'),
      )
      .where('seat.id', 'in', ids)
      .execute(),
  ]);
  const familyOf = new Map(family.map((row) => [row.id, row]));
  const leadIds = family.filter((row) => row.directCount > 0).map((row) => row.id);
  const branches = await countByBranch(team.seatsMade > SEATS_COUNTED_QUICKLY ? db.aside : q, leadIds, now);
  const alone = ({ openTasks, overdueTasks }) => ({
    branchCount: 0,
    branchOpenTasks: openTasks,
    branchOverdueTasks: overdueTasks,
  });
  // A seat removed between the two reads is left out.
  return seats
    .filter((seat) => familyOf.has(seat.id))
    .map((seat) => ({
      ...viewOfMember(seat, now),
      ...familyOf.get(seat.id),
      ...tasks(seat.id),
      ...(branches.get(seat.id) ?? alone(tasks(seat.id))),
    }));
}

async function seatsUnder(q, membership, under) {
  const seats = q.selectFrom('teamMembers').selectAll();
  const inTeam = seats.where('teamId', '=', membership.team.id);
  if (!under) return membership.manages ? inTeam : seats.where(inBranch(membership.branch));
  if (under !== 'top')
    return inTeam.where('parentMemberId', '=', (await seatInReach(q, membership, under)).id);
  return membership.manages
    ? inTeam.where('parentMemberId', 'is', null)
    : seats.where('id', '=', membership.member.id);
}

/** A seat's postings in the election of this station. */
const postingsBeside = (eb, stationId) =>
  eb
    .selectFrom('postings')
    .innerJoin('deployments', 'deployments.id', 'deploymentId')
    .select('memberId')
    .whereRef('memberId', '=', 'teamMembers.id')
    .where(
      'electionId',
      '=',
      eb.selectFrom('stations').select('stations.electionId').where('stations.id', '=', stationId),
    );

export async function listMembers(ctx, user, { teamId, under, outsideOf, freeFor, status, q, ...page }) {
  const { db } = ctx;
  const membership = await requireMembership(db.read, teamId, user);
  let seats = matchingWords(await seatsUnder(db.read, membership, under), searchScope(teamId), 'id', q);
  if (outsideOf) {
    const inside = inBranch(await seatInReach(db.read, membership, outsideOf));
    seats = seats.where((eb) => eb.not(inside(eb)));
  }
  if (freeFor) seats = seats.where((eb) => eb.not(eb.exists(postingsBeside(eb, freeFor))));
  if (status) seats = seats.where('joinedAt', status === 'active' ? 'is not' : 'is', null);
  const order = { by: ['sortName', 'id'], direction: 'asc' };
  return pageOf(seats, page, order, (rows) => treeRows(ctx, membership.team, rows));
}

/** An owner's e-mail address signs them in, so it stays private. Their number goes to those who may need to call. */
export async function viewOfChain(q, membership, seat) {
  const { name, phone } = await ownerOf(q, membership.team);
  const above = await seatsAbove(q, seat);
  const mayCall = !above.some((lead) => lead.userId && !reaches(membership, lead));
  const owner = { memberId: null, name, phone: mayCall ? phone : null, email: null };
  const leads = above.map((lead) => ({
    memberId: lead.id,
    name: lead.name,
    phone: lead.phone,
    email: lead.email,
    joined: lead.userId !== null,
    canOpen: reaches(membership, lead),
  }));
  return [...leads, { ...owner, joined: true, canOpen: false }];
}

export async function getMember(ctx, user, { teamId, memberId }) {
  const { db } = ctx;
  const membership = await requireMembership(db.read, teamId, user);
  const seat = await seatInReach(db.read, membership, memberId);
  const isMe = seat.userId === user.id;
  const { pendingCount } = await countSeats(db.read, inBranch(seat));
  return {
    ...found((await treeRows(ctx, membership.team, [seat]))[0]),
    chain: await viewOfChain(db.read, membership, seat),
    pendingCount: seat.userId ? pendingCount : pendingCount - 1,
    version: versionOfSeat(seat),
    isMe,
    can: {
      edit: membership.manages || !isMe,
      move: membership.manages,
      grant: membership.isOwner && seat.userId !== null,
      remove: mayRemove(membership, seat),
    },
  };
}

export async function listTeamAreas({ db }, user, { teamId, of, q, ...page }) {
  const membership = await requireMembership(db.read, teamId, user);
  const [rows, column] =
    of === 'tasks'
      ? [tasksOfBranch(db.aside, membership), 'area']
      : [db.read.selectFrom('teamMembers').where(inBranch(membership.branch)), 'areaName'];
  const areas = rows
    .select((eb) => ['areaKey', eb.fn.min(column).as('name'), count(eb)])
    .where('areaKey', '!=', '')
    // Unlike LIKE, this gives % and _ no meaning.
    .$if(Boolean(q), (query) => query.where(sql`replace("areaKey", ${fold(q)}, '') != "areaKey"`))
    .groupBy('areaKey');
  return pageOf(areas, page, { by: ['areaKey'], direction: 'asc' }, (groups) =>
    groups.map(({ areaKey, ...area }) => area),
  );
}
