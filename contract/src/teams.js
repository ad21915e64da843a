import * as z from 'zod';
import { personName } from './accounts.js';
import {
  contact,
  done,
  flag,
  formVersion,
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
import { sheetInput, sheetOutput } from './tables.js';

export const TEAM_LIMITS = {
  members: 50_000,
  levels: 20,
  pendingPerMember: 1000,
  invitationDays: 30,
  sheetRows: 10_000,
  sheetBytes: 10 * 1024 * 1024,
};
export const TEAM_OWNER_ROLES = ['candidate', 'organisation', 'observer', 'news'];
/** What the owner alone can grant a member. */
export const PERMISSIONS = ['isManager', 'readsInbox', 'usesVoterLists'];
/** Only a candidate has an inbox and voter lists to share. */
export const permissionsOffered = (owner) =>
  owner.roles.includes('candidate') ? PERMISSIONS : ['isManager'];

const permissions = (schema) => Object.fromEntries(PERMISSIONS.map((name) => [name, schema]));
const teamName = z.object({ name: text(1, 80) });
// People paste the link, or the whole message, as often as they type the code.
function codeWithin(pasted) {
  const [, linked] = /#((?:[a-z\d]{4}-?){3})/i.exec(pasted) ?? [];
  return linked ?? pasted.match(/\b[a-z\d]{4}(-[a-z\d]{4}){2}\b/gi)?.at(-1) ?? pasted;
}
const joinCode = z.object({ code: text(1, 1000).overwrite(codeWithin) });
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
const taskCounts = { openTasks: z.int(), overdueTasks: z.int() };
const TreeRow = TeamMember.extend({
  leadName: z.string().nullable(),
  directCount: z.int(),
  ...taskCounts,
  branchCount: z.int(),
  branchOpenTasks: z.int(),
  branchOverdueTasks: z.int(),
});
/** The people above, nearest first and ending in the owner. `canOpen` says whether the caller may see their page. */
const chain = z.array(
  z.object({ memberId: id.nullable(), ...reachable, joined: z.boolean(), canOpen: z.boolean() }),
);
const allowed = (...names) => z.object(Object.fromEntries(names.map((name) => [name, z.boolean()])));
/** New invitations, and the same as the text of a CSV file to hand out. */
const joinLinks = {
  members: z.array(
    z.object({
      id,
      row: z.int().optional(),
      ...reachable,
      contact: z.string(),
      areaName: z.string(),
      joinCode: z.string(),
      joinUrl: z.string(),
    }),
  ),
  linksFile: z.string(),
};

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
  lead: z.object(reachable).omit({ email: true }).nullable(),
  readsInbox: z.boolean(),
  usesVoterLists: z.boolean(),
  createdAt: time,
});

