import * as z from 'zod';
import { id, optional, pageInput, pageOf, photoUrls, replayId, text, time } from './fields.js';

export const REQUESTED_ROLES = ['candidate', 'organisation', 'observer', 'news'];
export const REQUEST_STATUSES = ['pending', 'approved', 'rejected'];

const RoleRequest = z.object({
  id,
  userId: id,
  userName: z.string(),
  userContact: z.string().nullable(),
  role: z.enum(REQUESTED_ROLES),
  orgName: z.string(),
  docUrls: z.array(z.string()),
  pdfUrls: z.array(z.string()),
  constituencyId: id.nullable(),
  constituencyName: z.string().nullable(),
  profileId: id.nullable(),
  profileName: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  reason: z.string().nullable(),
  reviewedBy: id.nullable(),
  createdAt: time,
});

// A candidate may stand alone.
const namesItsBody = z.refine(({ role, orgName }) => role === 'candidate' || Boolean(orgName), {
  path: ['orgName'],
  error: 'required',
});

export const calls = {
  requestRole: {
    route: 'POST /role-requests',
    summary: 'Ask for a role. A candidate can name a constituency, and claim an imported profile',
    input: z
      .object({
        id: replayId,
        role: z.enum(REQUESTED_ROLES),
        orgName: optional(text(1, 200)),
        docUrls: photoUrls,
        constituencyId: optional(id),
        profileId: optional(id),
      })
      .check(namesItsBody),
    output: RoleRequest,
  },
  listMyRoleRequests: {
    route: 'GET /role-requests',
    summary: 'List your role requests, newest first',
    input: z.object(pageInput),
    output: pageOf(RoleRequest),
  },
  listRoleRequests: {
    route: 'GET /admin/role-requests',
    summary: 'List role requests; pending ones come oldest first',
    access: ['admin'],
    input: z.object({ status: z.enum(REQUEST_STATUSES).default('pending'), ...pageInput }),
    output: pageOf(RoleRequest),
  },
  getRoleRequest: {
    route: 'GET /admin/role-requests/:requestId',
    summary: 'Read a role request',
    access: ['admin'],
    output: RoleRequest,
  },
  approveRoleRequest: {
    route: 'POST /admin/role-requests/:requestId/approve',
    summary: 'Grant the role; for a candidate, also the verified profile and candidacy',
    access: ['admin'],
    input: z.object({ constituencyId: optional(id), holdsOffice: z.boolean().default(false) }),
    output: RoleRequest,
  },
  rejectRoleRequest: {
    route: 'POST /admin/role-requests/:requestId/reject',
    summary: 'Turn a role request down, with a reason that the person will see',
    access: ['admin'],
    input: z.object({ reason: text(1, 500) }),
    output: RoleRequest,
  },
};

export const errors = {
  role_request_waiting: 409,
  role_already_held: 409,
  role_request_decided: 409,
  profile_already_claimed: 409,
};

export const noticeKinds = {
  'role.decided': { topic: 'account', path: '/role-request' },
};
