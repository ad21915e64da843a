import { useColored } from './colors';
import { useSeriesColumns } from './columns';
import { Frame } from './frame';
import { Lines } from './library';
import { Plot, PLOT_HEIGHT } from './plot';

/** `series` are `{ key, label, color? }`, and each row, oldest first, holds its `label` and a number under each key. */
export function LineChart({ label, rows, table, maxValue, ...figures }) {
  const series = useColored(figures.series);
  const columns = useSeriesColumns(figures);
  const dataSet = series.map(({ key, color }) => ({
    data: rows.map((row) => ({ value: row[key] ?? 0 })),
    color,
    dataPointsColor: color,
  }));
  const highest = Math.max(...dataSet.flatMap(({ data }) => data.map(({ value }) => value)));
  const draw = (width) => (
    <Plot {...{ width, rows, highest, maxValue }} format={figures.format}>
      {(axes, slot) => (
        <Lines {...axes} dataSet={dataSet} spacing={slot} initialSpacing={slot / 2} thickness={2.5} />
      )}
    </Plot>
  );
  return <Frame {...{ label, draw, table, columns, rows }} legend={series} height={PLOT_HEIGHT} />;
}
