export { addMember } from '../services/teams/add-member.js';
export { joinTeam } from '../services/teams/joining.js';
export { removeMember } from '../services/teams/removal.js';
export { createTeam, listTeams } from '../services/teams/teams.js';
export { updateMember } from '../services/teams/update-member.js';
