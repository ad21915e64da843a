import { dropProfile } from './removal.js';

/** Moves one profile's ballots and candidacies to another, which is the same person's. */
export async function joinProfiles(tx, going, staying) {
  await tx
    .updateTable('results')
    .set({ candidateProfileId: staying })
    .where('candidateProfileId', '=', going)
    .execute();
  const linked = tx.selectFrom('candidacies').select('areaId').where('profileId', '=', staying);
  await tx
    .updateTable('candidacies')
    .set({ profileId: staying })
    .where('profileId', '=', going)
    .where('areaId', 'not in', linked)
    .execute();
}

/** A person's own profile keeps its name, words and record, and takes over an imported one's ballots and offices. */
export async function absorbProfile(tx, imported, ownId) {
  const held = tx
    .selectFrom('candidacies')
    .select('areaId')
    .where((eb) => eb.and({ profileId: imported.id, holdsOffice: 1 }));
  await tx
    .updateTable('candidacies')
    .set({ holdsOffice: 1 })
    .where('profileId', '=', ownId)
    .where('areaId', 'in', held)
    .execute();
  await joinProfiles(tx, imported.id, ownId);
  await tx
    .updateTable('profiles')
    .set({ partyId: imported.partyId })
    .where('id', '=', ownId)
    .where('partyId', 'is', null)
    .execute();
  // Rival claims must still find it taken.
  await tx
    .updateTable('roleRequests')
    .set({ profileId: ownId })
    .where('profileId', '=', imported.id)
    .execute();
  await dropProfile(tx, imported.id);
}
