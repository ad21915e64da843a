import { feature, featureCollection } from '@turf/helpers';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Geojson, Marker } from 'react-native-maps';
import Svg from 'react-native-svg';
import { useColors, useScheme } from '@/lib/theme';
import { boundsOfView, fitView, viewAt, zoomed, zoomOf } from './camera';
import { Controls } from './controls';
import { MARK_SIZE, MeMark, PinMark, SelectedMark } from './marks';
import { areaAt } from './shapes';

const FIRST_PAINT = 500;
// Both platforms' maps reject a region that is wider than the world.
const WIDEST = 350;
const CENTRE = { x: MARK_SIZE / 2, y: MARK_SIZE / 2 };
const PLAIN = {
  rotateEnabled: false,
  pitchEnabled: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
  showsPointsOfInterests: false,
};

function regionOf(view, size) {
  const [west, south, east, north] = boundsOfView(view, size);
  return {
    latitude: (south + north) / 2,
    longitude: (((west + east) / 2 + 540) % 360) - 180,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, WIDEST),
  };
}

const viewOfRegion = ({ latitude, longitude, longitudeDelta }, size) => ({
  ...viewAt({ lat: latitude, lng: longitude }, 0),
  scale: (size.width * 360) / Math.abs(longitudeDelta),
});

// A marker that keeps tracking its view is drawn again on every frame.
function Mark({ at, children, ...props }) {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), FIRST_PAINT);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: at.lat, longitude: at.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!painted}
      {...props}
    >
      <Svg width={MARK_SIZE} height={MARK_SIZE}>
        {children}
      </Svg>
    </Marker>
  );
}

const Areas = memo(function Areas({ areas, opacity, ...stroke }) {
  const colors = useColors();
  const features = areas.map((area) =>
    feature(area.geometry, {
      fill: area.fill ?? colors.positive,
      'fill-opacity': area.fill ? 0.7 : opacity,
    }),
  );
  return <Geojson tappable={false} geojson={featureCollection(features)} {...stroke} />;
});

export function PhoneMap({
  size,
  bounds,
  cameraKey,
  areas,
  selectedArea,
  clusters,
  selectedPin,
  me,
  ...events
}) {
  const { ready, onReady, onPressArea, onPressPin, onPressSpot, onViewChange } = events;
  const colors = useColors();
  const map = useRef(null);
  const [moved, setMoved] = useState(null);
  const fitted = fitView(bounds, size);
  const view = moved ?? fitted;
  const selected = useMemo(() => (selectedArea ? [selectedArea] : []), [selectedArea]);

  function settle(region) {
    const next = viewOfRegion(region, size);
    setMoved(next);
    onViewChange?.(boundsOfView(next, size));
  }

  const goTo = (next) => map.current.animateToRegion(regionOf(next, size));
  const refit = useEffectEvent(() => goTo(fitted));
  const isEmpty = !bounds;
  // Android ignores a move until its map has started.
  useEffect(() => void (ready && refit()), [ready, cameraKey, isEmpty]);

  function press(marker) {
    const { zoom, pins } = clusters.open(marker);
    return pins ? onPressPin?.(pins[0], pins) : goTo(viewAt(marker, zoom));
  }

  // Apple's own test of a tap ignores holes, so it would take a town for the constituency around it.
  function pressArea({ nativeEvent: { coordinate, action } }) {
    if (action === 'marker-press') return;
    const position = { lat: coordinate.latitude, lng: coordinate.longitude };
    onPressSpot?.(position);
    const area = areaAt({ selectedArea, areas }, viewAt(position, 0));
    if (area) onPressArea?.(area);
  }

  return (
    <>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(fitted, size)}
        userInterfaceStyle={useScheme()}
        onPress={pressArea}
        onMapReady={onReady}
        onRegionChangeComplete={settle}
        {...PLAIN}
      >
        <Areas areas={areas} opacity={0.04} strokeColor={colors.faint} strokeWidth={1} />
        <Areas areas={selected} opacity={0.15} strokeColor={colors.positive} strokeWidth={3} zIndex={1} />
        {clusters.within(boundsOfView(view, size), zoomOf(view)).map((marker) => (
          <Mark key={marker.key} at={marker} stopPropagation onPress={() => press(marker)}>
            <PinMark count={marker.count} color={marker.color} {...CENTRE} />
          </Mark>
        ))}
        {selectedPin && (
          <Mark at={selectedPin} zIndex={2}>
            <SelectedMark {...CENTRE} />
          </Mark>
        )}
        {me && (
          <Mark at={me} zIndex={3}>
            <MeMark {...CENTRE} />
          </Mark>
        )}
      </MapView>
      <Controls onZoom={(factor) => goTo(zoomed(view, size, factor))} onFit={() => goTo(fitted)} />
    </>
  );
}
