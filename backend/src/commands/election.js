import { calls } from '@election-platform/contract/calls';
import { LEVELS } from '@election-platform/contract/election-records';
import { parseInput } from '../platform/refusal.js';
import { createElection } from '../services/official-data/elections.js';
import { withContext } from './with-context.js';

export function addCommand(program) {
  const election = program.command('election').description('create and list elections');
  election
    .command('create')
    .description('create an election and print its id')
    .requiredOption('--title <title>')
    .requiredOption('--level <level>', LEVELS.join(', '))
    .requiredOption('--date <year-month-day>')
    .requiredOption('--time-zone <zone>', 'such as Africa/Lagos')
    .option('--same-areas-as <id>', 'an election, earlier or later, that has the same areas')
    .option('--source-name <name>', 'who publishes the figures')
    .option('--source-url <url>')
    .action(async (options) => {
      const input = parseInput(calls.createElection.input, options);
      console.log((await withContext((ctx) => createElection(ctx, null, input))).id);
    });
  election
    .command('list')
    .description('print each election’s id, date, level and title')
    .action(async () => {
      const rows = await withContext(({ db }) =>
        db.read.selectFrom('elections').selectAll().orderBy('date').execute(),
      );
      for (const { id, date, level, title } of rows) console.log([id, date, level, title].join('\t'));
    });
}
