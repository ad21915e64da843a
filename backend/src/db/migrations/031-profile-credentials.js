import { chunksOf, newId } from '../rows.js';
import { nullable, text } from '../schema.js';

export async function up({ db, addColumns }) {
  await addColumns('profiles', { orgName: nullable(text), typedParty: nullable(text) });

  const toMend = {
    userIds: db.selectFrom('profiles').select('userId as id').where('userId', 'is not', null),
    resultIds: db.selectFrom('results').select('id').where('candidateProfileId', 'is', null),
  };
  for (const [field, query] of Object.entries(toMend)) {
    for (const chunk of chunksOf(await query.execute(), 50)) {
      const payload = JSON.stringify({ [field]: chunk.map(({ id }) => id) });
      await db.insertInto('jobs').values({ id: newId(), name: 'mendProfiles', payload, runAt: 0 }).execute();
    }
  }
}
