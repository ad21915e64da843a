import * as z from 'zod';
import { personName } from './accounts.js';
import {
  contact,
  done,
  flag,
  id,
  optional,
  pageInput,
  pageOf,
  replayId,
  searchText,
  someContact,
  text,
  time,
} from './fields.js';
import { LIMITS } from './limits.js';

export const TEAM_LIMITS = { members: 50_000, levels: 20, invitationDays: 30 };
/** What the owner alone can grant a member. */
export const PERMISSIONS = ['isManager', 'readsInbox', 'usesVoterLists'];

const permissions = (schema) => Object.fromEntries(PERMISSIONS.map((name) => [name, schema]));
const teamName = z.object({ name: text(2, 80) });
const joinCode = z.object({ code: text(1, 200) });
const reachable = { name: z.string(), phone: z.string().nullable(), email: z.string().nullable() };
export const areaName = text(0, 100);

export const TeamMember = z.object({
  id,
  teamId: id,
  userId: id.nullable(),
  parentMemberId: id.nullable(),
  ...reachable,
  areaName: z.string(),
  level: z.int(),
  status: z.enum(['pending', 'active']),
  invitation: z.enum(['open', 'expired', 'revoked', 'declined']).nullable(),
  ...permissions(z.boolean()),
  joinedAt: time.nullable(),
  lastReportAt: time.nullable(),
});
const InvitedMember = TeamMember.extend({ joinCode: z.string(), joinUrl: z.string() });
const TreeRow = TeamMember.extend({
  leadName: z.string().nullable(),
  directCount: z.int(),
  openTasks: z.int(),
  overdueTasks: z.int(),
});

/** A team as the caller stands in it. `lead` is whoever gets their reports; the owner has none. */
export const Team = z.object({
  id,
  name: z.string(),
  ownerId: id,
  ownerProfileId: id.nullable(),
  ownerName: z.string(),
  role: z.enum(['owner', 'manager', 'lead', 'member']),
  memberId: id.nullable(),
  areaName: z.string().nullable(),
  lead: z.object(reachable).nullable(),
  readsInbox: z.boolean(),
  usesVoterLists: z.boolean(),
  createdAt: time,
});

export const calls = {
  createTeam: {
    route: 'POST /teams',
    summary: 'Start a team',
    access: ['candidate'],
    input: teamName.extend({ id: replayId }),
    output: Team,
  },
  listTeams: {
    route: 'GET /teams',
    summary: 'List the teams that you own or belong to',
    output: pageOf(Team),
  },
  addMember: {
    route: 'POST /teams/:teamId/members',
    summary: 'Make a pending seat and its join code; a lead who names no parent adds under themselves',
    input: z
      .object({
        id: replayId,
        name: personName,
        ...contact,
        parentMemberId: optional(id),
        areaName: areaName.default(''),
      })
      .check(someContact),
    output: InvitedMember,
  },
  joinTeam: {
    route: 'POST /teams/join',
    summary: 'Fill the seat that a join code is for',
    input: joinCode.extend({ id: replayId }),
    output: TeamMember,
  },
  updateMember: {
    route: 'PATCH /teams/:teamId/members/:memberId',
    summary: 'Move a member with their branch (null is the top level), or change their details',
    input: z.object({
      parentMemberId: optional(id),
      name: personName.optional(),
      areaName: areaName.optional(),
      ...permissions(z.boolean().optional()),
    }),
    output: TeamMember,
  },
  removeMember: {
    route: 'DELETE /teams/:teamId/members/:memberId',
    summary: 'Remove a member, or leave; their members and unfinished tasks pass to their lead',
    whileSuspended: true,
    output: done,
  },
};

export const errors = {
  not_in_team: [403, 'You are not in this team.'],
  outside_branch: [403, 'You can only do that for people in your own branch.'],
  managers_only: [403, 'Only the owner and managers can do that.'],
  owner_only: [403, 'Only the owner of the team can do that.'],
  bad_join_code: [404, 'This code is wrong, used or out of date. Ask your lead for a new one.'],
  already_in_team: [409, 'You are already in this team.'],
  contact_in_team: [409, 'Someone in the team already has this contact.'],
  already_joined: [409, 'This person has already joined.'],
  not_joined_yet: [409, 'This person has not joined yet.'],
  tree_cycle: [409, 'A member cannot be placed under themselves or their own branch.'],
  unknown_member: [422, 'That person is not in this team.'],
  team_full: [422, 'A team holds at most 50,000 members.'],
  team_too_deep: [422, 'A team has at most 20 levels.'],
};
