import { placeNameOf, raceName } from '@election-platform/contract/ballot-rules';
import { fold } from '@election-platform/contract/text';
import { groupBy } from '../../db/rows.js';
import { contestOf } from './ballots.js';
import { draftConstituency } from './workspace.js';

export function withName(race, place, office) {
  const name = raceName(place, office);
  return { ...race, office, name, sortName: fold(name) };
}

/** The races of each area, given its first one and an office. */
export function racesIn({ election, constituencies }, ballots) {
  const byArea = groupBy([...constituencies.values()], 'areaId');
  function beside(first) {
    if (!byArea.has(first.areaId)) byArea.set(first.areaId, [first]);
    return byArea.get(first.areaId);
  }

  /** With no office, an area's only race is meant. */
  function find(first, office) {
    const races = beside(first);
    if (!office && races.length === 1) return races[0];
    return races.find((race) => fold(race.office) === fold(office ?? ''));
  }

  /**
   * A first race with no office takes this one, unless its ballot is another race's: it has candidates, and
   * none of them is among `names`. A further race starts with the same electorate.
   */
  function add(first, office, names = []) {
    const races = beside(first);
    const { results } = contestOf(ballots, first);
    const isSameBallot = !results.length || results.some(({ name }) => names.includes(name));
    const isFree = races.length === 1 && !races[0].office && isSameBallot;
    const { registeredVoters, areaId, code } = first;
    const start = isFree
      ? races.pop()
      : { ...draftConstituency(election, { id: areaId, code }), firstRaceId: first.id, registeredVoters };
    races.push(withName(start, placeNameOf(first), office));
    return races.at(-1);
  }

  return {
    find,
    add,
    findOrAdd: (first, office, names) => find(first, office) ?? (office && add(first, office, names)),
  };
}
