import { randomUUID } from 'node:crypto';
import { newId } from '../../src/db/rows.js';
import { insertSeats } from '../../src/services/teams/seats.js';
import { findTeam } from '../../src/services/teams/membership.js';

/**
 * An empty team, owned by `owner` or by a new candidate. `invite(options)` makes a pending seat. `join(options)`
 * gives a signed-in client with its `memberId`. Both take `under` (either kind), `name` and `areaName`; `join` also
 * takes a `person`, a `phone`, and `isManager`, `readsInbox` or `usesVoterLists`.
 */
export async function emptyTeam(server, givenOwner) {
  const owner = givenOwner ?? (await server.candidate({ area: await server.area(), name: 'Olivia Owner' }));
  const { id: teamId } = await owner.createTeam({ name: 'Riverside campaign' });

  async function invite({ under, name = 'Test Member', areaName = 'North ward', phone } = {}) {
    const email = `${randomUUID()}@example.org`;
    const seat = await owner.addMember({
      teamId,
      name,
      email,
      phone,
      areaName,
      parentMemberId: under?.memberId,
    });
    return { ...seat, memberId: seat.id };
  }

  async function join({ under, name = 'Test Member', areaName, phone, person, ...permissions } = {}) {
    const { memberId, joinCode } = await invite({ under, name, areaName, phone });
    const client = person ?? (await server.person({ name }));
    await client.joinTeam({ code: joinCode });
    if (Object.keys(permissions).length) await owner.updateMember({ teamId, memberId, ...permissions });
    return { ...client, memberId };
  }

  return { teamId, owner, invite, join };
}

/** The same with `lead` under the owner and `worker` under the lead. */
export async function smallTeam(server, owner) {
  const team = await emptyTeam(server, owner);
  const lead = await team.join({ name: 'Lena Lead', phone: '+2348030000001' });
  const worker = await team.join({ name: 'Wale Worker', under: lead });
  return { ...team, lead, worker };
}

/** Fills a team quickly, and gives the new seats. */
export function addBlankSeats(db, teamId, count) {
  const blank = { name: '', areaName: '', phone: null, email: null, lead: null };
  const seats = Array.from({ length: count }, () => ({ ...blank, id: newId() }));
  return db.write(async (tx) => insertSeats(tx, { team: await findTeam(tx, teamId), manages: true }, seats));
}
