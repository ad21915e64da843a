import { useState } from 'react';
import { api } from '@/lib/api';
import { currentPosition } from '@/lib/location';

async function lookAround(electionId) {
  const position = await currentPosition();
  if (!position) return { position: null };
  return api.lookAround({ electionId, ...position }).then(
    (found) => ({ position, ...found }),
    (error) => ({ position, error }),
  );
}

/**
 * `near` is `{ position, constituency, stations, error }`, with a null position when there is none to be had.
 * It bypasses the read cache, so that a position lives only as long as the screen.
 */
export function useNearMe(electionId) {
  const [near, setNear] = useState(null);
  const [busy, setBusy] = useState(false);

  async function find() {
    setBusy(true);
    const found = await lookAround(electionId);
    setNear(found);
    setBusy(false);
    return found;
  }

  return { near, busy, find, clear: () => setNear(null) };
}
