import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { currentUserId } from '../session';
import { takingTurns } from '../waiting';

const KEY = 'outbox-receipts';
const MOST_RECEIPTS = 50;
const inTurn = takingTurns();

/** The last items that were delivered, for a screen whose own reply could not be refreshed before the signal went. */
export const useReceipts = create(() => ({ receipts: [] }));

const stored = async () =>
  (JSON.parse(await AsyncStorage.getItem(KEY)) ?? []).filter(({ userId }) => userId === currentUserId());

export const loadReceipts = () => inTurn(async () => useReceipts.setState({ receipts: await stored() }));

export const addReceipt = ({ id, userId, call, input }, reply) =>
  inTurn(async () => {
    if (userId !== currentUserId()) return;
    const receipt = { id, userId, call, input, reply, deliveredAt: Date.now() };
    const receipts = [...(await stored()), receipt].slice(-MOST_RECEIPTS);
    useReceipts.setState({ receipts });
    await AsyncStorage.setItem(KEY, JSON.stringify(receipts));
  });

export function forgetReceipts() {
  useReceipts.setState({ receipts: [] });
  return inTurn(() => AsyncStorage.removeItem(KEY));
}
