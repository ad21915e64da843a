import * as z from 'zod';
import { done, id, pageInput, pageOf, replayId, text, time } from './fields.js';
import { knownLanguage, TEXT_FIELDS, translated } from './translation-rules.js';

export const ALERT_LENGTH = 500;
export const ALERTS_PER_DAY = 3;
const MOST_TARGETS = 100;

/**
 * `team` reaches all of a team that the sender leads; `subtree` reaches one member and everyone under them.
 * An administrator may also reach a whole `election`, or the `constituencies` listed in `targetIds`.
 */
const targetKind = z.enum(['constituency', 'team', 'subtree', 'constituencies', 'election']);
const targetIds = z.preprocess(
  (list) => (typeof list === 'string' ? list.split(',') : list),
  z.array(id).min(1).max(MOST_TARGETS),
);
const target = { targetKind, targetId: id.optional(), targetIds: targetIds.optional() };
const namesTarget = z.refine(
  (input) => input[input.targetKind === 'constituencies' ? 'targetIds' : 'targetId'],
  {
    path: ['targetId'],
    error: 'required',
  },
);

const languages = {
  language: knownLanguage.optional(),
  translations: z
    .partialRecord(knownLanguage, z.object({ text: text(1, TEXT_FIELDS.alert.text) }))
    .optional()
    .describe('Only an official alert has these'),
};

const Alert = z.object({
  id,
  /** Both null on an official alert, which speaks for the service. */
  senderId: id.nullable(),
  senderName: z.string().nullable(),
  text: z.string(),
  hidden: z.boolean().describe('A moderator hid it, so `text` is blank to all but its sender'),
  targetKind,
  targetId: id.describe('Of several constituencies, the first'),
  targetName: z.string(),
  official: z.boolean(),
  campaign: z.boolean(),
  sentAt: time,
  /** Known to the sender alone. */
  audienceSize: z.int().nullable(),
  canMute: z.boolean(),
  muted: z.boolean(),
  language: z.string().nullable().describe('That of the original, where the sender stated it'),
  ...translated,
});

export const calls = {
  listAlertTargets: {
    route: 'GET /alerts/targets',
    summary:
      'List the constituencies and teams that you may alert; an administrator may alert any constituency',
    output: z.object({
      anyConstituency: z.boolean(),
      targets: z.array(z.object({ targetKind, targetId: id, name: z.string() })),
    }),
  },
  previewAlert: {
    route: 'GET /alerts/audience',
    summary: 'Count the people whom an alert would reach',
    input: z.object(target).check(namesTarget),
    output: z.object({
      targetName: z.string(),
      audienceSize: z.int(),
      official: z.boolean(),
      campaign: z.boolean(),
      /** Null where there is no daily limit. */
      leftToday: z.int().nullable(),
    }),
  },
  sendAlert: {
    route: 'POST /alerts',
    summary: 'Alert constituencies, an election or part of a team, by feed, socket and push',
    input: z
      .object({ id: replayId, text: text(1, ALERT_LENGTH), ...target, ...languages })
      .check(namesTarget),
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
  alert_where_standing: 403,
  alert_not_mutable: 409,
  alerts_used_up: 429,
};

export const noticeKinds = {
  'alert.sent': { topic: 'alerts', path: '/alerts/:id' },
};
