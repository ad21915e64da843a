export const MOST_VOTES = { winners: 'most-votes' };

export const table = (...rows) => ['constituency,name,party,votes', ...rows].join('\n');
export const byStation = (...rows) => ['constituency,station,name,votes', ...rows].join('\n');
export const votesOf = ({ results }) => Object.fromEntries(results.map(({ name, votes }) => [name, votes]));
export const winnersIn = async (election, name) =>
  (await election.race(name)).results.filter((result) => result.isWinner).map((result) => result.name);

/** Short cuts to small races, for a test file's `electionOffice()`. */
export function racesOf(office) {
  async function twoSeats(details) {
    const election = await office.election(details);
    await election.load('constituencies', 'code,name,registeredVoters\nA,Alder,1000\nB,Birch,1000');
    return election;
  }

  /** Ann and Bo stand in Alder, which has stations 1 to 3. Cy and Di stand in Birch, which has its own station 1. */
  async function readyToCount(details) {
    const election = await twoSeats(details);
    await election.load('results', table('A,Ann,Red,', 'A,Bo,Blue,', 'B,Cy,Red,', 'B,Di,Blue,'));
    await election.load('stations', 'constituency,code,name\nA,1,Chapel\nA,2,Hall\nA,3,School\nB,1,Mill');
    return election;
  }

  async function candidaciesIn(election, name) {
    const rows = await office.server.ctx.db.read
      .selectFrom('candidacies')
      .innerJoin('profiles', 'profiles.id', 'profileId')
      .select(['name', 'holdsOffice'])
      .where('areaId', '=', (await election.constituency(name)).areaId)
      .execute();
    return Object.fromEntries(rows.map((row) => [row.name, row.holdsOffice]));
  }

  /** A ballot's form as it opens. `save` sends it with changes to lines, by name, and any other input. */
  async function openBallot(election, name) {
    const { id: constituencyId } = await election.constituency(name);
    const contest = await office.admin.getContest({ constituencyId });
    const save = (changes = {}, more) =>
      office.admin.saveBallot({
        constituencyId,
        version: contest.version,
        results: contest.results.map((line) => ({ ...line, ...changes[line.name] })),
        ...more,
      });
    return { ...contest, constituencyId, save };
  }

  const editBallot = async (election, name, ...edit) => (await openBallot(election, name)).save(...edit);

  return { twoSeats, readyToCount, candidaciesIn, openBallot, editBallot };
}
