export { requestRole } from '../services/role-requests/request.js';
export { approveRoleRequest, rejectRoleRequest } from '../services/role-requests/review.js';
export { getRoleRequest, listMyRoleRequests, listRoleRequests } from '../services/role-requests/views.js';
