import { emptyTeam } from '../teams.js';
import { SIGNED_IN } from './readers.js';

const EVERY_POWER = { isManager: true, readsInbox: true, usesVoterLists: true };
const ROLES = {
  observer: ['observer'],
  organisation: ['organisation'],
  news: ['news'],
  admin: ['admin'],
  suspended: ['candidate', 'observer'],
};

/** A client for each of the readers, all living in `area`, with the candidate's team and the rival's. */
export async function assembleCast(server, area, typed) {
  const cast = { visitor: server.visitor };
  for (const [place, reader] of SIGNED_IN.entries()) {
    const details = { area, name: typed(`Named ${reader}.`), phone: `+23480300001${10 + place}` };
    cast[reader] = await (['candidate', 'rival'].includes(reader)
      ? server.candidate({ ...details, holdsOffice: reader === 'candidate' })
      : server.person({ ...details, roles: ROLES[reader] }));
  }

  const team = await emptyTeam(server, cast.candidate);
  const rivalTeam = await emptyTeam(server, cast.rival);
  async function seat(reader, { join }, options) {
    cast[reader] = await join({ person: cast[reader], areaName: typed('North ward'), ...options });
  }
  await seat('manager', team, { isManager: true });
  await seat('aide', team, { readsInbox: true, usesVoterLists: true });
  await seat('exMember', team, EVERY_POWER);
  await seat('lead', team, { under: cast.exMember });
  await seat('worker', team, { under: cast.lead });
  await seat('rivalsAide', rivalTeam, EVERY_POWER);
  return { cast, team };
}
