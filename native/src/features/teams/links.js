export const memberHref = (teamId, memberId) => `/teams/${teamId}/members/${memberId}`;
