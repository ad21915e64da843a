import { prepared } from '../../db/prepared.js';
import { groupBy } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { findArea } from '../areas/areas.js';
import { representatives } from '../profiles/candidacies.js';
import { ownersWhoAllow } from '../teams/membership.js';

const candidaciesOf = prepared((q, userIds) =>
  representatives(q)
    .innerJoin('areas', 'areas.id', 'candidacies.areaId')
    .select('areas.name as areaName')
    .where('profiles.userId', 'in', userIds)
    .orderBy('profiles.sortName')
    .orderBy('areas.sortName'),
);
const teamsOf = prepared((q, ownerIds) =>
  q.selectFrom('teams').select(['id', 'name', 'ownerId']).where('ownerId', 'in', ownerIds).orderBy('id'),
);

/** The inboxes that a user may read: their own first, then those of the candidates whom they aid. */
export async function officesOf(q, user) {
  const owners = [user.id, ...(await ownersWhoAllow(q, user.id, 'readsInbox'))];
  const links = await candidaciesOf(q, owners);
  const teams = await teamsOf(q, owners);
  const offices = [...groupBy(links, 'profileId').values()].map((areas) => {
    const [{ profileId, name, userId }] = areas;
    return {
      profileId,
      name,
      userId,
      isCandidate: userId === user.id,
      areas: areas.map(({ areaId, areaName }) => ({ id: areaId, name: areaName })),
      teams: teams
        .filter(({ ownerId }) => ownerId === userId)
        .map((team) => ({ id: team.id, name: team.name })),
    };
  });
  return offices.sort((a, b) => b.isCandidate - a.isCandidate);
}

function chooseOffice(offices, { profileId, areaId }) {
  const fits = (office) =>
    (!profileId || office.profileId === profileId) &&
    (!areaId || office.areas.some(({ id }) => id === areaId));
  return offices.find(fits) ?? refuse('no_inbox');
}

export const requireOffice = async (q, user, wanted) => chooseOffice(await officesOf(q, user), wanted);

export const viewOfOffice = ({ userId, ...office }) => office;

/** The office that a list or dashboard asks for, and the `areaIds` that it covers. */
export async function openInbox(q, user, { profileId, constituencyId }) {
  const areaId = constituencyId && ((await findArea(q, constituencyId))?.id ?? constituencyId);
  const offices = await officesOf(q, user);
  const office = chooseOffice(offices, { profileId, areaId });
  return {
    office,
    areaIds: areaId ? [areaId] : office.areas.map(({ id }) => id),
    header: { office: viewOfOffice(office), offices: offices.map(viewOfOffice) },
  };
}
