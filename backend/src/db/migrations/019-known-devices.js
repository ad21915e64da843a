import { key, partOf } from '../schema.js';

export async function up({ table }) {
  await table('knownDevices', { id: key, userId: partOf('users') }, { indexes: [['userId']] });
}
