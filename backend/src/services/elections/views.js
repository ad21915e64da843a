import { Constituency, Election, Station } from '@election-platform/contract/election-records';
import { electionStatus } from '@election-platform/contract/election-rules';
import { findRow, isoTime } from '../../db/rows.js';
import { found, refuse } from '../../platform/refusal.js';

const rowOf = async (q, table, id) => found(await findRow(q, table, id));

export const electionRow = (q, id) => rowOf(q, 'elections', id);
export const constituencyRow = (q, id) => rowOf(q, 'constituencies', id);
export const stationRow = (q, id) => rowOf(q, 'stations', id);

/** The election that an input's field names. */
export async function namedElection(q, id, field) {
  const election = await findRow(q, 'elections', id);
  return election ?? refuse('unknown_election', { field });
}

/** Gives a function that takes from a row the fields that `record`, a schema of the contract, lists. */
function viewer(record) {
  const fields = Object.keys(record.shape);
  return (row) => {
    const view = {};
    for (const field of fields) view[field] = row[field];
    return view;
  };
}

const electionFields = viewer(Election);

export const viewOfConstituency = viewer(Constituency);
export const viewOfStation = viewer(Station);
export const viewOfElection = (row, now) => ({
  ...electionFields(row),
  status: electionStatus(row, now),
  updatedAt: isoTime(row.updatedAt),
});
