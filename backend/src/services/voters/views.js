import { fold, latinDigits } from '@election-platform/contract/text';
import { VOTER_DETAILS } from '@election-platform/contract/voters';
import { versionOfFields } from '../../platform/versions.js';

// PostgreSQL indexes at most 2,700 bytes of a row, and a letter can take three.
const LONGEST_DETAILS = 500;

/** The columns that a search reads. A phone number is found with or without its spaces. */
export function searchColumnsOf({ name, serialNo, block, station, address, phone }) {
  const typed = `${phone} ${latinDigits(phone).replace(/\D/g, '')} ${block} ${address} ${station}`.trim();
  return {
    sortName: fold(`${name} ${serialNo}`),
    details: typed && fold(typed).slice(0, LONGEST_DETAILS).toWellFormed(),
  };
}

// A canvasser's change of status leaves an open form valid.
export const versionOfVoter = (row) =>
  versionOfFields(row, ['name', 'serialNo', 'areaId', 'tags', ...VOTER_DETAILS]);

export const ofArea = (column, alias) => (eb) =>
  eb.selectFrom('areas').select(`areas.${column}`).whereRef('areas.id', '=', 'voters.areaId').as(alias);

export const withViewColumns = (query) =>
  query.selectAll('voters').select(ofArea('name', 'constituencyName'));

export function viewOfVoter(row) {
  const { sortName, details, areaId, tags, ...voter } = row;
  return { ...voter, constituencyId: areaId, tags: JSON.parse(tags), version: versionOfVoter(row) };
}
