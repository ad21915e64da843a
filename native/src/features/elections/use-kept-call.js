import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useCall } from '@/lib/query';

const keyOf = (name) => `kept-${name}`;
const sameInput = (kept, input) => JSON.stringify(kept.input) === JSON.stringify(input);

export const forgetKept = (name) => AsyncStorage.removeItem(keyOf(name));

/**
 * `useCall`, with the last reply in a store of its own, for one that is too large for the read cache or too
 * important to be pushed out of it. `fits(kept, input)` says whether the stored `{ input, data }` may stand in.
 */
export function useKeptCall(name, input, { fits = sameInput, ...options } = {}) {
  const query = useCall(name, input, { persist: false, ...options });
  const [kept, setKept] = useState(null);
  const asked = JSON.stringify(input);
  const { data } = query;

  // A full or unreadable store costs only the offline copy.
  useEffect(() => {
    if (data === undefined)
      AsyncStorage.getItem(keyOf(name))
        .then(JSON.parse)
        .then(setKept, () => {});
    else
      AsyncStorage.setItem(keyOf(name), `{"input":${asked},"data":${JSON.stringify(data)}}`).catch(() => {});
  }, [name, asked, data]);

  const standsIn =
    data === undefined &&
    options.enabled !== false &&
    query.error?.status !== 404 &&
    kept &&
    fits(kept, input);
  return standsIn ? { ...query, data: kept.data } : query;
}
