import { chunksOf } from '../../db/rows.js';
import { Refusal } from '../../platform/refusal.js';
import { errorText, translator } from '../../platform/words.js';
import { postMembers, stationFinder } from '../polling/postings.js';
import { refuseUnlessLeading } from '../polling/scope.js';
import { holdMembership, reaches } from '../teams/membership.js';
import { seatsWith } from '../teams/seats.js';
import { cellProblem } from './rows.js';

/** The station of each row that names one, by row number. A row whose station is not certain gets a problem. */
export async function findStations(ctx, { teamId, language, warnings }, rows) {
  const stations = new Map();
  const naming = rows.filter(({ stationText }) => stationText);
  if (!naming.length) return stations;
  const find = await stationFinder(ctx, teamId);
  if (!find) {
    warnings.push(translator(language)('teams:import.noElection'));
    return stations;
  }
  for (const { row, stationText, problems } of naming) {
    const matches = find(stationText);
    const code = matches.length ? 'sheet_station_ambiguous' : 'sheet_station_unknown';
    if (matches.length === 1) stations.set(row, matches[0]);
    else problems.push(cellProblem('station', stationText, code, language));
  }
  return stations;
}

/** Posts each `{ id, row }` to its row's station, and gives how many are now posted there. */
export async function postToStations({ db }, { teamId, user, language, warnings }, people, stations) {
  const stationOf = new Map(
    people.filter(({ row }) => stations.has(row)).map(({ id, row }) => [id, stations.get(row)]),
  );
  async function postSome(tx, ids) {
    const membership = await holdMembership(tx, teamId, user);
    await refuseUnlessLeading(tx, membership);
    const seats = (await seatsWith(tx, teamId, 'id', ids)).filter((seat) => reaches(membership, seat));
    await postMembers(
      tx,
      membership,
      seats.map((seat) => ({ seat, station: stationOf.get(seat.id) })),
    );
    return seats.length;
  }

  let posted = 0;
  try {
    for (const ids of chunksOf([...stationOf.keys()], 250))
      posted += await db.write((tx) => postSome(tx, ids));
  } catch (error) {
    // The new members' links are shown only once, so the reply must still go out.
    if (!(error instanceof Refusal)) throw error;
    warnings.push(errorText(error.code, error.values, language));
  }
  return posted;
}
