import * as z from 'zod';
import { done, id, pageInput, pageOf, time } from './fields.js';
import { LIMITS } from './limits.js';
import { TOPICS } from './notice-topics.js';

export const MOST_UNREAD_COUNTED = 100;

const Notification = z.object({
  id,
  kind: z.string(),
  subjectId: z.string(),
  detail: z.record(z.string(), z.unknown()),
  urgent: z.boolean(),
  /** The subject's own title and sender, while the reader may still see them. */
  title: z.string().nullable(),
  from: z.string().nullable(),
  /** How many unread notices of the same kind and subject this one replaced. */
  earlierCount: z.int(),
  read: z.boolean(),
  createdAt: time,
});

const Unread = z.object({ count: z.int() });

const Settings = z.object({
  push: z.record(z.enum(TOPICS), z.boolean()),
  mutedSenders: z.array(z.object({ id, name: z.string() })),
});

export const calls = {
  listNotifications: {
    route: 'GET /notifications',
    summary: 'List your notifications, newest first',
    input: z.object(pageInput),
    output: pageOf(Notification),
  },
  countUnread: {
    route: 'GET /notifications/unread',
    summary: `Count your unread notifications, up to ${MOST_UNREAD_COUNTED}`,
    output: Unread,
  },
  markNotificationsRead: {
    route: 'POST /notifications/read',
    summary: 'Mark as read those about some subjects, or all up to a time, or else all',
    whileSuspended: true,
    input: z.object({
      subjectIds: z.array(id).min(1).max(LIMITS.pageItems).optional(),
      upTo: time.optional(),
    }),
    output: Unread,
  },
  getNotificationSettings: {
    route: 'GET /notifications/settings',
    summary: 'Read your push toggles and muted senders',
    output: Settings,
  },
  updateNotificationSettings: {
    route: 'PATCH /notifications/settings',
    summary: 'Switch pushes on or off by topic; emergencies ignore these',
    whileSuspended: true,
    input: z.object({ push: z.partialRecord(z.enum(TOPICS), z.boolean()) }),
    output: Settings,
  },
  registerDevice: {
    route: 'POST /devices',
    summary: 'Send pushes to this phone for as long as this session lasts',
    whileSuspended: true,
    input: z.object({
      token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'bad_push_token'),
      platform: z.enum(['ios', 'android']).optional(),
    }),
    output: done,
  },
};

export const errors = {
  bad_push_token: 422,
};
