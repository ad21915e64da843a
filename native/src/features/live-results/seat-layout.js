const MOST_DOTS = 700;
// The innermost row's radius, where the outermost's is 1.
const HOLLOW = 0.42;
const LARGEST_DOT = 0.11;

function rowsOf(count) {
  const gap = count === 1 ? 0.3 : (1 - HOLLOW) / (count - 0.5);
  const radii = Array.from({ length: count }, (_, row) => 1 - row * gap);
  return {
    gap,
    radii,
    room: radii.reduce((sum, radius) => sum + Math.floor((Math.PI * radius) / gap) + 1, 0),
  };
}

/** Places for this many dots on a half-circle of radius 1, in order from one end to the other, and their radius. */
function placesFor(total) {
  let rows = rowsOf(1);
  while (rows.room < total) rows = rowsOf(rows.radii.length + 1);
  const length = rows.radii.reduce((sum, radius) => sum + radius, 0);
  const places = [];
  let passed = 0;
  for (const radius of rows.radii) {
    passed += radius;
    const count = Math.round((total * passed) / length) - places.length;
    for (let at = 0; at < count; at++) {
      const angle = Math.PI * (count === 1 ? 0.5 : at / (count - 1));
      places.push({ angle, x: -Math.cos(angle) * radius, y: -Math.sin(angle) * radius });
    }
  }
  return { places: places.sort((a, b) => a.angle - b.angle), radius: Math.min(LARGEST_DOT, rows.gap * 0.42) };
}

/** Gives each `{ count }` of seats its `dots`. In a very large election a dot stands for `perDot` seats. */
export function layOutSeats(groups) {
  const seats = groups.reduce((sum, { count }) => sum + count, 0);
  const perDot = Math.max(1, Math.ceil(seats / MOST_DOTS));
  const { places, radius } = placesFor(Math.round(seats / perDot));
  let passed = 0;
  const seated = groups.map((group) => {
    const start = Math.round(passed / perDot);
    passed += group.count;
    return { ...group, dots: places.slice(start, Math.round(passed / perDot)) };
  });
  return { groups: seated.filter(({ dots }) => dots.length), radius, perDot };
}
