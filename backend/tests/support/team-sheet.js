/** A sheet of new members, ten under each lead. */
export function teamSheet(rows) {
  const lines = Array.from({ length: rows }, (_, row) => {
    const lead = row < 10 ? '' : `sheet${Math.floor(row / 10) - 1}@bench.example`;
    return `Sheet Person${row},sheet${row}@bench.example,${lead},Ward ${row % 400}`;
  });
  return `name,contact,lead,area\n${lines.join('\n')}`;
}
