import { key, partOf, reference, text, withDefault } from '../schema.js';

export async function up({ table, index }) {
  // `sortName` is the folded name and serial number, so that a search reads one owner's index and no rows.
  await table(
    'voters',
    {
      id: key,
      ownerId: partOf('users'),
      areaId: reference('areas'),
      name: text,
      serialNo: text,
      sortName: text,
      contactStatus: withDefault(text, 'not_contacted'),
      tags: withDefault(text, '[]'),
    },
    { unique: [['areaId', 'ownerId', 'serialNo']], indexes: [['ownerId', 'sortName', 'id']] },
  );
  // Partial, so that an import writes to neither.
  await index('voters', ['ownerId', 'contactStatus', 'sortName', 'id'], {
    where: `"contactStatus" <> 'not_contacted'`,
  });
  await index('voters', ['ownerId', 'sortName', 'id', 'tags'], { where: `tags <> '[]'` });
}
