import { ALERTS_PER_DAY } from '@election-platform/contract/alerts';
import { DAY } from '@election-platform/contract/limits';
import { refuse } from '../../platform/refusal.js';
import { loadUser } from '../accounts/users.js';
import { currentArea } from '../areas/areas.js';
import { representatives } from '../profiles/candidacies.js';
import { inBranch } from '../teams/paths.js';
import { reaches, membershipIn } from '../teams/membership.js';
import { isWide, wideAudience } from './wide-audience.js';

const isAdmin = (user) => user.roles.includes('admin');
const linksOf = (q, user) => representatives(q).where('profiles.userId', '=', user.id);

async function countOf(query) {
  const { count } = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return count;
}

async function constituencyAudience(q, user, targetId, now) {
  const area = await currentArea(q, targetId, 'targetId');
  // An administrator who stands in this constituency speaks there as a candidate.
  const stands = Boolean(await linksOf(q, user).where('areaId', '=', area.id).executeTakeFirst());
  if (!stands && !isAdmin(user)) refuse('alert_out_of_reach');
  const today = q
    .selectFrom('alerts')
    .where('senderId', '=', user.id)
    .where('sentAt', '>', now - DAY)
    .where('targetId', '=', area.id);
  return {
    targetId: area.id,
    targetName: area.name,
    official: !stands,
    campaign: stands,
    leftToday: stands ? Math.max(ALERTS_PER_DAY - (await countOf(today)), 0) : null,
    people: q.selectFrom('residences').where('areaId', '=', area.id),
  };
}

async function teamAudience(q, user, { targetKind, targetId }) {
  const seats = q.selectFrom('teamMembers');
  const seat =
    targetKind === 'subtree' && (await seats.selectAll().where('id', '=', targetId).executeTakeFirst());
  const membership = seat !== undefined && (await membershipIn(q, seat ? seat.teamId : targetId, user.id));
  if (!membership || (seat && !reaches(membership, seat))) refuse('alert_out_of_reach');
  return {
    targetId,
    teamId: membership.team.id,
    targetName: membership.team.name,
    official: false,
    campaign: (await loadUser(q, membership.team.ownerId)).roles.includes('candidate'),
    leftToday: null,
    people: seats.where(inBranch(seat || membership.branch)),
  };
}

/** Whom a sender may reach with a target, and under what label. `people` is a query with a `userId` column. */
export async function audienceOf(q, user, target, now) {
  const audience =
    target.targetKind === 'constituency'
      ? await constituencyAudience(q, user, target.targetId, now)
      : await teamAudience(q, user, target);
  // A seat that nobody has taken has a null user, which this drops too.
  const people = audience.people.where('userId', '!=', user.id);
  return { ...audience, people, audienceSize: await countOf(people) };
}

export async function previewAlert({ db, clock }, user, target) {
  const {
    targetName,
    audienceSize,
    official,
    campaign = false,
    leftToday,
  } = await (isWide(target)
    ? wideAudience(db.aside, user, target)
    : audienceOf(db.read, user, target, clock.now()));
  return { targetName, audienceSize, official, campaign, leftToday };
}

export async function listAlertTargets({ db: { read: q } }, user) {
  const areas = await linksOf(q, user)
    .innerJoin('areas', 'areas.id', 'candidacies.areaId')
    .clearSelect()
    .select(['areas.id', 'areas.name'])
    .where('retired', '=', 0)
    .orderBy('areas.sortName')
    .execute();
  const under = q
    .selectFrom('teamMembers as under')
    .select('under.id')
    .whereRef('under.parentMemberId', '=', 'seat.id');
  const owned = q.selectFrom('teams').select(['id', 'name']).where('ownerId', '=', user.id);
  const led = q
    .selectFrom('teamMembers as seat')
    .innerJoin('teams', 'teams.id', 'seat.teamId')
    .select(['teams.id', 'teams.name'])
    .where('seat.userId', '=', user.id)
    .where((eb) => eb.or([eb('seat.isManager', '=', 1), eb.exists(under)]));
  const teams = await owned.unionAll(led).execute();

  const as =
    (targetKind) =>
    ({ id, name }) => ({ targetKind, targetId: id, name });
  return {
    anyConstituency: isAdmin(user),
    targets: [...areas.map(as('constituency')), ...teams.map(as('team'))],
  };
}
