import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useColors } from '@/lib/theme';
import { toScreen } from './camera';
import { LETTERING, MeMark, PinMark, SelectedMark } from './marks';
import { frameOf, labelsOf, PATH_STEP, pathOf } from './shapes';

const SHAPE = { fillRule: 'evenodd', strokeLinejoin: 'round', transform: `scale(${PATH_STEP})` };

// Areas of one colour share a path, since a phone pays for each element far more than for each point.
const Areas = memo(function Areas({ areas, view, canvas }) {
  const colors = useColors();
  const frame = frameOf(view, canvas);
  const paths = new Map();
  for (const { geometry, fill } of areas) paths.set(fill, (paths.get(fill) ?? '') + pathOf(geometry, frame));
  return [...paths].map(([fill, path]) => (
    <Path
      key={fill ?? 'none'}
      testID="map-areas"
      d={path}
      fill={fill ?? colors.mapEmpty}
      stroke={fill ? colors.card : colors.mapBorder}
      strokeWidth={(fill ? 0.5 : 1) / PATH_STEP}
      {...SHAPE}
    />
  ));
});

function Label({ x, y, label }) {
  const colors = useColors();
  return (
    <G>
      <Text x={x} y={y} stroke={colors.card} strokeWidth={3} strokeLinejoin="round" {...LETTERING}>
        {label}
      </Text>
      <Text x={x} y={y} fill={colors.ink} {...LETTERING}>
        {label}
      </Text>
    </G>
  );
}

export const Drawing = memo(function Drawing({
  view,
  size,
  canvas,
  areas,
  selectedArea,
  markers,
  selectedPin,
  me,
}) {
  const colors = useColors();
  const at = (place) => toScreen(view, canvas, place);
  const pins = markers.map((marker) => toScreen(view, size, marker));
  const labels = labelsOf(selectedArea ? [selectedArea, ...areas] : areas, frameOf(view, size), pins);
  return (
    <Svg width={canvas.width} height={canvas.height}>
      <Areas areas={areas} view={view} canvas={canvas} />
      {selectedArea && (
        <Path
          testID="map-selected-area"
          d={pathOf(selectedArea.geometry, frameOf(view, canvas))}
          fill={selectedArea.fill ?? colors.positiveFill}
          stroke={selectedArea.fill ? colors.ink : colors.positive}
          strokeWidth={2 / PATH_STEP}
          {...SHAPE}
        />
      )}
      <G transform={`translate(${(canvas.width - size.width) / 2} ${(canvas.height - size.height) / 2})`}>
        {labels.map(({ id, ...label }) => (
          <Label key={id} {...label} />
        ))}
      </G>
      {markers.map(({ key, count, color, ...place }) => (
        <PinMark key={key} count={count} color={color} {...at(place)} />
      ))}
      {selectedPin && <SelectedMark {...at(selectedPin)} />}
      {me && <MeMark {...at(me)} />}
    </Svg>
  );
});
