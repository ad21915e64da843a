import { after, before } from 'node:test';
import { startTestServer } from './server.js';

export const square = (west, south, size = 1) => [
  [
    [west, south],
    [west + size, south],
    [west + size, south + size],
    [west, south + size],
    [west, south],
  ],
];

/** A GeoJSON file from `[properties, polygon]` pairs. */
export function boundariesFile(...areas) {
  const features = areas.map(([properties, coordinates]) => ({
    type: 'Feature',
    properties,
    geometry: coordinates ? { type: 'Polygon', coordinates } : null,
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** A new election with short cuts to import into it, and to read it as the public does. */
export async function newElection(server, admin, details) {
  const election = await admin.createElection({
    title: 'Assembly election',
    level: 'national',
    date: '2020-05-01',
    timeZone: 'UTC',
    ...details,
  });
  const electionId = election.id;
  const input = (kind, file, options = {}) => ({ electionId, kind, file, options });

  async function constituency(name) {
    const { items } = await server.visitor.listConstituencies({ electionId, q: name, limit: 100 });
    return items.find((item) => item.name === name || item.code === name);
  }
  const read = (call) => async (name) =>
    server.visitor[call]({ constituencyId: (await constituency(name)).id, limit: 100 });
  return {
    ...election,
    constituency,
    load: (...parts) => admin.importFile(input(...parts)),
    attempt: (...parts) => admin.attempt('importFile', input(...parts)),
    race: read('getResults'),
    stations: async (name) => (await read('listStations')(name)).items,
    summary: async () => (await server.visitor.getElection({ electionId })).summary,
  };
}

/** One server for a file of tests. Its `server` and `admin` are there once the tests start. */
export function electionOffice() {
  const office = { election: (details) => newElection(office.server, office.admin, details) };
  before(async () => {
    office.server = await startTestServer();
    office.admin = await office.server.admin();
  });
  after(() => office.server.close());
  return office;
}

/** The problems of a refused import, as one text a row. */
export const problemsByRow = ({ body }) =>
  Object.fromEntries(body.rejectedRows.map(({ row, problems }) => [row, problems.join(' ')]));
