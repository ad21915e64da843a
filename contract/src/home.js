import * as z from 'zod';
import { Complaint } from './complaints.js';
import { Election } from './election-records.js';
import { Article } from './news.js';
import { SurveySummary } from './surveys.js';

export const calls = {
  getHome: {
    route: 'GET /home',
    summary: 'Read all that Home shows; signed in, it is for your constituencies and roles',
    access: 'public',
    output: z.object({
      elections: z.array(Election),
      counting: z.array(Election).describe('Elections whose count is under way or has just ended'),
      complaints: z.array(Complaint),
      hasComplaints: z.boolean().describe('Whether any is open there, trending or not'),
      surveys: z.array(SurveySummary),
      news: z.array(Article),
      needsTeam: z.boolean().describe('True for a candidate whose teams have no members'),
      isInvited: z.boolean().describe('Whether a team has offered you a seat'),
      waitingPetitions: z.int().describe('For a candidate, the open petitions that they have not handled'),
      waitingRoleRequests: z.int().describe('For an administrator, counted up to 100'),
    }),
  },
};
