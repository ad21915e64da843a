import { DAY } from '@election-platform/contract/limits';
import { PERMISSIONS, TEAM_LIMITS } from '@election-platform/contract/teams';
import { isoTime } from '../../db/rows.js';
import { versionOfFields } from '../../platform/versions.js';
import { levelOf } from './paths.js';

export const versionOfSeat = (seat) => versionOfFields(seat, ['name', 'areaName', 'phone', 'email']);

export function invitationOf({ invitation, invitedAt }, now) {
  return invitation === 'open' && now > invitedAt + TEAM_LIMITS.invitationDays * DAY ? 'expired' : invitation;
}

export function viewOfMember(seat, now) {
  const { id, teamId, userId, parentMemberId, name, phone, email, areaName } = seat;
  return {
    id,
    teamId,
    userId,
    parentMemberId,
    name,
    phone,
    email,
    areaName,
    level: levelOf(seat.path.length),
    status: userId ? 'active' : 'pending',
    invitation: invitationOf(seat, now),
    ...Object.fromEntries(PERMISSIONS.map((permission) => [permission, seat[permission] === 1])),
    joinedAt: isoTime(seat.joinedAt),
    lastReportAt: isoTime(seat.lastReportAt),
  };
}
