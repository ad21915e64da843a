import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect } from 'react';
import { onUserChange } from '../session';
import { ownerOf, queryClient, refreshAll } from './client';
import { forgetTeamsOnceLost } from './lost-access';
import { forgetStoredReplies, persistOptions } from './persister';

function forgetFormerUser(_userId, formerId) {
  if (!formerId) return;
  forgetStoredReplies();
  // A write remembers its input and reply, passwords and codes included.
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ predicate: (query) => ownerOf(query) === formerId });
}

export function QueryProvider({ children }) {
  useEffect(() => onUserChange(forgetFormerUser), []);
  useEffect(() => forgetTeamsOnceLost(), []);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void refreshAll()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
