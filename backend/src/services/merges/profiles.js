import { changeRow } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';
import { absorbProfile } from '../profiles/joining.js';
import { countOf, inheritedDetails, linesOf, meetingsOf, merge, pairOf } from './merging.js';

const column = 'candidateProfileId';

async function refuseTwoPeople(q, pair) {
  if (pair.going.userId) refuse('merge_has_account');
  if (await countOf(meetingsOf(q, column, pair), 'results.id')) refuse('merge_same_ballot');
}

export async function previewProfileMerge({ db: { read: q } }, _admin, { profileId, intoId }) {
  const pair = await pairOf(q, 'profiles', profileId, intoId);
  await refuseTwoPeople(q, pair);
  const counts = {
    ballots: await countOf(linesOf(q, column, profileId), 'results.id'),
    candidacies: await countOf(q.selectFrom('candidacies').where('profileId', '=', profileId)),
  };
  return { going: pair.going.name, staying: pair.staying.name, counts };
}

/** Each ballot keeps its name, party, votes and winner, so no result is corrected. */
async function join(tx, pair) {
  const { going, staying } = pair;
  await refuseTwoPeople(tx, pair);
  // Nobody is given words that they did not write, and what a moderator hid stays unseen.
  if (!staying.userId && !going.hiddenAt) {
    const details = await inheritedDetails(tx, pair, { fields: ['bio', 'experience'], picture: 'photoUrl' });
    if (Object.keys(details).length) await changeRow(tx, 'profiles', staying.id, details);
  }
  await absorbProfile(tx, going, staying.id);
}

export const mergeProfile = (ctx, admin, { profileId, ...input }) =>
  merge(ctx, admin, { kind: 'profile', table: 'profiles', column, join }, { ...input, goingId: profileId });
