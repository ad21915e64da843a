import { partOf, text, withDefault } from '../schema.js';

const blank = withDefault(text, '');

// The screen puts a # before each tag, so one that was stored with its own showed two.
async function unhashTags(db) {
  const rows = await db.selectFrom('voters').select(['id', 'tags']).where('tags', 'like', '%"#%').execute();
  for (const { id, tags } of rows) {
    const bare = JSON.parse(tags).map((tag) => tag.replace(/^[#\s]+/, ''));
    await db
      .updateTable('voters')
      .set({ tags: JSON.stringify([...new Set(bare.filter(Boolean))]) })
      .where('id', '=', id)
      .execute();
  }
}

export async function up({ db, table, index, dropIndex, addColumns }) {
  // `details` is the other four, folded. It is in the index, so that a search still reads no rows.
  await addColumns('voters', { block: blank, station: blank, address: blank, phone: blank, details: blank });
  await dropIndex('voters', ['areaId', 'ownerId', 'serialNo']);
  await index('voters', ['areaId', 'ownerId', 'block', 'serialNo'], { unique: true });
  await dropIndex('voters', ['ownerId', 'sortName', 'id']);
  await index('voters', ['ownerId', 'sortName', 'id', 'details']);
  for (const column of ['block', 'station'])
    await index('voters', ['ownerId', column, 'sortName', 'id'], { where: `${column} <> ''` });
  await unhashTags(db);

  // A member who may use a list sees all of it, unless there are rows here. `kind` is block or station.
  await table(
    'voterScopes',
    { memberId: partOf('teamMembers'), kind: text, name: text },
    { primaryKey: ['memberId', 'kind', 'name'] },
  );
}
