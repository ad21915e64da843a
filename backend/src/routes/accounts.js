export {
  getUser,
  issueResetCode,
  listUsers,
  releaseContact,
  setUserRole,
} from '../services/accounts/administration.js';
export { changeContacts, updateMe } from '../services/accounts/details.js';
export { deleteMe, previewDeletion } from '../services/accounts/erasure.js';
export { exportMe } from '../services/accounts/export.js';
export { changePassword, makeRecoveryCode } from '../services/accounts/passwords.js';
export { joinConstituency, leaveConstituency } from '../services/accounts/residences.js';
export { setUpAdmin } from '../services/accounts/setup.js';
export { login, logout, logoutByHash } from '../services/accounts/sign-in.js';
export { getMe } from '../services/accounts/users.js';
export { resetPassword } from '../services/confirmations/reset.js';
export { register } from '../services/confirmations/visitors.js';
