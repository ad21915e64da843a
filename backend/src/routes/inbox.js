export { exportInboxTrend, getInboxDashboard } from '../services/inbox/dashboard.js';
export { exportInbox, listInbox } from '../services/inbox/list.js';
export {
  addInboxNote,
  addInboxNote as draftInboxAction,
  deleteInboxNote,
  getInboxItem,
} from '../services/inbox/notes.js';
export { addResponsePhotos, respondToPetition, respondToPetitions } from '../services/inbox/respond.js';
export {
  deleteSavedReply,
  editSavedReply,
  listSavedReplies,
  saveReply,
} from '../services/inbox/saved-replies.js';
