import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { currentUserId } from '../session';
import { isWithdrawn, ownerOf } from './client';

// Android cannot read a row over 2 MB, and a character takes up to 3 bytes. The rest of the quota is the queue's.
const MOST_CHARACTERS = 640_000;
const MOST_FOR_ONE_REPLY = MOST_CHARACTERS / 3;
const PAGES_KEPT = 5;
const KEY = 'read-cache';

const goesFirst = ({ meta }) => meta?.persist === 'first';
const isMine = (query) => [null, currentUserId()].includes(ownerOf(query));

// A refresh that failed offline leaves the last good reply, which is the thing to keep.
function lastGoodReply({ state, ...query }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pageParams
    ? { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
    : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

function serialize(cache) {
  const newestFirst = cache.clientState.queries
    .filter(isMine)
    .sort((a, b) => goesFirst(b) - goesFirst(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let room = MOST_CHARACTERS;
  for (const query of newestFirst.map(lastGoodReply)) {
    const size = JSON.stringify(query).length;
    if (size > Math.min(room, MOST_FOR_ONE_REPLY)) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: KEY,
    serialize,
    retry: removeOldestQuery,
  }),
  maxAge: Infinity,
  // Change this when a stored reply no longer fits the screens that read it.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isWithdrawn(state.error) && meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
};

export const forgetStoredReplies = () => AsyncStorage.removeItem(KEY);
