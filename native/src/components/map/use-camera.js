import { startTransition, useEffect, useMemo, useState } from 'react';
import { fitView } from './camera';

const REST = 120;

const caughtUp = (state) => state && { ...state, drawn: state.view };

/**
 * `view` follows the fingers. `drawn` is the view last drawn, which is only moved and scaled meanwhile, and catches
 * up when they rest or when the drawing's edge would show.
 */
export function useCamera({ bounds, cameraKey, size, canvas }) {
  const [west, south, east, north] = bounds ?? [];
  const fitted = useMemo(
    () => fitView(west === undefined ? null : [west, south, east, north], size),
    [west, south, east, north, size],
  );
  const [moved, setMoved] = useState(null);
  const current = (state) =>
    state?.cameraKey === cameraKey ? state : { cameraKey, view: fitted, drawn: fitted };
  const { view, drawn } = current(moved);

  useEffect(() => {
    if (view === drawn) return undefined;
    const timer = setTimeout(() => startTransition(() => setMoved(caughtUp)), REST);
    return () => clearTimeout(timer);
  }, [view, drawn]);

  function stillCovers(old, next) {
    const ratio = next.scale / old.scale;
    const reaches = (axis, side) =>
      Math.abs(old[axis] - next[axis]) * next.scale + size[side] / 2 <= (canvas[side] * ratio) / 2;
    return ratio < 3 && reaches('x', 'width') && reaches('y', 'height');
  }

  /** A `jump`, unlike a drag, ends at once, so its drawing can be made in pieces without being interrupted. */
  function move(change, { jump } = {}) {
    setMoved((state) => {
      const last = current(state);
      const next = change(last.view);
      return { cameraKey, view: next, drawn: jump || stillCovers(last.drawn, next) ? last.drawn : next };
    });
    if (jump) startTransition(() => setMoved(caughtUp));
  }

  return { view, drawn, move, fit: () => setMoved(null) };
}
