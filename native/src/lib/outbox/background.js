import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportCrash } from '../crash';
import { restoreSession, useSession } from '../session';
import { sendAllStored } from './sender';

const TASK = 'send-outbox';
const SHORTEST_GAP_MINUTES = 15;

defineTask(TASK, async () => {
  try {
    if (!useSession.getState().ready) await restoreSession();
    await sendAllStored();
    return BackgroundTaskResult.Success;
  } catch (error) {
    reportCrash(error);
    return BackgroundTaskResult.Failed;
  }
});

/** Asks the system to run the queue now and then while the app is closed. It decides when, and needs a network. */
export const sendWhileClosed = () =>
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_GAP_MINUTES }).catch(reportCrash);
