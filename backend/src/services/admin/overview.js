import { electionStatus } from '@election-platform/contract/election-rules';
import { setAsideJobs } from '../../platform/jobs.js';
import { gatewayStatus } from '../confirmations/gateway-status.js';
import { countRows } from '../elections/queries.js';
import { electionCounts } from './election-setup.js';
import { operatorOf } from './operator.js';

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
    gateways: await gatewayStatus(q, config, clock.now()),
    newsSources: await countRows(q.selectFrom('newsSources')),
    roleRequests: await countRows(q.selectFrom('roleRequests').where('status', '=', 'pending')),
    openCases: await countRows(q.selectFrom('moderationCases').where('status', 'in', ['open', 'appealed'])),
    openBursts: await countRows(q.selectFrom('supportBursts').where('status', '=', 'open')),
    failedJobs: await countRows(setAsideJobs(q)),
  };
}
