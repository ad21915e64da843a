import { View } from 'react-native';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';
import { Text } from '../text';

export const PLOT_HEIGHT = 190;
const SECTIONS = 4;
const NARROWEST_LABEL = 44;
const DIGIT_WIDTH = 7;

/** The smallest round, whole step whose sections reach this value. */
function stepFor(highest) {
  const least = Math.max(1, highest / SECTIONS);
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 1.5, 2, 2.5, 3, 4, 5, 10]
    .map((each) => each * power)
    .find((step) => step >= least && Number.isInteger(step));
}

function Labels({ labels, slot }) {
  const longest = Math.max(...labels.map((label) => String(label).length));
  const fit = slot >= Math.min(NARROWEST_LABEL, (longest + 1) * DIGIT_WIDTH);
  const shown = fit ? labels : [labels[0], labels.at(-1)];
  return (
    <View className="flex-row justify-between">
      {shown.map((label, index) => (
        <Text
          key={index}
          variant="tag"
          tone="muted"
          numberOfLines={2}
          className={fit ? 'flex-1 px-0.5 text-center' : 'max-w-[45%]'}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Axes with one equal slot a row. `children(axes, slot)` draws on them. */
export function Plot({ width, rows, highest, maxValue, format = formatNumber, children }) {
  const colors = useColors();
  const step = maxValue ? maxValue / SECTIONS : stepFor(highest);
  const marks = Array.from({ length: SECTIONS + 1 }, (_, index) => format(index * step));
  const margin = 10 + DIGIT_WIDTH * Math.max(...marks.map((mark) => mark.length));
  const slot = (width - margin) / rows.length;
  const axes = {
    width: width - margin,
    height: 140,
    maxValue: step * SECTIONS,
    noOfSections: SECTIONS,
    yAxisLabelTexts: marks,
    yAxisLabelWidth: margin,
    yAxisThickness: 0,
    yAxisTextStyle: { color: colors.muted, fontSize: 11, fontFamily: 'Inter_400Regular' },
    xAxisColor: colors.faint,
    xAxisLabelsHeight: 0,
    rulesColor: colors.line,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
    disablePress: true,
  };
  return (
    <View className="gap-1 overflow-hidden">
      {children(axes, slot)}
      <View style={{ marginStart: margin }}>
        <Labels labels={rows.map((row) => row.shortLabel ?? row.label)} slot={slot} />
      </View>
    </View>
  );
}
