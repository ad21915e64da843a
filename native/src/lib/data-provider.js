import { MINUTE } from '@election-platform/contract/limits';
import { useEffect } from 'react';
import { watchConnection } from './connection';
import { reportCrash, startCrashReports } from './crash';
import { forgetDraftsOnSignOut } from './drafts';
import { forgetCachedFiles } from './files/device-files';
import { onOtherTabChange } from './other-tabs';
import { sendWhileClosed } from './outbox/background';
import { startOutbox } from './outbox/sender';
import { startPush } from './push';
import { QueryProvider, useShell } from './query';
import { onUserChange, restoreSession, setUser } from './session';
import { startSignOuts } from './session/sign-outs';
import { startSocket } from './socket';

// Not in an effect, which a crash in the first render would never reach.
startCrashReports();

// Roles change on the server, so the saved account is refreshed with everything else.
function FreshAccount() {
  // Some networks block sockets, and an emergency must still arrive.
  const refetchInterval = ({ state }) => state.data?.teams.items.length > 0 && MINUTE;
  const { data: user, isFetchedAfterMount, isSuccess } = useShell('user', { refetchInterval });
  const isFresh = isFetchedAfterMount && isSuccess;
  useEffect(() => {
    if (user && isFresh) setUser(user);
  }, [user, isFresh]);
  return null;
}

/** Starts the session, the read cache, the queue, the socket and pushes. */
export function DataProvider({ children }) {
  useEffect(() => {
    watchConnection();
    const stops = [
      startOutbox(),
      startSocket(),
      startPush(),
      startSignOuts(),
      forgetDraftsOnSignOut(),
      onOtherTabChange('session-', restoreSession),
      onUserChange((_userId, formerId) => formerId && forgetCachedFiles().catch(reportCrash)),
    ];
    restoreSession();
    sendWhileClosed();
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <QueryProvider>
      <FreshAccount />
      {children}
    </QueryProvider>
  );
}
