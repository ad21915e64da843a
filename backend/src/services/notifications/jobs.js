import { HOUR, MINUTE } from '@election-platform/contract/limits';
import { inOneWrite } from '../../platform/jobs.js';
import { fanOut } from './fan-out.js';
import { pruneNotifications } from './pruning.js';
import { readReceipts } from './push-receipts.js';
import { sendLane } from './push-sending.js';

export const jobs = {
  fanOut: { run: inOneWrite(fanOut) },
  sendPushes: { run: (ctx) => sendLane(ctx, 'ordinary') },
  sendEmergencyPushes: { run: (ctx) => sendLane(ctx, 'emergency') },
  readPushReceipts: { every: 5 * MINUTE, run: readReceipts },
  readMorePushReceipts: { run: readReceipts },
  pruneNotifications: { every: HOUR, run: pruneNotifications },
  pruneMoreNotifications: { run: pruneNotifications },
};
