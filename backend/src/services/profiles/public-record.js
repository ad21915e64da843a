import { CLOSED_STATUSES } from '@election-platform/contract/complaint-rules';
import { DAY } from '@election-platform/contract/limits';
import { groupBy } from '../../db/rows.js';
import { median } from '../../platform/median.js';
import { representatives } from './candidacies.js';

function recordOf(petitions) {
  const answered = petitions.filter(({ answeredAt }) => answeredAt !== null);
  const daysTo = ({ answeredAt, promotedAt, linkedAt }) =>
    Math.max(0, answeredAt - Math.max(promotedAt, linkedAt)) / DAY;
  return {
    received: petitions.length,
    answered: answered.length,
    resolved: petitions.filter((row) => row.status === 'resolved' && row.closedBy === row.profileId).length,
    medianDaysToAnswer: median(answered.map(daysTo)),
  };
}

/**
 * Gives a function from each of these profiles' ids to the contract's PublicRecord. A petition is received if it
 * was unclosed at any time since the candidate was linked. A bare acknowledgement is not an answer.
 */
export async function publicRecordOf(q, profileIds) {
  if (!profileIds.length) return () => recordOf([]);
  const firstAnswer = q
    .selectFrom('responses')
    .whereRef('responses.complaintId', '=', 'complaints.id')
    .whereRef('responses.profileId', '=', 'candidacies.profileId')
    .select((eb) => eb.fn.min('responses.createdAt').as('at'))
    .where('action', '!=', 'acknowledge')
    .whereRef('responses.createdAt', '>=', 'complaints.promotedAt');
  const rows = await representatives(q)
    .innerJoin('complaints', 'complaints.areaId', 'candidacies.areaId')
    .select([
      'status',
      'promotedAt',
      'closedBy',
      'candidacies.createdAt as linkedAt',
      firstAnswer.as('answeredAt'),
    ])
    .where('candidacies.profileId', 'in', profileIds)
    .where('promotedAt', 'is not', null)
    .where('complaints.hiddenAt', 'is', null)
    .where((eb) =>
      eb('status', 'not in', CLOSED_STATUSES).or('closedAt', '>=', eb.ref('candidacies.createdAt')),
    )
    .execute();
  const byProfile = groupBy(rows, 'profileId');
  return (profileId) => recordOf(byProfile.get(profileId) ?? []);
}
