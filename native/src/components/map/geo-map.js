import { boundsAround } from '@election-platform/contract/geo';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEVER_MIRRORED } from '@/lib/i18n/layout';
import { Engine } from './engine';
import { useClusters } from './use-clusters';

const NONE = [];
const pointsOf = ({ geometry }) => geometry.coordinates.flat(geometry.type === 'Polygon' ? 1 : 2);

/**
 * The app's one map. A screen must offer the same things as a list, since a map cannot be read aloud.
 *
 * - `areas`: `[{ id, geometry, fill, label }]`, with GeoJSON polygons. `selectedArea` is one more, drawn on top.
 * - `pins`: `[{ lat, lng, color, count, urgent }]`, clustered. A cluster takes the colour of an urgent pin in it.
 *   `selectedPin` and `me` are `{ lat, lng }`.
 * - `bounds`: `[west, south, east, north]`, by default around everything; across the 180th meridian west is the greater.
 *   The map returns to them when they or `fitKey` change.
 * - `onPressArea(area)`, `onPressPin(pin, allPinsAtThatSpot)`, `onPressSpot({ lat, lng })` for a tap
 *   beside any pin, and `onViewChange(bounds)` once a move ends.
 * - `height`, for a block in a scrolling page. Without it the map fills its parent. Children lie over it.
 */
export function GeoMap({ label, height, areas = NONE, pins = NONE, bounds, fitKey, children, ...props }) {
  const [size, setSize] = useState(null);
  const clusters = useClusters(pins);
  const everything = useMemo(
    () =>
      bounds ? null : boundsAround([...areas.flatMap(pointsOf), ...pins.map(({ lng, lat }) => [lng, lat])]),
    [bounds, areas, pins],
  );

  // A covered screen measures zero in a browser, and must not lose its place.
  function measure({ nativeEvent: { layout } }) {
    if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={measure}
      className={`overflow-hidden bg-card ${height ? 'rounded-2xl' : 'flex-1'}`}
      style={{ height }}
    >
      {size && (
        <View dir="ltr" style={[StyleSheet.absoluteFill, NEVER_MIRRORED]}>
          <Engine
            {...props}
            size={size}
            embedded={Boolean(height)}
            areas={areas}
            clusters={clusters}
            bounds={bounds ?? everything}
            cameraKey={`${bounds}/${fitKey}`}
          />
        </View>
      )}
      {children}
    </View>
  );
}
