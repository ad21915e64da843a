import * as z from 'zod';
import { User } from './accounts.js';
import { Operator } from './admin.js';
import { pageOf } from './fields.js';
import { Emergencies } from './reports.js';
import { Task } from './tasks.js';
import { Team } from './teams.js';

export const calls = {
  getShell: {
    route: 'GET /shell',
    summary: 'Read, in one request, what the app needs around every screen',
    priority: 'field',
    output: z.object({
      user: User,
      unreadCount: z.int(),
      operator: Operator,
      teams: pageOf(Team),
      emergencies: Emergencies,
      tasks: pageOf(Task).describe('The first 100 of your tasks, so that they open offline'),
    }),
  },
};
