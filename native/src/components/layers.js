import { createContext, Fragment, use, useEffect, useId } from 'react';
import { create } from 'zustand';

// A phone's modal covers the whole app, so a toast or a question must be drawn inside the topmost one.
const useLayers = create(() => ({ layers: [], guests: {} }));
const Placement = createContext(null);

/** `guest` inside another overlay's modal, `root` on top of the app, and null anywhere else. */
export const usePlacement = () => use(Placement);

/** Draws its children here, or inside the topmost open modal. There they see none of this place's contexts. */
export function OnTop({ children }) {
  const id = useId();
  const covered = useLayers(({ layers }) => layers.length > 0);
  useEffect(() => {
    useLayers.setState(({ guests }) => ({ guests: { ...guests, [id]: children } }));
    return () => useLayers.setState(({ guests }) => ({ guests: { ...guests, [id]: null } }));
  }, [id, children]);
  return covered ? null : <Placement value="root">{children}</Placement>;
}

/** The place in a modal for what `OnTop` holds. */
export function Layer() {
  const id = useId();
  const guests = useLayers((state) => state.layers.at(-1) === id && state.guests);
  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => useLayers.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
  }, [id]);
  return (
    <Placement value="guest">
      {Object.entries(guests || {}).map(([key, guest]) => (
        <Fragment key={key}>{guest}</Fragment>
      ))}
    </Placement>
  );
}
