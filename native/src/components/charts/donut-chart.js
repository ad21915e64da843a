import { View } from 'react-native';
import { useColors } from '@/lib/theme';
import { Text } from '../text';
import { useColored } from './colors';
import { sumOf, useValueColumns } from './columns';
import { Frame } from './frame';
import { Slices } from './library';

const RADIUS = 88;
const HOLE = 58;

/** `rows` are `{ label, value, color? }`. `centre` is `{ value, label }`, as text. */
export function DonutChart({ label, table = true, centre, ...figures }) {
  const colors = useColors();
  const rows = useColored(figures.rows);
  const columns = useValueColumns({ total: sumOf(rows.map((row) => row.value)), ...figures });
  const slices = rows.filter((row) => row.value > 0).map(({ value, color }) => ({ value, color }));
  const draw = () => (
    <View className="items-center justify-center">
      <Slices
        donut
        data={slices.length ? slices : [{ value: 1, color: colors.disabled }]}
        radius={RADIUS}
        innerRadius={HOLE}
        innerCircleColor={colors.card}
        strokeColor={colors.card}
        strokeWidth={slices.length > 1 ? 2 : 0}
      />
      {centre && (
        <View className="absolute items-center" style={{ width: HOLE * 1.8 }}>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {centre.value}
          </Text>
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="text-center">
            {centre.label}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <Frame
      {...{ label, draw, table, columns, rows }}
      legend={table === true ? [] : rows}
      height={RADIUS * 2}
    />
  );
}
