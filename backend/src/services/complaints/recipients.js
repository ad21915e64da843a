import { prepared } from '../../db/prepared.js';
import { found } from '../../platform/refusal.js';
import { findArea } from '../areas/areas.js';
import { representatives } from '../profiles/candidacies.js';

export const representativesOf = prepared((q, areaId) =>
  representatives(q).where('candidacies.areaId', '=', areaId).orderBy('profiles.sortName'),
);

export const viewOfRecipient = ({ profileId, name, holdsOffice }) => ({
  profileId,
  name,
  holdsOffice: Boolean(holdsOffice),
});

export async function listComplaintRecipients({ db }, _visitor, { constituencyId }) {
  const area = found(await findArea(db.read, constituencyId));
  const rows = await representativesOf(db.read, area.id);
  return { constituencyName: area.name, items: rows.map(viewOfRecipient) };
}
