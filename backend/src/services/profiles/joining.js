import { changeRow, chunksOf, groupBy } from '../../db/rows.js';
import { noteSuccessor } from '../../platform/successors.js';
import { dropProfile } from './removal.js';

const twinsBy = (candidacies, field) =>
  [...groupBy(candidacies, field).values()].filter(({ length }) => length > 1);

/** Two candidacies that are about to become one both get the office of either, so that either can stay. */
async function pool(tx, twins, changes) {
  const holdsOffice = Math.max(...twins.map((twin) => twin.holdsOffice));
  for (const { id } of twins) await changeRow(tx, 'candidacies', id, { holdsOffice, ...changes });
}

const candidaciesWith = (tx, column, ids) =>
  tx.selectFrom('candidacies').selectAll().where(column, 'in', ids).execute();

/** Readies the candidacies of those who have one in both areas of a `[from, to]` pair, for the areas to be joined. */
export async function reconcileCandidacies(tx, pairs) {
  for (const some of chunksOf(pairs)) {
    const byArea = groupBy(await candidaciesWith(tx, 'areaId', some.flat()), 'areaId');
    for (const pair of some) {
      const inEither = pair.flatMap((areaId) => byArea.get(areaId) ?? []);
      // The public record runs from the earlier link.
      for (const twins of twinsBy(inEither, 'profileId'))
        await pool(tx, twins, { createdAt: Math.min(...twins.map(({ createdAt }) => createdAt)) });
    }
  }
}

/** Moves one profile's ballots, candidacies and offices to another, which is the same person's. */
export async function joinProfiles(tx, going, staying) {
  const ofEither = await candidaciesWith(tx, 'profileId', [going, staying]);
  for (const twins of twinsBy(ofEither, 'areaId')) await pool(tx, twins);
  await noteSuccessor(tx, going, staying);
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
