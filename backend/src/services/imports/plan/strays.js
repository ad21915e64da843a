import { metresBetween } from '@election-platform/contract/geo';

const ALONE_METRES = 250_000;
// A constituency that is spread wider than this has no one place for a station to stray from.
const MOST_CELLS = 50;

/** Without a boundary to go by, finds the stations that stand far from all the rest of their constituency's. */
export function strayFinder() {
  const constituencies = new Map();
  return {
    add({ constituencyId, name, lat, lng }) {
      if (!constituencies.has(constituencyId)) constituencies.set(constituencyId, new Map());
      const cells = constituencies.get(constituencyId);
      const key = Math.floor(lat) * 1000 + Math.floor(lng);
      if (cells.has(key)) cells.get(key).count++;
      else if (cells.size <= MOST_CELLS) cells.set(key, { name, lat, lng, count: 1 });
    },
    names: () =>
      [...constituencies.values()]
        .filter(({ size }) => size <= MOST_CELLS)
        .flatMap((byKey) => {
          const cells = [...byKey.values()];
          const total = cells.reduce((sum, { count }) => sum + count, 0);
          const isAlone = (cell) =>
            cells.every((other) => other === cell || metresBetween(cell, other) > ALONE_METRES);
          return cells.filter((cell) => cell.count * 3 <= total && isAlone(cell)).map(({ name }) => name);
        }),
  };
}
