import { fold } from '@election-platform/contract/text';
import { changeRow, findRow, insertRow, newId } from '../../db/rows.js';
import { invalidate } from '../../platform/cache.js';
import { indexProfile } from './credentials.js';

const fromBallot = ({ name, partyId }) => ({ name, sortName: fold(name), partyId });

const NOTHING_PERSONAL = {
  userId: null,
  bio: '',
  experience: '[]',
  photoUrl: null,
  orgName: null,
  typedParty: null,
  verified: 0,
  selfPublished: 0,
  hiddenAt: null,
};

/** Leaves of a profile only what an import of its ballots would have made. False if it is on no ballot. */
export async function stripToBallot(tx, profileId) {
  const lines = tx
    .selectFrom('results')
    .innerJoin('constituencies', 'constituencies.id', 'results.constituencyId')
    .innerJoin('elections', 'elections.id', 'constituencies.electionId')
    .where('candidateProfileId', '=', profileId);
  const latest = await lines
    .select(['results.name', 'results.partyId'])
    .orderBy('date', 'desc')
    .executeTakeFirst();
  if (!latest) return false;

  await changeRow(tx, 'profiles', profileId, { ...NOTHING_PERSONAL, ...fromBallot(latest) });
  await indexProfile(tx, { id: profileId, name: latest.name });
  await tx
    .deleteFrom('candidacies')
    .where('profileId', '=', profileId)
    .where('areaId', 'not in', lines.select('constituencies.areaId'))
    .execute();
  invalidate(tx, 'people');
  return true;
}

/** Gives a profile back to a line of a ballot that has lost its own. */
export async function restoreProfile(tx, resultId) {
  const line = await findRow(tx, 'results', resultId);
  if (!line || line.candidateProfileId) return;
  const profile = await insertRow(tx, 'profiles', { id: newId(), ...fromBallot(line), createdAt: tx.now });
  await indexProfile(tx, profile);
  await changeRow(tx, 'results', resultId, { candidateProfileId: profile.id });
  invalidate(tx, 'people');
}
