import { useColors } from '@/lib/theme';
import { useColored } from './colors';
import { sumOf, useSeriesColumns, useValueColumns } from './columns';
import { Frame } from './frame';
import { Bars } from './library';
import { Plot, PLOT_HEIGHT } from './plot';

const WIDEST_BAR = 44;
const HAIRLINE = 0.01;

// The library pads two nested views by `initialSpacing`, so an empty bar makes the first gap instead.
function barsIn(slot, prop, bars) {
  const barWidth = Math.min(WIDEST_BAR, slot * 0.62);
  const spacing = slot - barWidth;
  const empty = { value: 0, barWidth: HAIRLINE };
  const gap = { ...empty, stacks: [empty], spacing: spacing / 2 };
  return { barWidth, spacing, initialSpacing: 0, [prop]: [gap, ...bars] };
}

/** `rows` are `{ label, value, color? }`. */
export function BarChart({ label, rows, table, maxValue, ...figures }) {
  const colors = useColors();
  const columns = useValueColumns(figures);
  const data = rows.map(({ value, color }) => ({ value, frontColor: color ?? colors.positive }));
  const highest = Math.max(...rows.map((row) => row.value));
  const draw = (width) => (
    <Plot {...{ width, rows, highest, maxValue }} format={figures.format}>
      {(axes, slot) => (
        <Bars
          {...axes}
          {...barsIn(slot, 'data', data)}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
        />
      )}
    </Plot>
  );
  return <Frame {...{ label, draw, table, columns, rows }} height={PLOT_HEIGHT} />;
}

/** `series` are `{ key, label, color? }`, and each row holds its `label` and a number under each key. */
export function StackedBarChart({ label, rows, table, maxValue, ...figures }) {
  const series = useColored(figures.series);
  const columns = useSeriesColumns(figures);
  const stackData = rows.map((row) => ({
    stacks: series.map(({ key, color }) => ({ value: row[key] ?? 0, color })),
  }));
  const highest = Math.max(...rows.map((row) => sumOf(series.map(({ key }) => row[key]))));
  const draw = (width) => (
    <Plot {...{ width, rows, highest, maxValue }} format={figures.format}>
      {(axes, slot) => <Bars {...axes} {...barsIn(slot, 'stackData', stackData)} />}
    </Plot>
  );
  return <Frame {...{ label, draw, table, columns, rows }} legend={series} height={PLOT_HEIGHT} />;
}
