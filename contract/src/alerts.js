import * as z from 'zod';
import { done, id, pageInput, pageOf, replayId, text, time } from './fields.js';

export const ALERT_LENGTH = 500;
export const ALERTS_PER_DAY = 3;

/** `team` reaches all of a team that the sender leads; `subtree` reaches one member and everyone under them. */
const target = { targetKind: z.enum(['constituency', 'team', 'subtree']), targetId: id };

const Alert = z.object({
  id,
  /** Both null on an official alert, which speaks for the service. */
  senderId: id.nullable(),
  senderName: z.string().nullable(),
  text: z.string(),
  ...target,
  targetName: z.string(),
  official: z.boolean(),
  sentAt: time,
  /** Known to the sender alone. */
  audienceSize: z.int().nullable(),
  canMute: z.boolean(),
  muted: z.boolean(),
});

export const calls = {
  listAlertTargets: {
    route: 'GET /alerts/targets',
    summary:
      'List the constituencies and teams that you may alert; an administrator may alert any constituency',
    output: z.object({
      anyConstituency: z.boolean(),
      targets: z.array(z.object({ ...target, name: z.string() })),
    }),
  },
  previewAlert: {
    route: 'GET /alerts/audience',
    summary: 'Count the people whom an alert would reach',
    input: z.object(target),
    output: z.object({
      targetName: z.string(),
      audienceSize: z.int(),
      official: z.boolean(),
      /** Null where there is no daily limit. */
      leftToday: z.int().nullable(),
    }),
  },
  sendAlert: {
    route: 'POST /alerts',
    summary: 'Alert a constituency or part of a team, by feed, socket and push',
    input: z.object({ id: replayId, text: text(1, ALERT_LENGTH), ...target }),
    output: Alert,
  },
  listSentAlerts: {
    route: 'GET /alerts',
    summary: 'List the alerts that you sent',
    input: z.object(pageInput),
    output: pageOf(Alert),
  },
  getAlert: {
    route: 'GET /alerts/:alertId',
    summary: 'Read an alert that you sent or received',
    output: Alert,
  },
  muteSender: {
    route: 'POST /alerts/:alertId/mute',
    summary: "Get no more campaign messages from this alert's sender",
    whileSuspended: true,
    output: done,
  },
  unmuteSender: {
    route: 'DELETE /alerts/muted-senders/:senderId',
    summary: "Get a sender's campaign messages again",
    whileSuspended: true,
    output: done,
  },
};

export const errors = {
  alert_out_of_reach: 403,
  alert_not_mutable: 409,
  alerts_used_up: 429,
};

export const noticeKinds = {
  'alert.sent': { topic: 'alerts', path: '/alerts/:id' },
};
