import { useEffect } from 'react';
import { watchConnection } from './connection';
import { reportCrash, startCrashReports } from './crash';
import { forgetCachedFiles } from './files/device-files';
import { keepAppOffline } from './offline-shell';
import { onOtherTabChange } from './other-tabs';
import { startOutbox } from './outbox/sender';
import { startPush } from './push';
import { QueryProvider, useCall } from './query';
import { onUserChange, restoreSession, setUser } from './session';
import { startSocket } from './socket';

// Roles change on the server, so the saved account is refreshed with everything else.
function FreshAccount() {
  const { data: user } = useCall('getMe', {}, { persist: false });
  useEffect(() => {
    if (user) setUser(user);
  }, [user]);
  return null;
}

/** Starts the session, the read cache, the queue, the socket, pushes and crash reports. */
export function DataProvider({ children }) {
  useEffect(() => {
    startCrashReports();
    watchConnection();
    keepAppOffline();
    const stops = [
      startOutbox(),
      startSocket(),
      startPush(),
      onOtherTabChange('session-', restoreSession),
      onUserChange((_userId, formerId) => formerId && forgetCachedFiles().catch(reportCrash)),
    ];
    restoreSession();
    return () => stops.forEach((stop) => stop());
  }, []);

  return (
    <QueryProvider>
      <FreshAccount />
      {children}
    </QueryProvider>
  );
}
