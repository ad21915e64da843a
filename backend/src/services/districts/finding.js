import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { LIMITS } from '@election-platform/contract/limits';
import { prepared } from '../../db/prepared.js';
import { pageOf } from '../../platform/paging.js';
import { idsSpelt, rangesOf } from '../../platform/search.js';
import { areaIdsOf } from '../areas/areas.js';
import { electionRow, viewOfStation } from '../elections/views.js';
import { cellsAt, codeKey } from './keys.js';
import { publishedDistricts } from './published.js';

// The reply is kept on the voter's phone.
const LONGEST_BOUNDARY = 100_000;

const keysOf = (q, electionId) =>
  q.selectFrom('districtKeys').select('districtId').where('electionId', '=', electionId);

const districtsAmong = (q, ids) =>
  publishedDistricts(q)
    .innerJoin('constituencies', 'constituencies.id', 'districtRows.constituencyId')
    .select(['id', 'code', 'name', 'sortName', 'registeredVoters'].map((field) => `districtRows.${field}`))
    .select(['constituencyId', 'constituencies.name as constituencyName', 'areaId'])
    .where('districtRows.id', 'in', ids);

const withKey = (q, electionId, keys) => districtsAmong(q, keysOf(q, electionId).where('key', 'in', keys));

function withWords(q, electionId, ranges) {
  const named = ranges
    .map(({ from, until }) => keysOf(q, electionId).where('key', '>=', from).where('key', '<', until))
    .reduce((all, next) => all.intersect(next));
  const spelt = idsSpelt(q, 'districtRows', ranges).where('spelt.electionId', '=', electionId);
  return districtsAmong(q, named.union(spelt));
}

const viewOfDistrict = ({ id, sortName, stationIds, geometry, ...district }) => district;

const stationsAmong = prepared((q, ids) =>
  q.selectFrom('stations').selectAll().where('id', 'in', ids).orderBy('sortName'),
);

const districtsKeyed = prepared((q, { electionId, key, areaId }) =>
  withKey(q, electionId, [key])
    .select(['stationIds', 'geometry'])
    .$if(Boolean(areaId), (query) => query.where('areaId', '=', areaId))
    .orderBy('constituencies.sortName')
    .limit(LIMITS.pageItems),
);

async function assignmentOf(q, rows) {
  if (rows.length !== 1)
    return { district: null, stations: [], boundary: null, choices: rows.map(viewOfDistrict) };
  const [{ stationIds, geometry }] = rows;
  const ids = JSON.parse(stationIds);
  return {
    district: viewOfDistrict(rows[0]),
    stations: ids.length ? (await stationsAmong(q, ids)).map(viewOfStation) : [],
    boundary: geometry?.length <= LONGEST_BOUNDARY ? JSON.parse(geometry) : null,
    choices: [],
  };
}

export async function getMyStation({ db: { read: q } }, _visitor, { electionId, district, constituencyId }) {
  await electionRow(q, electionId);
  const [areaId] = await areaIdsOf(q, constituencyId ? [constituencyId] : []);
  return assignmentOf(q, await districtsKeyed(q, { electionId, key: codeKey(district), areaId }));
}

export async function locateMyStation({ db: { read: q } }, _visitor, { electionId, lat, lng }) {
  await electionRow(q, electionId);
  const near = await withKey(q, electionId, cellsAt(lng, lat)).select(['stationIds', 'geometry']).execute();
  return assignmentOf(
    q,
    near.filter(({ geometry }) => booleanPointInPolygon([lng, lat], JSON.parse(geometry))),
  );
}

/** A whole code finds its own districts alone, and not all whose codes start the same. */
export async function listDistricts({ db }, _visitor, { electionId, q, ...paging }) {
  await electionRow(db.read, electionId);
  const coded = withKey(db.read, electionId, [codeKey(q)]);
  const words = rangesOf(q);
  const isCode = !words.length || (await coded.limit(1).executeTakeFirst());
  const order = { by: ['districtRows.sortName', 'districtRows.id'], direction: 'asc' };
  return pageOf(isCode ? coded : withWords(db.read, electionId, words), paging, order, (rows) =>
    rows.map(viewOfDistrict),
  );
}
