import { Circle, G, Text } from 'react-native-svg';
import { useColors } from '@/lib/theme';

export const MARK_SIZE = 48;
export const LETTERING = { fontFamily: 'Inter_600SemiBold', fontSize: 11, textAnchor: 'middle' };

const shortCount = (count) => (count < 10_000 ? String(count) : `${Math.round(count / 1000)}k`);

export function PinMark({ x, y, count, color }) {
  const colors = useColors();
  const ink = color ? colors.card : colors.accent;
  const radius = count > 1 ? 9 + shortCount(count).length * 2.5 : 9;
  return (
    <G testID="map-pin">
      <Circle cx={x} cy={y} r={radius} fill={color ?? colors.brand} stroke={colors.onBrand} strokeWidth={2} />
      {count > 1 ? (
        <Text x={x} y={y + 4} fill={ink} {...LETTERING}>
          {shortCount(count)}
        </Text>
      ) : (
        <Circle cx={x} cy={y} r={3} fill={ink} />
      )}
    </G>
  );
}

export function SelectedMark({ x, y }) {
  const colors = useColors();
  return (
    <G>
      <Circle cx={x} cy={y} r={13} fill={colors.accent} stroke={colors.onAccent} strokeWidth={2} />
      <Circle cx={x} cy={y} r={4} fill={colors.onAccent} />
    </G>
  );
}

export function MeMark({ x, y }) {
  const colors = useColors();
  return (
    <G testID="map-me">
      <Circle cx={x} cy={y} r={18} fill={colors.mapMe} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={7} fill={colors.mapMe} stroke={colors.onBrand} strokeWidth={2.5} />
    </G>
  );
}
