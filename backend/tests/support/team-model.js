/**
 * A team as the rules describe it, with no database: `seats` maps an id to `{ parent, joined, manager }`, `reports` maps
 * an id to the seats that had it, and `emergencies` an id to its sender's seat.
 * Each step changes the model, and says whether it is allowed.
 */
const STEPS = {
  add({ seats }, { id, under }) {
    if (under && !seats[under]) return false;
    seats[id] = { parent: under, joined: false, manager: false };
    return true;
  },
  move({ seats, reports, emergencies }, { seat, under }) {
    if (!seats[seat] || (under && (!seats[under] || lineOf(seats, under).includes(seat)))) return false;
    if (seats[seat].parent === under) return true;
    seats[seat].parent = under;
    for (const [id, sender] of Object.entries(emergencies))
      if (seats[sender] && lineOf(seats, sender).includes(seat))
        reports[id] = [...new Set([...reports[id], ...joinedLineOf(seats, sender)])];
    return true;
  },
  remove({ seats }, { seat }) {
    if (!seats[seat]) return false;
    for (const other of Object.values(seats)) if (other.parent === seat) other.parent = seats[seat].parent;
    return delete seats[seat];
  },
  manage({ seats }, { seat, flag }) {
    if (!seats[seat] || (flag && !seats[seat].joined)) return false;
    seats[seat].manager = flag;
    return true;
  },
  report({ seats, reports, emergencies }, { id, seat, type }) {
    if (!seats[seat]?.joined) return false;
    reports[id] = joinedLineOf(seats, seat);
    if (type === 'emergency') emergencies[id] = seat;
    return true;
  },
};

/** A seat and those above it. Throws on a cycle or a missing lead. */
export function lineOf(seats, seat) {
  const line = [];
  for (let at = seat; at; at = seats[at].parent) {
    if (line.includes(at)) throw new Error('The tree has a cycle');
    line.push(at);
  }
  return line;
}

const joinedLineOf = (seats, seat) => lineOf(seats, seat).filter((each) => seats[each].joined);

/** The models that some order of these simultaneous steps leads to, with just the `accepted` ones allowed. */
export function outcomesOf(model, steps) {
  if (!steps.length) return [model];
  return steps.flatMap((step) => {
    const next = structuredClone(model);
    const others = steps.filter((other) => other !== step);
    return STEPS[step.kind](next, step) === step.accepted ? outcomesOf(next, others) : [];
  });
}

/** The reports that the holder of a seat may read. The owner's seat is null. */
export function readableIn({ seats, reports }, seat) {
  if (seat && !seats[seat]) return [];
  const readsAll = !seat || seats[seat].manager;
  return Object.keys(reports)
    .filter((id) => readsAll || reports[id].includes(seat))
    .sort();
}
