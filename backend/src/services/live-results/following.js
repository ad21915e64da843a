import { chunksOf, holdRow, skipExisting } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';
import { notifyMany } from '../notifications/fan-out.js';

const MOST_LISTED = 500;

export async function followRace({ db }, user, { constituencyId }) {
  await db.write(async (tx) => {
    // Held, so that a declaration either finds this follower or is found here.
    if (found(await holdRow(tx, 'constituencies', constituencyId)).declaredAt) refuse('race_declared');
    const follow = { constituencyId, userId: user.id, createdAt: tx.now };
    await skipExisting(tx.insertInto('raceFollows').values(follow)).execute();
  });
}

export async function unfollowRace({ db }, user, { constituencyId }) {
  const own = (eb) => eb.and({ constituencyId, userId: user.id });
  await db.write((tx) => tx.deleteFrom('raceFollows').where(own).execute());
}

export const followsOf = (q, user) =>
  q
    .selectFrom('raceFollows')
    .innerJoin('constituencies', 'constituencies.id', 'raceFollows.constituencyId')
    .select(['constituencyId', 'electionId'])
    .where('userId', '=', user.id)
    .orderBy('createdAt', 'desc');

export async function listFollowedRaces({ db }, user) {
  return { items: await followsOf(db.read, user).limit(MOST_LISTED).execute() };
}

/** Tells the followers of races that have just been declared for the first time. */
export async function tellFollowers(tx, raceIds) {
  const followers = tx
    .selectFrom('raceFollows')
    .select('userId')
    .whereRef('constituencyId', '=', 'constituencies.id');
  for (const ids of chunksOf(raceIds)) {
    const followed = tx
      .selectFrom('constituencies')
      .select('id')
      .where('id', 'in', ids)
      .where((eb) => eb.exists(followers));
    for (const { id } of await followed.execute())
      await notifyMany(
        tx,
        { table: 'raceFollows', where: { constituencyId: id } },
        { kind: 'race.declared', subjectId: id },
      );
  }
}
