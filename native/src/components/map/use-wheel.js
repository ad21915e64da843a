import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

const PIXELS_PER_LINE = 20;

/** A ref for the view that a mouse wheel zooms. In a scrolling page it takes Ctrl, which a trackpad's pinch sends too. */
export function useWheel(needsCtrl, onZoom) {
  const ref = useRef(null);
  const turn = useEffectEvent((event) => {
    if (needsCtrl && !event.ctrlKey) return;
    event.preventDefault();
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode ? PIXELS_PER_LINE : 1);
    const steps = Math.max(-1, Math.min(1, -pixels / (event.ctrlKey ? 100 : 300)));
    onZoom(2 ** steps, { x: event.clientX - left, y: event.clientY - top });
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = ref.current;
    const listener = (event) => turn(event);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);
  return ref;
}
