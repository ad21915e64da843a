import { dayIn } from '@election-platform/contract/election-rules';
import { groupBy, insertRows, newId } from '../../db/rows.js';
import { replacing } from './changes.js';
import { hasFigures, winnersOf } from './figures.js';
import { resultsOfSet } from './set-results.js';

const profilesOf = (results) => new Set(results.map((result) => result.candidateProfileId).filter(Boolean));
const postOf = ({ areaId, office }) => `${areaId} ${office.toLowerCase()}`;
const holderOf = ({ areaId, candidateProfileId }) => `${areaId} ${candidateProfileId}`;

/** Of these results, the winners of each post's latest race whose day has come. */
function holdersAmong(results, today) {
  const won = winnersOf(results).filter(({ date }) => date <= today);
  const byPost = groupBy(
    won.map((result) => ({ ...result, post: postOf(result) })),
    'post',
  );
  return [...byPost.values()].flatMap((winners) =>
    winners.filter(
      ({ date, candidateProfileId }) => candidateProfileId && !winners.some((other) => other.date > date),
    ),
  );
}

/**
 * The candidacies that a change to one ballot makes or alters: those who stand in a coming race get one, and the
 * latest winners hold the office. Only what changed counts, so a candidacy that was ended stays ended.
 */
export function candidacyChanges({ election, now }, { before, after, elsewhere, candidacies }) {
  const { areaId, office } = after.constituency;
  const today = dayIn(election.timeZone, now);
  const wanted = new Map();
  const current = new Map(candidacies.map((candidacy) => [candidacy.profileId, candidacy]));
  const [held, holds] = [before, after].map(({ results }) => {
    const own = results.map((result) => ({ ...result, areaId, office, date: election.date }));
    return profilesOf(holdersAmong([...elsewhere, ...own], today));
  });

  if (election.date > today || (election.status === 'upcoming' && !hasFigures(after.results))) {
    const stood = profilesOf(before.results);
    for (const id of profilesOf(after.results)) if (!stood.has(id) && !current.has(id)) wanted.set(id, 0);
  }
  const arriving = [...holds].filter((id) => !held.has(id));
  const former = [...held, ...(arriving.length ? profilesOf(winnersOf(elsewhere)) : [])];
  for (const id of former) if (!holds.has(id) && current.has(id)) wanted.set(id, 0);
  for (const id of arriving) wanted.set(id, 1);
  return [...wanted]
    .filter(([profileId, holdsOffice]) => current.get(profileId)?.holdsOffice !== holdsOffice)
    .map(([profileId, holdsOffice]) => ({ id: newId(), profileId, areaId, holdsOffice, createdAt: now }));
}

const winnersIn = (tx, { setId }) => resultsOfSet(tx, setId).where('isWinner', '=', 1).execute();

function without(results, others) {
  const left = new Map(results.map((result) => [holderOf(result), result]));
  for (const other of others) left.delete(holderOf(other));
  return [...left.values()];
}

async function unseat(tx, results) {
  for (const { areaId, candidateProfileId: profileId } of results)
    await tx
      .updateTable('candidacies')
      .set({ holdsOffice: 0 })
      .where((eb) => eb.and({ profileId, areaId }))
      .execute();
}

/** Once two elections share areas, the earlier one's winners leave office. */
export async function unseatEarlierWinners(tx, election) {
  const winners = await winnersIn(tx, election);
  await unseat(tx, without(winners, holdersAmong(winners, dayIn(election.timeZone, tx.now))));
}

async function handOver(tx, before, after) {
  await unseat(tx, without(before, after));
  const seated = without(after, before).map(({ areaId, candidateProfileId: profileId }) => {
    return { id: newId(), profileId, areaId, holdsOffice: 1, createdAt: tx.now };
  });
  await insertRows(tx, 'candidacies', seated, replacing('candidacies'));
}

/** Runs a change that may alter which race is an area's latest, such as a new date, then hands the offices over. */
export async function handingOverOffices(tx, election, change) {
  const holders = async () => holdersAmong(await winnersIn(tx, election), dayIn(election.timeZone, tx.now));
  const before = await holders();
  await change();
  await handOver(tx, before, await holders());
}

/** Gives back to earlier winners the offices that the winners of cancelled races were left holding. */
export async function handBackAnnulledOffices(tx, election) {
  const today = dayIn(election.timeZone, tx.now);
  const annulled = await resultsOfSet(tx, election.setId).where('annulledWin', '=', 1).execute();
  if (!annulled.length) return;
  const winners = await winnersIn(tx, election);
  const asStored = [...winners, ...annulled.map((result) => ({ ...result, isWinner: 1 }))];
  await handOver(tx, holdersAmong(asStored, today), holdersAmong(winners, today));
}
