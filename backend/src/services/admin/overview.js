import { electionStatus } from '@election-platform/contract/election-rules';
import { setAsideJobs } from '../../platform/jobs.js';
import { gatewayStatus } from '../confirmations/gateway-status.js';
import { countRows } from '../elections/queries.js';
import { electionCounts } from './election-setup.js';
import { operatorOf } from './operator.js';

const UNDECIDED_SHOWN = 5;

const finalWithoutWinner = (q) =>
  q
    .selectFrom('constituencies')
    .innerJoin('elections', 'elections.id', 'electionId')
    .select(['constituencies.id', 'name', 'title as electionTitle'])
    .where((eb) =>
      eb.and({ stage: 'final', 'constituencies.schedule': 'scheduled', 'elections.schedule': 'scheduled' }),
    )
    .where('declaredAt', 'is', null)
    .orderBy('date', 'desc')
    .orderBy('sortName')
    .limit(UNDECIDED_SHOWN)
    .execute();

export async function getAdminOverview({ db: { read: q, aside }, clock, config }) {
  const elections = await q.selectFrom('elections').selectAll().orderBy('date').execute();
  const isNext = (election) =>
    election.schedule === 'scheduled' && electionStatus(election, clock.now()) === 'upcoming';
  const shown = elections.find(isNext) ?? elections.at(-1);
  return {
    operator: await operatorOf(q),
    election: shown
      ? {
          id: shown.id,
          title: shown.title,
          status: electionStatus(shown, clock.now()),
          counts: await electionCounts(aside, shown.id),
        }
      : null,
    undecided: await finalWithoutWinner(aside),
    gateways: await gatewayStatus(q, config, clock.now()),
    newsSources: await countRows(q.selectFrom('newsSources')),
    roleRequests: await countRows(q.selectFrom('roleRequests').where('status', '=', 'pending')),
    openCases: await countRows(q.selectFrom('moderationCases').where('status', 'in', ['open', 'appealed'])),
    openBursts: await countRows(q.selectFrom('supportBursts').where('status', '=', 'open')),
    failedJobs: await countRows(setAsideJobs(q)),
  };
}
