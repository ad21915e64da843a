import { setImmediate as nextTurn } from 'node:timers/promises';
import { BREAKDOWNS, SMALLEST_GROUP } from '@election-platform/contract/survey-rules';
import { createKnownSums } from './known-sums.js';

// What was released is worked out again from the responses. So any change to the steps or the order below must first
// store the figures of existing surveys as `seen`, or old and new figures could be compared.

export const WHOLE = 'whole';
const DIMENSIONS = [WHOLE, ...BREAKDOWNS];

export const keyIn = (dimension, response) => (dimension === WHOLE ? WHOLE : response[dimension]);

const stepAfter = (count) => (count < 20 ? count + 5 : Math.round(count * 1.5));

/**
 * The counts, by order of arrival, at which figures have been released. Each adds two or more people to the one
 * before, so the whole is always safe. `seen` lists figures shown under release 1.0, as `{ dimension, key, upTo }`.
 */
export function cutsOf({ responseCount, sealed }, seen) {
  const start = Math.max(0, ...seen.map(({ upTo }) => upTo));
  const cuts = start ? [start] : [];
  for (let cut = stepAfter(0); cut + SMALLEST_GROUP <= responseCount; cut = stepAfter(cut))
    if (cut >= start + SMALLEST_GROUP) cuts.push(cut);
  if (sealed && responseCount >= Math.max(SMALLEST_GROUP, start + 2)) cuts.push(responseCount);
  return cuts;
}

/** Each dimension's groups by key. A group's `cells` are in order of arrival, and `upTo` is how far it is shown. */
async function groupsOf(responses, cuts, seen) {
  const seenUpTo = new Map(seen.map(({ dimension, key, upTo }) => [`${dimension} ${key}`, upTo]));
  const groups = Object.fromEntries(DIMENSIONS.map((dimension) => [dimension, new Map()]));
  const cells = new Map();
  for await (const response of responses) {
    const { position } = response;
    const sides = BREAKDOWNS.map((by) => [response[by], position <= seenUpTo.get(`${by} ${response[by]}`)]);
    const name = `${cuts.findIndex((cut) => position <= cut)} ${sides}`;
    if (!cells.has(name)) {
      cells.set(name, { first: position, people: 0 });
      for (const dimension of DIMENSIONS) {
        const key = keyIn(dimension, response);
        if (!groups[dimension].has(key)) groups[dimension].set(key, { key, cells: [], upTo: 0 });
        groups[dimension].get(key).cells.push(cells.get(name));
      }
    }
    cells.get(name).people += 1;
  }
  return groups;
}

const cellsBetween = ({ cells }, after, upTo) => cells.filter(({ first }) => first > after && first <= upTo);
const peopleIn = (parts) => parts.reduce((sum, { people }) => sum + people, 0);

/** Largest first, without those under five, nor the next smallest if fewer than five would be left out. */
function largeEnough(groups, cut) {
  const sized = [...groups.values()].map((group) => ({
    group,
    people: peopleIn(cellsBetween(group, 0, cut)),
  }));
  const large = sized.filter(({ people }) => people >= SMALLEST_GROUP).sort((a, b) => b.people - a.people);
  const hidden = cut - peopleIn(large);
  if (hidden > 0 && hidden < SMALLEST_GROUP) large.pop();
  return large.map(({ group }) => group);
}

/** For each breakdown, the key of each group on show, with the last response that its figure counts. */
export async function releasedGroups(responses, cuts, seen) {
  const groups = await groupsOf(responses, cuts, seen);
  const known = createKnownSums();
  // A group's earlier figure is known, so a later one adds only the sum of those who came since.
  function offer(group, upTo, options) {
    if (known.add(cellsBetween(group, group.upTo, upTo), options)) group.upTo = upTo;
  }

  for (const { dimension, key, upTo } of seen)
    offer(groups[dimension].get(key), upTo, { evenIfExposing: true });
  for (const cut of cuts) {
    for (const group of DIMENSIONS.flatMap((dimension) => largeEnough(groups[dimension], cut))) {
      offer(group, cut);
      await nextTurn();
    }
  }
  const onShow = (by) => largeEnough(groups[by], cuts.at(-1)).filter(({ upTo }) => upTo);
  return Object.fromEntries(
    BREAKDOWNS.map((by) => [by, Object.fromEntries(onShow(by).map(({ key, upTo }) => [key, upTo]))]),
  );
}
