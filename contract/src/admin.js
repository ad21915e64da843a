import * as z from 'zod';
import { showing } from './cache-tags.js';
import { Gateways } from './confirmations.js';
import { Election } from './election-records.js';
import { done, flag, id, optional, pageOf, text, time, webUrl } from './fields.js';

/** Who runs this service. The name is null until an administrator gives it. */
export const Operator = z.object({
  name: z.string().nullable(),
  isAuthority: z.boolean(),
  contact: z.string().nullable(),
  url: z.string().nullable(),
});

export const ElectionCounts = z.object({
  constituencies: z.int(),
  boundaries: z.int(),
  candidates: z.int(),
  declared: z.int(),
  stations: z.int(),
  guideParts: z.int(),
  keyDates: z.int(),
});

export const calls = {
  getAdminOverview: {
    route: 'GET /admin/overview',
    summary: 'Say what is set up and what waits for an administrator',
    access: ['admin'],
    output: z.object({
      operator: Operator,
      election: z
        .object({ id, title: z.string(), status: Election.shape.status, counts: ElectionCounts })
        .nullable()
        .describe('The next election, or else the latest'),
      undecided: z
        .array(z.object({ id, name: z.string(), electionTitle: z.string() }))
        .default([])
        .describe('The first few races that have final figures and no winner'),
      newsSources: z.int(),
      roleRequests: z.int(),
      openCases: z.int(),
      openBursts: z.int(),
      gateways: Gateways,
      failedJobs: z.int(),
    }),
  },
  listFailedJobs: {
    route: 'GET /admin/jobs',
    summary: 'List the background jobs that kept failing, by name',
    access: ['admin'],
    output: pageOf(
      z.object({
        name: z.string(),
        count: z.int(),
        error: z
          .string()
          .nullable()
          .describe('The latest fault, or null if the server stopped during the job'),
        failedAt: time,
      }),
    ),
  },
  retryFailedJobs: {
    route: 'POST /admin/jobs/retry',
    summary: 'Try the failed jobs of one name again',
    access: ['admin'],
    input: z.object({ name: text(1, 100) }),
    output: done,
  },
  getOperator: {
    route: 'GET /operator',
    summary: 'Say who runs this service, and whether that is the election authority',
    access: 'public',
    cache: showing('operator'),
    output: Operator,
  },
  saveOperator: {
    route: 'PUT /admin/operator',
    summary: 'Say who runs this service',
    access: ['admin'],
    input: z.object({
      name: text(2, 120),
      isAuthority: flag.default(false),
      contact: optional(text(3, 200)),
      url: optional(webUrl),
    }),
    output: Operator,
  },
};
