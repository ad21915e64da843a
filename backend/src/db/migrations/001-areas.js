import { flag, key, partOf, text, time } from '../schema.js';

export async function up({ table }) {
  await table('areaSets', { id: key, name: text, createdAt: time });
  // An area takes the id of the first constituency that was drawn on it.
  await table(
    'areas',
    { id: key, setId: partOf('areaSets'), code: text, name: text, sortName: text, retired: flag },
    { unique: [['setId', 'code']], indexes: [['sortName', 'id']] },
  );
}
