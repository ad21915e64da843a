import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useCall } from '@/lib/query';

const keyOf = (name) => `kept-${name}`;

let lastStep = Promise.resolve();

// In turn, so that a save under way cannot bring back what a sign-out removes. A failure costs only the offline copy.
const inTurn = (step) => (lastStep = lastStep.then(step).catch(() => []));

const read = async (name) => [JSON.parse(await AsyncStorage.getItem(keyOf(name))) ?? []].flat();

async function keep(name, asked, data, most) {
  const others = (most > 1 ? await read(name) : []).filter(({ input }) => JSON.stringify(input) !== asked);
  const replies = [{ input: JSON.parse(asked), data }, ...others].slice(0, most);
  await AsyncStorage.setItem(keyOf(name), JSON.stringify(replies));
}

export const forgetKept = (name) => inTurn(() => AsyncStorage.removeItem(keyOf(name)));

const sameInput = (replies, input) =>
  replies.find((reply) => JSON.stringify(reply.input) === JSON.stringify(input))?.data;

/**
 * `useCall`, with the last reply (or the last `most`) in a store of its own, for one that is too large for the read cache
 * or too important to be pushed out of it. `standIn(replies, input)` makes data from the stored `{ input, data }`, newest first.
 */
export function useKeptCall(name, input, { standIn = sameInput, most = 1, ...options } = {}) {
  const query = useCall(name, input, { persist: false, ...options });
  const [replies, setReplies] = useState([]);
  const asked = JSON.stringify(input);
  const { data } = query;

  useEffect(() => {
    if (data === undefined) inTurn(() => read(name)).then(setReplies);
    else inTurn(() => keep(name, asked, data, most));
  }, [name, asked, data, most]);

  const isMissing = data === undefined && options.enabled !== false && query.error?.status !== 404;
  return isMissing ? { ...query, data: standIn(replies, input) } : query;
}
