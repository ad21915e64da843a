export { addMember } from '../services/teams/add-member.js';
export { importMembers } from '../services/teams/import-members.js';
export { renewInvitations, resendInvitation, revokeInvitation } from '../services/teams/invitations.js';
export { declineInvitation, joinTeam, previewInvitation } from '../services/teams/joining.js';
export { getMember, listMembers, listTeamAreas } from '../services/teams/members.js';
export { removeMember } from '../services/teams/removal.js';
export { createTeam, deleteTeam, getTeam, listTeams, renameTeam } from '../services/teams/teams.js';
export { updateMember } from '../services/teams/update-member.js';
