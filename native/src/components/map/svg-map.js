import { useEffect, useEffectEvent, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { boundsOfView, panned, positionOf, toScreen, toWorld, viewAt, zoomed, zoomOf } from './camera';
import { Controls } from './controls';
import { Drawing } from './drawing';
import { MARK_SIZE } from './marks';
import { areaAt } from './shapes';
import { useCamera } from './use-camera';
import { useWheel } from './use-wheel';

const OVERDRAW = 1.6;
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } });

/** Draws on a canvas larger than the map, so that a drag or pinch only has to move that canvas. */
export function SvgMap({
  size,
  bounds,
  cameraKey,
  embedded,
  clusters,
  onPressArea,
  onPressPin,
  onPressSpot,
  onViewChange,
  ...content
}) {
  const canvas = useMemo(() => {
    const grown = (side) => side + 2 * Math.round((side * (OVERDRAW - 1)) / 2);
    return { width: grown(size.width), height: grown(size.height) };
  }, [size]);
  const { view, drawn, move, fit } = useCamera({ bounds, cameraKey, size, canvas });
  const markers = useMemo(
    () => clusters.within(boundsOfView(drawn, canvas), zoomOf(drawn)),
    [clusters, drawn, canvas],
  );
  const zoomBy = (factor, focus) => move((last) => zoomed(last, size, factor, focus));
  const wheel = useWheel(embedded, zoomBy);

  const report = useEffectEvent((shown) => onViewChange?.(boundsOfView(shown, size)));
  useEffect(() => void report(drawn), [drawn]);

  function tap(point) {
    const distanceTo = (marker) => {
      const { x, y } = toScreen(view, size, marker);
      return Math.hypot(x - point.x, y - point.y);
    };
    const [marker] = markers
      .filter((near) => distanceTo(near) <= MARK_SIZE / 2)
      .sort((a, b) => distanceTo(a) - distanceTo(b));
    if (marker) {
      const { zoom, pins } = clusters.open(marker);
      return pins ? onPressPin?.(pins[0], pins) : move(() => viewAt(marker, zoom), { jump: true });
    }
    const spot = toWorld(view, size, point);
    onPressSpot?.(positionOf(spot));
    const area = areaAt(content, spot);
    return area && onPressArea?.(area);
  }

  const gestures = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(6)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => move((last) => panned(last, changeX, changeY))),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY })),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onEnd((point, succeeded) => succeeded && tap(point)),
  );

  const placement = {
    position: 'absolute',
    pointerEvents: 'none',
    left: (size.width - canvas.width) / 2,
    top: (size.height - canvas.height) / 2,
    transform: [
      { translateX: (drawn.x - view.x) * view.scale },
      { translateY: (drawn.y - view.y) * view.scale },
      { scale: view.scale / drawn.scale },
    ],
  };
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <View ref={wheel} aria-hidden style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gestures}>
          <View testID="svg-map" collapsable={false} style={StyleSheet.absoluteFill}>
            <View style={[placement, OWN_LAYER]}>
              <Drawing {...content} view={drawn} size={size} canvas={canvas} markers={markers} />
            </View>
          </View>
        </GestureDetector>
      </View>
      <Controls onZoom={(factor) => move((last) => zoomed(last, size, factor), { jump: true })} onFit={fit} />
    </GestureHandlerRootView>
  );
}
