import { newElection } from './imports.js';
import { smallTeam } from './teams.js';
import { dayIn } from './voting.js';

const STATIONS = `code,name,address,constituency,lat,lng,booths
S1,Mill School,1 Mill Lane,W,10.5,10.5,1
S2,Town Hall,2 High Street,W,10.51,10.52,2
S3,Ferry Shed,3 Quay Road,W,10.53,10.49,1
S4,Moor Chapel,4 Moor Road,E,10.6,11.2,1`;
const DISTRICTS = `code,name,constituency,station,registeredVoters
D1,Mill,W,S1,500
D2,Town,W,S2,900
D3,Ferry,W,S3,200`;

/** An election today with four stations, and a small team whose worker is posted to Mill School in Westfield. */
export async function pollingDay(server, { names = ['Amara Joss', 'Zofia Pell'], moreStations = 0 } = {}) {
  const admin = await server.admin();
  const election = await newElection(server, admin, { date: dayIn(0) });
  await election.load('constituencies', 'code,name\nW,Westfield\nE,Eastmoor');
  const rows = names.map((name) => `W,${name},${name.split(' ')[1]} Party`);
  await election.load('results', ['constituency,name,party', ...rows, 'E,Idris Joss,Joss Party'].join('\n'));
  const more = Array.from({ length: moreStations }, (_, n) => `X${n},Ward School ${n},,W,,,1`);
  await election.load('stations', [STATIONS, ...more].join('\n'));
  await election.load('districts', DISTRICTS);
  const [ferry, mill, hall] = await election.stations('Westfield');
  const { constituency, results } = await election.race('Westfield');
  const team = await smallTeam(server);
  const { teamId, owner, worker } = team;
  const at = (station) => ({ teamId, stationId: station.id });
  await owner.postMember({ ...at(mill), memberId: worker.memberId });

  const votesOf = (figures) =>
    Object.fromEntries(figures.map((figure, index) => [results[index].id, figure]));
  const race = { teamId, constituencyId: constituency.id };
  return {
    ...team,
    ...{ admin, election, ferry, mill, hall, at, race, votesOf },
    deployment: { teamId, electionId: election.id },
    count: (sender, station, figures, rest) =>
      sender.sendCount({ ...at(station), votes: votesOf(figures), ...rest }),
    /** Each candidate's total, in the order of the ballot. */
    async totals(reader = owner, rest) {
      const totals = await reader.getCountTotals({ ...race, ...rest });
      return results.map(({ id }) => totals.results.find((line) => line.id === id).votes);
    },
    stateOf: async (station) =>
      (await owner.getBoard({ teamId })).items.find(({ id }) => id === station.id).state,
  };
}
