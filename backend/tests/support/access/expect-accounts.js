import { PASSWORD } from '../fixtures.js';
import { newEmail, PHOTO, REASON } from './makers.js';
import { ACTIVE, ADMIN, each, EVERYONE, except, SIGNED_IN } from './readers.js';

const password = PASSWORD;
const newAccount = () => ({ name: 'New Person', email: newEmail(), password, acceptTerms: true });
const somebody =
  (fields) =>
  async ({ make }) => ({ userId: (await make.person()).id, ...fields });
const aComplaint =
  (fields) =>
  async ({ make }) => ({
    kind: 'complaint',
    subjectId: (await make.complaint()).complaintId,
    ...fields,
  });
const anotherArea = async ({ server }) => ({
  constituencyId: (await server.area('Union', { ownSet: true })).id,
});

export const expected = {
  ...each(EVERYONE, 'health listLanguages openApi getHome'),
  register: [EVERYONE, newAccount],
  login: [EVERYONE, async ({ make }) => ({ email: (await make.person()).user.email, password })],
  resetPassword: [
    EVERYONE,
    async ({ make, cast }) => {
      const { id, user } = await make.person();
      return { email: user.email, password, ...(await cast.admin.issueResetCode({ userId: id, ...REASON })) };
    },
  ],
  setUpAdmin: [[], () => ({ ...newAccount(), code: 'a guess' })],
  logout: [SIGNED_IN, {}, { endsSession: true }],
  logoutByHash: [EVERYONE, { tokenHash: '0'.repeat(64) }],
  ...each(SIGNED_IN, 'getMe getShell exportMe listBlocks listModerationNotices listMyRoleRequests'),
  updateMe: [ACTIVE, { birthYear: 1980, gender: 'other', themes: ['health'] }],
  changeContacts: [ACTIVE, (_scene, { user }) => ({ email: user.email, phone: user.phone, password })],
  makeRecoveryCode: [SIGNED_IN, { password }],
  changePassword: [SIGNED_IN, { password, newPassword: password }, { last: true }],
  deleteMe: [SIGNED_IN, { password }, { last: true }],
  joinConstituency: [ACTIVE, anotherArea],
  leaveConstituency: [
    ACTIVE,
    async (scene, me) => {
      const area = await anotherArea(scene);
      await me.attempt('joinConstituency', area);
      return area;
    },
  ],

  ...each(ADMIN, 'getAdminOverview listRoleRequests getRoleRequest'),
  listUsers: [ADMIN, { q: 'Named' }],
  getUser: [ADMIN, ({ cast }) => ({ userId: cast.author.id })],
  issueResetCode: [ADMIN, somebody(REASON)],
  releaseContact: [ADMIN, somebody({ contact: 'email', ...REASON })],
  setUserRole: [ADMIN, somebody({ role: 'news', held: true, ...REASON })],
  requestRole: [
    except(ACTIVE, 'organisation'),
    { role: 'organisation', orgName: 'Pollsters' },
    { refusal: 409 },
  ],
  approveRoleRequest: [ADMIN, ({ make }) => make.roleRequest()],
  rejectRoleRequest: [ADMIN, async ({ make }) => ({ ...(await make.roleRequest()), ...REASON })],

  ...each(SIGNED_IN, 'listNotifications countUnread getNotificationSettings markNotificationsRead'),
  updateNotificationSettings: [SIGNED_IN, { push: {} }],
  registerDevice: [SIGNED_IN, (_scene, me) => ({ token: `ExponentPushToken[${me.id ?? 'none'}]` })],
  uploadMedia: [ACTIVE, { purpose: 'complaint', file: PHOTO }],
  getMedia: [EVERYONE, ({ ids }) => ({ mediaId: ids.media.complaint })],

  ...each(ADMIN, 'listModerationCases listSuspensions listAuditEntries'),
  reportContent: [
    EVERYONE,
    ({ ids }) => ({ kind: 'complaint', subjectId: ids.complaintId, reason: 'untrue' }),
  ],
  blockAuthor: [except(SIGNED_IN, 'author'), aComplaint(), { refusal: 409 }],
  unblock: [
    ['citizen'],
    async (scene, me) => {
      await me.blockAuthor(await aComplaint()(scene));
      return { blockId: (await me.listBlocks()).items[0].id };
    },
    {
      refusal: 200,
      isIntact: async ({ cast }, { blockId }) => (await cast.citizen.listBlocks()).items[0].id === blockId,
    },
  ],
  moderateContent: [ADMIN, aComplaint({ decision: 'hide', ...REASON })],
  suspendAccount: [ADMIN, somebody({ ...REASON, voidSupports: true })],
  liftSuspension: [
    ADMIN,
    async (scene, me) => {
      await me.suspendAccount(await somebody(REASON)(scene));
      return { suspensionId: (await me.listSuspensions()).items[0].id, ...REASON };
    },
  ],
};
