import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BREAKDOWNS } from '@election-platform/contract/survey-rules';
import { groupBy } from '../src/db/rows.js';
import { cutsOf, releasedGroups } from '../src/services/surveys/release.js';

const WEIGHTS = {
  even: {
    gender: [46, 44, 8, 2],
    age: [22, 20, 17, 14, 10, 8, 8, 1],
    constituency: [20, 18, 15, 12, 10, 8, 7, 5, 3, 2],
  },
  lopsided: { gender: [60, 35, 5], age: [70, 25, 5], constituency: [85, 15] },
};

function responsesFrom(seed, count, weights) {
  let state = seed * 7919;
  function pick(shares) {
    state = (state * 48_271) % 2_147_483_647;
    let left = state % 100;
    return String(shares.findIndex((share) => (left -= share) < 0));
  }
  return Array.from({ length: count }, (_, index) => ({
    position: index + 1,
    ...Object.fromEntries(BREAKDOWNS.map((by) => [by, pick(weights[by])])),
  }));
}

/** Who is in each figure seen by an owner who opens every breakdown after every response, and after the close. */
async function everythingSeen(responses) {
  const states = responses.map(({ position }) => ({ responseCount: position }));
  const histories = [...states, { ...states.at(-1), sealed: 1 }].map((survey) => cutsOf(survey, []));
  const figures = [];
  const see = (isIn) => figures.push(responses.map((response) => Number(isIn(response))));
  for (const [cut, cuts] of new Map(
    histories.filter(({ length }) => length).map((each) => [each.at(-1), each]),
  )) {
    see(({ position }) => position <= cut);
    for (const [by, groups] of Object.entries(await releasedGroups(responses.slice(0, cut), cuts, [])))
      for (const [key, upTo] of Object.entries(groups))
        see((each) => each[by] === key && each.position <= upTo);
  }
  return figures;
}

/** By projection, which shares nothing with the server's method: a person is solved if they lie in the figures' span. */
function solvesSomeone(figures) {
  const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);
  const basis = [];
  for (const figure of figures) {
    const rest = basis.reduce((left, axis) => {
      const along = dot(left, axis);
      return left.map((value, index) => value - along * axis[index]);
    }, figure);
    const length = Math.hypot(...rest);
    if (length > 1e-7) basis.push(rest.map((value) => value / length));
  }
  return figures[0].some((_, person) => Math.hypot(...basis.map((axis) => axis[person])) > 1 - 1e-9);
}

test('the solver finds a person whom only three figures together give away', () => {
  const figures = [
    [1, 1, 0],
    [0, 1, 1],
    [1, 0, 1],
  ];
  assert.deepEqual([solvesSomeone(figures.slice(1)), solvesSomeone(figures)], [false, true]);
});

test('nobody can be solved for from everything that 400 seeded surveys ever released', async () => {
  for (let seed = 1; seed <= 400; seed++) {
    const figures = await everythingSeen(
      responsesFrom(seed, 5 + (seed % 111), seed % 2 ? WEIGHTS.even : WEIGHTS.lopsided),
    );
    assert.equal(solvesSomeone(figures), false, `seed ${seed}`);
    assert.ok(
      figures.every((figure) => figure.filter(Boolean).length >= 5),
      `seed ${seed}`,
    );
  }
});

test('closed surveys of 1,000 nearly always show their groups of 50 or more whole', async (t) => {
  const outcomes = [];
  for (let seed = 1; seed <= 50; seed++) {
    const responses = responsesFrom(seed, 1000, WEIGHTS.even);
    const released = await releasedGroups(responses, cutsOf({ responseCount: 1000, sealed: 1 }, []), []);
    for (const by of BREAKDOWNS)
      for (const [key, people] of groupBy(responses, by))
        if (people.length >= 50) outcomes.push(released[by][key] >= people.at(-1).position);
  }
  const whole = outcomes.filter(Boolean).length;
  t.diagnostic(`${whole} of ${outcomes.length} groups are whole`);
  assert.ok(whole / outcomes.length >= 0.97);
});
