import { chunksOf, groupBy } from '../../db/rows.js';
import { csvFile } from '../../platform/csv-export.js';
import { languageOf, translator } from '../../platform/words.js';
import { listCountDifferences } from '../counts/differences.js';
import { getCountTotals } from '../counts/totals.js';
import { resultsOf } from '../elections/queries.js';
import { openScope } from '../polling/scope.js';
import { boardRows } from './board.js';
import { countsFor, repliesFor, turnoutFor } from './records.js';
import { boardOf } from './states.js';

const STATIONS_PER_READ = 200;
const STATION = ['constituencyName', 'stationCode', 'stationName'];
const SENT = [...STATION, 'senderName', 'writtenAt', 'createdAt'];

/** The board's rows, a few at a time, under the names that every table gives a station. */
async function* stationsOf({ ctx, scope }) {
  const board = await boardOf(ctx, scope, {});
  for (const stations of chunksOf(board.stations, STATIONS_PER_READ)) {
    const rows = await boardRows(ctx.db.aside, scope, board, stations);
    yield rows.map(({ name, code, ...row }) => ({ ...row, stationName: name, stationCode: code }));
  }
}

async function* recordsOf(source, read) {
  const { ctx, scope } = source;
  for await (const stations of stationsOf(source)) {
    const byId = groupBy(stations, 'id');
    const work = await ctx.db.read
      .selectFrom('stationWork')
      .select(['id', 'stationId'])
      .where('roundId', '=', scope.roundId)
      .where('stationId', 'in', [...byId.keys()])
      .execute();
    const stationOf = new Map(work.map(({ id, stationId }) => [id, byId.get(stationId)[0]]));
    for (const { workId, view } of await read(ctx.db.read, scope.membership, [...stationOf.keys()]))
      yield { ...stationOf.get(workId), ...view };
  }
}

const TABLES = {
  stations: {
    columns: [...STATION, 'address', 'registeredVoters', 'booths', 'isSampled', 'state'],
    async *rows(source, t) {
      for await (const stations of stationsOf(source))
        yield* stations.map((row) => ({ ...row, state: t(`polling:states.${row.state}`) }));
    },
  },
  people: {
    columns: [
      ...STATION,
      'name',
      'phone',
      'isPosted',
      'arrivedAt',
      'arrivalReceivedAt',
      'metres',
      'elsewhereName',
    ],
    async *rows(source) {
      for await (const stations of stationsOf(source))
        yield* stations.flatMap((row) => row.people.map((person) => ({ ...row, ...person })));
    },
  },
  counts: {
    columns: [
      ...SENT,
      'enteredByName',
      'booth',
      'version',
      'state',
      'note',
      'name',
      'votes',
      'spoiltBallots',
      'ballotsCast',
      'hashes',
    ],
    async *rows(source, t) {
      const candidates = await resultsOf(source.ctx.db.aside, source.scope.deployment.electionId)
        .select(['results.id', 'results.name', 'constituencies.name as constituencyName'])
        .execute();
      const byId = groupBy(candidates, 'id');
      for await (const count of recordsOf(source, countsFor)) {
        const state = t(`counts:standings.${count.isDisputed ? 'disputed' : count.standing}`);
        const hashes = count.photos.map(({ sha256 }) => sha256).join(' ');
        yield* Object.entries(count.votes).map(([id, votes]) => ({
          ...count,
          ...byId.get(id)?.[0],
          state,
          hashes,
          votes,
        }));
      }
    },
  },
  totals: {
    columns: [
      'name',
      'party',
      'unofficialVotes',
      'share',
      'stationsCounted',
      'stationCount',
      'sampleShare',
      'margin',
      'sampleCounted',
      'sampleSize',
    ],
    async *rows({ ctx, user, input }) {
      const { results, sample, ...totals } = await getCountTotals(ctx, user, input);
      const shared = { ...totals, sampleCounted: sample?.counted, sampleSize: sample?.size };
      yield* results.map(({ votes, estimate, ...line }) => ({
        ...shared,
        ...line,
        unofficialVotes: votes,
        sampleShare: estimate?.share,
        margin: estimate?.margin,
      }));
    },
  },
  differences: {
    columns: [...STATION, 'name', 'team', 'official', 'difference'],
    async *rows({ ctx, user, input }, t) {
      const { items } = await listCountDifferences(ctx, user, { ...input, limit: Infinity });
      for (const { lines, ...station } of items)
        yield* lines.map((line) => ({
          ...station,
          ...line,
          name: line.name ?? t('counts:spoiltBallots'),
          difference: line.official - line.team,
        }));
    },
  },
  answers: {
    columns: [...SENT, 'isLatest', 'title', 'question', 'answer', 'isProblem'],
    async *rows(source) {
      for await (const { checklist, answers, problems, ...reply } of recordsOf(source, repliesFor)) {
        for (const { id, text } of checklist.questions.filter((question) =>
          Object.hasOwn(answers, question.id),
        ))
          yield {
            ...reply,
            title: checklist.title,
            question: text,
            answer: [answers[id]].flat().join('; '),
            isProblem: problems.includes(id),
          };
      }
    },
  },
  turnout: {
    columns: [...SENT, 'voters', 'registeredVoters'],
    rows: (source) => recordsOf(source, turnoutFor),
  },
};

export async function exportPolling(ctx, user, { table, ...input }, req) {
  const scope = await openScope(ctx, user, input);
  const t = translator(languageOf(req));
  const { columns, rows } = TABLES[table];
  const headers = Object.fromEntries(columns.map((column) => [column, t(`polling:columns.${column}`)]));
  return csvFile(
    `${input.rehearsal ? 'rehearsal-' : ''}${table}.csv`,
    headers,
    rows({ ctx, user, scope, input }, t),
  );
}
