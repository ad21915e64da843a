import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { reportCrash } from '../crash';
import { dropPhotos } from '../photos/photo-store';
import { currentUserId } from '../session';
import { takingTurns } from '../waiting';

export const KEY_PREFIX = 'outbox.';
const FORMAT = 1;

// Each item has a row of its own, so that no write, in this tab or another, can overwrite a neighbour.
const keyOf = ({ userId, id }) => `${KEY_PREFIX}${userId}.${id}`;
const inOrder = (items) => items.sort((a, b) => a.order - b.order);

/** The signed-in user's unsent items, oldest first, as they are on disk. */
export const useOutboxStore = create(() => ({ items: [] }));

export const storedItems = () =>
  useOutboxStore.getState().items.filter(({ userId }) => userId === currentUserId());

const inTurn = takingTurns();

function show(id, item) {
  const others = storedItems().filter((other) => other.id !== id);
  useOutboxStore.setState({ items: item?.userId === currentUserId() ? inOrder([...others, item]) : others });
}

async function write(item) {
  await AsyncStorage.setItem(keyOf(item), JSON.stringify(item));
  show(item.id, item);
  return item;
}

export async function itemsOf(userId) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${KEY_PREFIX}${userId}.`));
  const rows = keys.length ? await AsyncStorage.multiGet(keys) : [];
  // An item written by a newer version of the app stays on disk for that version.
  return inOrder(rows.map(([, row]) => JSON.parse(row)).filter((item) => item?.format === FORMAT));
}

export const loadItems = () =>
  inTurn(async () => useOutboxStore.setState({ items: await itemsOf(currentUserId()) }));

export const addItem = (item) =>
  inTurn(() => {
    // The phone's clock can be set back; the order cannot.
    const order = Math.max(Date.now(), (storedItems().at(-1)?.order ?? 0) + 1);
    return write({ ...item, format: FORMAT, order });
  });

/** Reads the disk, since another tab may have discarded it. */
export const isStored = (item) => inTurn(async () => Boolean(await AsyncStorage.getItem(keyOf(item))));

/** Changes an item, unless it was discarded or another tab finished it meanwhile. */
export const changeItem = (item, changes) =>
  inTurn(async () => {
    const stored = JSON.parse(await AsyncStorage.getItem(keyOf(item)));
    return stored ? write({ ...stored, ...changes }) : show(item.id, null);
  });

export const removeItem = (item) =>
  inTurn(async () => {
    await AsyncStorage.removeItem(keyOf(item));
    show(item.id, null);
    if (item.photos.length) await dropPhotos(item.id).catch(reportCrash);
  });
