import { counter, integer, key, nullable, partOf, text } from '../schema.js';

export async function up({ table, index }) {
  // As with stations, each row belongs to a range of imports' editions. A district that changes gets a new row and id.
  await table(
    'districtRows',
    {
      id: key,
      electionId: partOf('elections'),
      constituencyId: text,
      code: text,
      name: text,
      sortName: text,
      registeredVoters: nullable(integer),
      // A JSON list. A station that was since withdrawn is simply not found.
      stationIds: text,
      addedIn: counter,
      replacedIn: nullable(integer),
      geometry: nullable(text),
    },
    { indexes: [['constituencyId'], ['electionId', 'addedIn', 'replacedIn'], ['addedIn']] },
  );
  await index('districtRows', ['replacedIn'], { where: '"replacedIn" is not null' });
  await table(
    'districtKeys',
    { electionId: text, key: text, districtId: partOf('districtRows') },
    { primaryKey: ['electionId', 'key', 'districtId'], indexes: [['districtId']] },
  );
}
