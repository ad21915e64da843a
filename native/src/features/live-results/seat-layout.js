// A half-circle of seats as SVG paths, around the origin and above it.

export const RADIUS = 200;
const HOLLOW = 0.42 * RADIUS;
const LARGEST_DOT = 0.1 * RADIUS;
const MOST_DOTS = 700;
// So few dots would not read as a half-circle, so each seat is a block of it.
const MOST_BLOCKS = 16;

const pointAt = (angle, radius) =>
  [-Math.cos(angle) * radius, -Math.sin(angle) * radius].map((size) => Number(size.toFixed(2)));

export const circlePath = ([x, y], r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function blocksFor(total) {
  const [inner, gap] = [0.58 * RADIUS, 4];
  const shapes = Array.from({ length: total }, (_, seat) => {
    const start = (radius) => pointAt((Math.PI * seat) / total + gap / radius, radius);
    const end = (radius) => pointAt((Math.PI * (seat + 1)) / total - gap / radius, radius);
    return `M${start(RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${end(RADIUS)}L${end(inner)}A${inner} ${inner} 0 0 0 ${start(inner)}z`;
  });
  return { shapes, strokeWidth: 3, margin: 3 };
}

function rowsOf(count) {
  const gap = (RADIUS - HOLLOW) / (count - 0.5);
  const radii = Array.from({ length: count }, (_, row) => RADIUS - row * gap);
  return {
    gap,
    radii,
    room: radii.reduce((sum, radius) => sum + Math.floor((Math.PI * radius) / gap) + 1, 0),
  };
}

function dotsFor(total) {
  let rows = rowsOf(2);
  while (rows.room < total) rows = rowsOf(rows.radii.length + 1);
  const length = rows.radii.reduce((sum, radius) => sum + radius, 0);
  const places = [];
  let passed = 0;
  for (const radius of rows.radii) {
    passed += radius;
    const count = Math.round((total * passed) / length) - places.length;
    for (let at = 0; at < count; at++) places.push({ angle: (Math.PI * at) / (count - 1), radius });
  }
  const size = Math.min(LARGEST_DOT, rows.gap * 0.42);
  const dotAt = ({ angle, radius }) => circlePath(pointAt(angle, radius), Number((size * 0.86).toFixed(2)));
  return {
    shapes: places.sort((a, b) => a.angle - b.angle).map(dotAt),
    strokeWidth: size * 0.28,
    margin: size,
  };
}

/** Gives each `{ count }` of seats its `path`, from one end to the other. In a very large election a dot is `perDot` seats. */
export function layOutSeats(groups) {
  const seats = groups.reduce((sum, { count }) => sum + count, 0);
  const perDot = Math.max(1, Math.ceil(seats / MOST_DOTS));
  const { shapes, ...sizes } = seats > MOST_BLOCKS ? dotsFor(Math.round(seats / perDot)) : blocksFor(seats);
  let passed = 0;
  const seated = groups.map((group) => {
    const start = Math.round(passed / perDot);
    passed += group.count;
    return { ...group, path: shapes.slice(start, Math.round(passed / perDot)).join('') };
  });
  return { groups: seated.filter(({ path }) => path), perDot, ...sizes };
}
