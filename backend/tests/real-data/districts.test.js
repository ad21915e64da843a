import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { electionOffice } from '../support/imports.js';
import { UK_FILES } from '../support/real-files.js';

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';
const office = electionOffice();

test(
  'Trafford’s districts are found by position, and its two station files give one set',
  { skip },
  async () => {
    const election = await office.election();
    const load = (kind, name, options) =>
      election.load(kind, readFileSync(path.join(process.env.REAL_DATA_DIR, name)), options);
    await load(...UK_FILES[0]);

    const columns = { code: 'PD_ID', name: 'Ward', registeredVoters: 'Local electors 2027' };
    assert.equal(
      (await load('districts', 'trafford/polling_districts_electors_2027.geojson', { columns })).imported,
      91,
    );
    const codeAt = async (lat, lng) =>
      (await office.server.visitor.locateMyStation({ electionId: election.id, lat, lng })).district.code;
    assert.deepEqual([await codeAt(53.4631, -2.2913), await codeAt(53.387, -2.352)], ['2GHA', '1ALF']);

    // The files place 75 of the 81 stations differently.
    for (const ending of ['csv', 'geojson'])
      await load('stations', `trafford/trafford_polling_stations.${ending}`, { columns: { code: null } });
    assert.equal((await election.summary()).stationCount, 81);
  },
);
