export * from '../services/complaints/author-actions.js';
export { getComplaint } from '../services/complaints/detail.js';
export { removeDuplicateMark } from '../services/complaints/duplicate-marks.js';
export { addComplaintPhotos, createComplaint, editComplaint } from '../services/complaints/filing.js';
export * from '../services/complaints/following.js';
export { listComplaints } from '../services/complaints/lists.js';
export { listComplaintRecipients } from '../services/complaints/recipients.js';
export { findSimilarComplaints } from '../services/complaints/similar.js';
export { supportComplaint } from '../services/complaints/support.js';
export {
  deleteComplaint,
  hideComplaintName,
  removeComplaintLocation,
  removeComplaintPhoto,
} from '../services/complaints/taking-back.js';
