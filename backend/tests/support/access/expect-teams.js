import { newEmail, onNew, upload } from './makers.js';
import {
  ABOVE_WORKER,
  ACTIVE,
  each,
  EVERYONE,
  MANAGERS,
  POSTERS,
  RIVALS,
  SIGNED_IN,
  TEAM,
  WORKERS_CHAIN,
} from './readers.js';

const COMMENT = { text: 'Private comment' };
const SINCE = { since: '2020-01-01T00:00:00Z' };
const invitation = async ({ make }) => ({ code: (await make.seat()).code });
const spareTeam = async (_scene, me) => ({ teamId: (await me.createTeam({ name: 'Spare' })).id });

export const expected = {
  ...each(SIGNED_IN, 'listTeams listSeatOffers listTasks listEmergencies'),
  // Every member may ask, and gets their own branch: the secrets check that it is no more.
  ...each(TEAM, 'getTeam listMembers listTeamAreas listTeamTasks exportTasks listTeamReports exportReports'),
  getTeamOverview: [TEAM, SINCE],
  listQuietMembers: [TEAM, SINCE],
  clearUnreadReports: [TEAM, { upTo: SINCE.since }],
  renewInvitations: [TEAM],
  createTeam: [[...RIVALS, ...POSTERS], { name: 'Second campaign' }],
  renameTeam: [['candidate'], { name: 'Riverside campaign' }],
  deleteTeam: [['candidate'], spareTeam],

  getMember: [WORKERS_CHAIN, ({ cast }) => ({ memberId: cast.worker.memberId })],
  addMember: [
    ABOVE_WORKER,
    ({ cast }) => ({ name: 'Private invitee', email: newEmail(), parentMemberId: cast.lead.memberId }),
  ],
  importMembers: [TEAM, () => ({ file: `name,contact\nListed Member,${newEmail()}\n` })],
  updateMember: [MANAGERS, onNew('seat', { parentMemberId: null, areaName: 'South ward' })],
  removeMember: [ABOVE_WORKER, onNew('seat')],
  removePendingSeats: [ABOVE_WORKER, async ({ make }) => ({ under: (await make.seat()).memberId })],
  resendInvitation: [ABOVE_WORKER, onNew('seat')],
  revokeInvitation: [ABOVE_WORKER, onNew('seat')],
  offerSeats: [
    ['observer'],
    async ({ cast, make }) => ({ ...(await spareTeam(null, cast.observer)), ...(await make.gig()) }),
  ],
  openSeatOffer: [
    ['freelancer'],
    async ({ cast, ids }) => {
      await cast.observer.offerSeats({ ...(await spareTeam(null, cast.observer)), gigId: ids.gigId });
      return { memberId: (await cast.freelancer.listSeatOffers()).items[0].memberId };
    },
  ],
  previewInvitation: [EVERYONE, invitation],
  declineInvitation: [EVERYONE, invitation],
  // A code is for whoever holds it, so each gets their own, to a team that has nothing to hide.
  joinTeam: [
    ACTIVE,
    async ({ server }) => {
      const owner = await server.person({ roles: ['candidate'] });
      const seat = { ...(await spareTeam(null, owner)), name: 'Recruit', email: newEmail() };
      return { code: (await owner.addMember(seat)).joinCode };
    },
  ],

  ...each(WORKERS_CHAIN, 'getTask listTaskEvents getReport getReportConstituency markReportRead'),
  assignTasks: [
    WORKERS_CHAIN,
    ({ cast }) => ({ title: 'Private task', due: '2090-01-01', assigneeIds: [cast.worker.memberId] }),
  ],
  commentOnTask: [WORKERS_CHAIN, COMMENT],
  updateTask: [ABOVE_WORKER, onNew('task', { instructions: 'Ring the bell' })],
  deleteTask: [ABOVE_WORKER, onNew('task')],
  moveTask: [['worker'], onNew('task', { status: 'doing' })],
  reopenTask: [
    ABOVE_WORKER,
    async ({ make, cast }) => {
      const task = await make.task();
      for (const status of ['doing', 'done']) await cast.worker.moveTask({ ...task, status });
      return task;
    },
  ],

  createReport: [
    ['worker', 'lead', 'manager', 'aide'],
    ({ ids }) => ({ teamId: ids.teamId, type: 'situation', text: 'All is calm' }),
    { refusal: 409 },
  ],
  commentOnReport: [WORKERS_CHAIN, COMMENT],
  escalateReport: [['lead', 'manager'], onNew('report'), { refusal: 409 }],
  takeEmergency: [ABOVE_WORKER, ({ make }) => make.report({ type: 'emergency' })],
  handBackEmergency: [
    ['lead'],
    async ({ make, cast }) => {
      const report = await make.report({ type: 'emergency' });
      await cast.lead.takeEmergency(report);
      return report;
    },
  ],
  locateReport: [['worker'], onNew('report', { lat: 0.5, lng: 0.5 })],
  addReportPhotos: [
    ['worker'],
    async ({ make }, me) => ({ ...(await make.report()), photoUrls: [await upload(me, 'report')] }),
  ],
};
