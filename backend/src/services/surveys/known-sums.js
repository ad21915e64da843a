// Arithmetic modulo a prime has no rounding, and a product of two numbers below this one fits a double.
const PRIME = 67_108_859;

function inverseOf(value) {
  let inverse = 1;
  for (let power = value, exponent = PRIME - 2; exponent; exponent >>= 1, power = (power * power) % PRIME)
    if (exponent & 1) inverse = (inverse * power) % PRIME;
  return inverse;
}

function subtract(row, times, other) {
  for (const [cell, weight] of other) {
    const left = ((row.get(cell) ?? 0) + (PRIME - times) * weight) % PRIME;
    if (left) row.set(cell, left);
    else row.delete(cell);
  }
}

const isOnePerson = (row) => row.size === 1 && row.keys().next().value.people === 1;

/**
 * The rank test. A figure is a sum of cells, and a cell is `{ people }` whom no figure tells apart. The sums are kept
 * in reduced row echelon form, where a cell can be solved for exactly when some row holds it alone.
 */
export function createKnownSums() {
  const rowByPivot = new Map();
  // The rows that hold a cell, or once did.
  const rowsByCell = new Map();

  function noteCells(row, cells) {
    for (const cell of cells.keys()) {
      if (!rowsByCell.has(cell)) rowsByCell.set(cell, new Set());
      rowsByCell.get(cell).add(row);
    }
  }

  /** Adds the sum of these cells and gives true, unless one more person could then be solved for. */
  function add(cells, { evenIfExposing = false } = {}) {
    const row = new Map(cells.map((cell) => [cell, 1]));
    for (const cell of cells) if (rowByPivot.has(cell)) subtract(row, 1, rowByPivot.get(cell));
    if (!row.size) return true;
    if (isOnePerson(row) && !evenIfExposing) return false;

    // A pivot among its own cells is in no other group of the breakdown, which keeps their rows short.
    const pivot = cells.findLast((cell) => row.has(cell)) ?? row.keys().next().value;
    const scale = inverseOf(row.get(pivot));
    for (const [cell, weight] of row) row.set(cell, (weight * scale) % PRIME);

    const altered = [...(rowsByCell.get(pivot) ?? [])]
      .filter((other) => other.has(pivot))
      .map((other) => [other, other.get(pivot)]);
    for (const [other, times] of altered) subtract(other, times, row);
    if (altered.some(([other]) => isOnePerson(other)) && !evenIfExposing) {
      for (const [other, times] of altered) subtract(other, PRIME - times, row);
      return false;
    }
    for (const [other] of altered) noteCells(other, row);
    noteCells(row, row);
    rowByPivot.set(pivot, row);
    return true;
  }

  return { add };
}
