import { CLOSED_STATUSES } from '@election-platform/contract/complaint-rules';
import { NOT_ANSWERS } from '@election-platform/contract/inbox-rules';
import { DAY } from '@election-platform/contract/limits';
import { groupBy } from '../../db/rows.js';
import { median } from '../../platform/median.js';
import { representatives } from './candidacies.js';

/**
 * A row for each of these candidates and each petition that they received, perhaps in one area. A petition is received
 * if it was unclosed at any time since they were linked. Every figure and every list behind one is read from this.
 */
export function receivedPetitions(q, profileIds, areaId) {
  const entries = q
    .selectFrom('responses')
    .whereRef('responses.complaintId', '=', 'complaints.id')
    .whereRef('responses.profileId', '=', 'candidacies.profileId');
  const firstAnswer = entries
    .select((eb) => eb.fn.min('responses.createdAt').as('at'))
    .where('action', 'not in', NOT_ANSWERS)
    .whereRef('responses.createdAt', '>=', 'complaints.promotedAt');
  const credited = entries.select((eb) => eb.fn.max('credited').as('credited'));
  return representatives(q)
    .innerJoin('complaints', 'complaints.areaId', 'candidacies.areaId')
    .select([
      'promotedAt',
      'candidacies.createdAt as linkedAt',
      firstAnswer.as('answeredAt'),
      credited.as('credited'),
    ])
    .where('candidacies.profileId', 'in', profileIds)
    .$if(Boolean(areaId), (query) => query.where('candidacies.areaId', '=', areaId))
    .where('promotedAt', 'is not', null)
    .where('complaints.hiddenAt', 'is', null)
    .where((eb) =>
      eb('status', 'not in', CLOSED_STATUSES).or(
        'complaints.closedAt',
        '>=',
        eb.ref('candidacies.createdAt'),
      ),
    );
}

export const daysToAnswer = ({ answeredAt, promotedAt, linkedAt }) =>
  answeredAt === null ? null : Math.max(0, answeredAt - Math.max(promotedAt, linkedAt)) / DAY;

function recordOf(petitions) {
  const waits = petitions.map(daysToAnswer).filter((days) => days !== null);
  return {
    received: petitions.length,
    answered: waits.length,
    resolved: petitions.filter(({ credited }) => credited).length,
    medianDaysToAnswer: median(waits),
  };
}

/** Gives a function from each of these profiles' ids to the contract's PublicRecord. */
export async function publicRecordOf(q, profileIds, areaId) {
  const rows = profileIds.length ? await receivedPetitions(q, profileIds, areaId).execute() : [];
  const byProfile = groupBy(rows, 'profileId');
  return (profileId) => recordOf(byProfile.get(profileId) ?? []);
}
