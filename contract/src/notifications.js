import * as z from 'zod';

export const calls = {
  countUnread: {
    route: 'GET /notifications/unread',
    summary: 'Count your unread notifications, up to 100',
    output: z.object({ count: z.int() }),
  },
};

export const errors = {};
