import { MINUTE } from '@election-platform/contract/limits';
import { fanOut } from './fan-out.js';
import { readReceipts } from './push-receipts.js';
import { sendLane } from './push-sending.js';

export const jobs = {
  fanOut: { run: fanOut },
  sendPushes: { run: (ctx) => sendLane(ctx, 'ordinary') },
  sendEmergencyPushes: { run: (ctx) => sendLane(ctx, 'emergency') },
  readPushReceipts: { every: 5 * MINUTE, run: readReceipts },
  readMorePushReceipts: { run: readReceipts },
};
