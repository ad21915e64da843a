import { mediaIdOf, onNew, unique, upload } from './makers.js';
import { ACTIVE, EVERYONE, except, OFFICE, RIVALS, SIGNED_IN } from './readers.js';

const AUTHOR = ['author'];
const WORDS = { text: 'A few public words.' };
const RESPONSE = { action: 'respond', ...WORDS };

/** Names the candidate's office, which the rival's people must not reach. */
const inOffice =
  (fields) =>
  ({ ids }) => ({ profileId: ids.profileId, ...fields });
const onNewInOffice = (fields) => async (scene) => ({
  ...(await scene.make.complaint()),
  ...inOffice(fields)(scene),
});

export const expected = {
  createComplaint: [ACTIVE, ({ make }) => ({ ...make.complaintFields(), hideName: true })],
  listComplaints: [EVERYONE, { limit: 100 }],
  getComplaint: [EVERYONE],
  listComplaintRecipients: [EVERYONE, ({ ids }) => ({ constituencyId: ids.constituencyId })],
  findSimilarComplaints: [SIGNED_IN, ({ make }) => make.complaintFields()],
  supportComplaint: [except(ACTIVE, 'author'), onNew('complaint')],
  muteComplaint: [['author', 'freelancer'], { muted: false }],
  voteOnFix: [['freelancer'], onNew('resolvedComplaint', { isFixed: true })],
  editComplaint: [AUTHOR, onNew('complaint', { title: 'A better title' })],
  hideComplaintName: [AUTHOR, onNew('complaint', { hideName: true })],
  postComplaintUpdate: [AUTHOR, onNew('complaint', WORDS)],
  resolveOwnComplaint: [AUTHOR, onNew('complaint', WORDS)],
  reopenComplaint: [AUTHOR, onNew('resolvedComplaint', WORDS)],
  addComplaintPhotos: [
    AUTHOR,
    async ({ make }, me) => ({ ...(await make.complaint()), photoUrls: [await upload(me, 'complaint')] }),
  ],
  removeComplaintPhoto: [
    AUTHOR,
    async ({ make }, me) => {
      const url = await upload(me, 'complaint');
      return { ...(await make.complaint({ photoUrls: [url] })), mediaId: mediaIdOf(url) };
    },
  ],

  respondToPetition: [RIVALS, onNew('complaint', RESPONSE)],
  respondToPetitions: [
    RIVALS,
    async ({ make }) => ({ complaintIds: [(await make.complaint()).complaintId], ...RESPONSE }),
    { refusal: 409 },
  ],
  addResponsePhotos: [
    ['candidate'],
    async ({ make }, me) => {
      const complaint = await make.complaint();
      await me.respondToPetition({ ...complaint, ...RESPONSE });
      const { responses } = await me.getComplaint(complaint);
      return { responseId: responses.at(-1).id, photoUrls: [await upload(me, 'complaint')] };
    },
  ],
  listInbox: [OFFICE, inOffice({ tab: 'complaints', limit: 100 })],
  exportInbox: [OFFICE, inOffice({ tab: 'complaints' })],
  getInboxItem: [OFFICE, inOffice()],
  getInboxDashboard: [OFFICE, inOffice()],
  exportInboxTrend: [OFFICE, inOffice()],
  listSavedReplies: [OFFICE, inOffice()],
  saveReply: [OFFICE, (scene) => inOffice({ title: unique(), text: 'Private saved reply' })(scene)],
  addInboxNote: [OFFICE, onNewInOffice({ text: 'Private note' })],
  draftInboxAction: [OFFICE, onNewInOffice({ action: 'respond', text: 'Private note' })],
  deleteInboxNote: [
    OFFICE,
    async ({ make, cast: { aide } }) => {
      const complaint = await make.complaint();
      await aide.addInboxNote({ ...complaint, text: 'Private note' });
      return { noteId: (await aide.getInboxItem(complaint)).notes[0].id };
    },
  ],
  deleteSavedReply: [
    OFFICE,
    async (_scene, me) => {
      const title = unique();
      await me.saveReply({ title, text: 'Private saved reply' });
      return { replyId: (await me.listSavedReplies()).items.find((reply) => reply.title === title).id };
    },
  ],
};