export const calls = {
  createTeam: {
    route: 'POST /teams',
    summary: 'Start a team',
    access: TEAM_OWNER_ROLES,
    input: teamName.extend({ id: replayId }),
    output: Team,
  },
  listTeams: {
    route: 'GET /teams',
    summary: 'List the teams that you own or belong to',
    output: pageOf(Team),
  },
  getTeam: {
    route: 'GET /teams/:teamId',
    summary: 'Read a team, with your chain and the figures of the part that you may see',
    output: Team.extend({ chain, memberCount: z.int(), pendingCount: z.int(), ...taskCounts }),
  },
  renameTeam: { route: 'PATCH /teams/:teamId', summary: 'Rename your team', input: teamName, output: Team },
  deleteTeam: {
    route: 'DELETE /teams/:teamId',
    summary: 'Delete your team with its members, tasks and reports',
    output: done,
  },
  listMembers: {
    route: 'GET /teams/:teamId/members',
    summary:
      'List your branch by name; `under` is a member, or "top" for its start; `outsideOf` leaves a branch out',
    input: z.object({
      under: optional(z.union([z.literal('top'), id])),
      outsideOf: optional(id),
      freeFor: optional(id).describe('A station: leaves out those who are posted anywhere in its election'),
      status: optional(TeamMember.shape.status),
      q: searchText,
      ...pageInput,
    }),
    output: pageOf(TreeRow),
  },
  getMember: {
    route: 'GET /teams/:teamId/members/:memberId',
    summary: 'Read a member of your branch, with their chain and what you may do',
    output: TreeRow.extend({
      chain,
      pendingCount: z.int().describe('The pending seats below them'),
      version: z.string(),
      isMe: z.boolean(),
      can: allowed('edit', 'move', 'grant', 'remove'),
    }),
  },
  listTeamAreas: {
    route: 'GET /teams/:teamId/areas',
    summary: 'List the areas of the members, or of the tasks, of your branch',
    input: z.object({ of: z.enum(['members', 'tasks']).default('members'), q: searchText, ...pageInput }),
    output: pageOf(z.object({ name: z.string(), count: z.int() })),
  },
  importMembers: {
    route: 'POST /teams/:teamId/members/import',
    summary:
      'Add or correct members from a CSV or XLSX with the columns name, contact, lead, area and station',
    upload: TEAM_LIMITS.sheetBytes,
    rate: 'upload',
    input: z.object({ id: replayId, dryRun: flag.default(false), ...sheetInput }),
    output: z.object({
      imported: z.int(),
      alreadyInTeam: z.int(),
      posted: z.int(),
      changes: z.array(
        z.object({
          row: z.int(),
          name: z.string(),
          moves: z.boolean(),
          leadName: z.string().nullable(),
          areaName: z.string().nullable(),
        }),
      ),
      ...sheetOutput,
      rejectedRows: z.array(
        z.object({ row: z.int(), name: z.string().nullable(), problems: z.array(z.string()) }),
      ),
      levels: z.array(z.object({ level: z.int(), count: z.int() })),
      sample: z.array(
        z.object({
          row: z.int(),
          name: z.string(),
          contact: z.string(),
          leadName: z.string().nullable(),
          areaName: z.string(),
        }),
      ),
      ...joinLinks,
    }),
  },
  resendInvitation: {
    route: 'POST /teams/:teamId/members/:memberId/invitation',
    summary: 'Replace the join code of a pending seat',
    output: InvitedMember,
  },
  revokeInvitation: {
    route: 'DELETE /teams/:teamId/members/:memberId/invitation',
    summary: 'Stop a join code from working; the seat and its branch stay',
    output: TeamMember,
  },
  renewInvitations: {
    route: 'POST /teams/:teamId/invitations',
    summary: 'Replace the open and expired join codes of your branch, the oldest 10,000 at a time',
    output: z.object(joinLinks),
  },
  previewInvitation: {
    route: 'POST /teams/join/preview',
    summary: 'Read what a join code is for, and what the team would see of you',
    access: 'public',
    input: joinCode,
    output: z.object({
      teamName: z.string(),
      ownerName: z.string(),
      leadName: z.string(),
      areaName: z.string(),
      shared: z.object(reachable).nullable(),
      alreadyInTeam: z.boolean(),
    }),
  },
  declineInvitation: {
    route: 'POST /teams/join/decline',
    summary: 'Turn an invitation down, which uses up its code; it needs no account',
    access: 'public',
    input: joinCode,
    output: done,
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
      ...contact,
      version: formVersion,
      ...permissions(z.boolean().optional()),
    }),
    output: TeamMember,
  },
  offerSeats: {
    route: 'POST /teams/:teamId/offers',
    summary: 'Offer a seat to each accepted worker of your gig who has none',
    input: z.object({ gigId: id }),
    output: z.object({ offered: z.int() }),
  },
  listSeatOffers: {
    route: 'GET /me/team-offers',
    summary: 'List the seats that are on offer to you',
    output: pageOf(z.object({ memberId: id, teamName: z.string() })),
  },
  openSeatOffer: {
    route: 'POST /me/team-offers/:memberId/code',
    summary: 'Get a join code for a seat that is on offer to you',
    output: z.object({ joinCode: z.string() }),
  },
  removeMember: {
    route: 'DELETE /teams/:teamId/members/:memberId',
    summary: 'Remove a member, or leave; their members and unfinished tasks pass to their lead',
    whileSuspended: true,
    output: done,
  },
  removePendingSeats: {
    route: 'POST /teams/:teamId/pending-seats/removal',
    summary:
      'Remove the pending seats of your branch, or those below `under`, unless someone under them has joined',
    input: z.object({ under: optional(id) }),
    output: z.object({ removed: z.int() }),
  },
};

export const errors = {
  not_in_team: 403,
  outside_branch: 403,
  managers_only: 403,
  owner_only: 403,
  bad_join_code: 404,
  already_in_team: 409,
  contact_in_team: 409,
  already_joined: 409,
  not_joined_yet: 409,
  tree_cycle: 409,
  sheet_too_long: 413,
  contact_repeated: 422,
  unknown_lead: 422,
  lead_rejected: 422,
  lead_cycle: 422,
  lead_ambiguous: 422,
  move_needs_manager: 422,
  sheet_station_unknown: 422,
  sheet_station_ambiguous: 422,
  unknown_member: 422,
  team_full: 422,
  too_many_pending: 422,
  team_too_deep: 422,
};

export const noticeKinds = {
  'team.updated': { topic: 'team', path: '/teams/:id' },
  'team.offered': { topic: 'team', path: '/teams' },
  'team.removed': { topic: 'team', path: '/teams' },
};
