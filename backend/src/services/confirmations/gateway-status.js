import { findRow } from '../../db/rows.js';
import { dayOf } from './limits.js';

async function statusOf(q, channel) {
  const summary = (state) =>
    q
      .selectFrom('contactCodes')
      .select((eb) => [eb.fn.countAll().as('count'), eb.fn.max('problem').as('problem')])
      .where((eb) => eb.and({ channel, state }))
      .executeTakeFirst();
  const [waiting, refused] = [await summary('waiting'), await summary('refused')];
  return {
    channel,
    down: waiting.problem !== null,
    waiting: waiting.count,
    refused: refused.count,
    problem: waiting.problem ?? refused.problem,
  };
}

/** How the sending of codes is going, for the administrator's overview. */
export async function gatewayStatus(q, config, now) {
  return {
    codesToday: (await findRow(q, 'codeDays', dayOf(now)))?.codes ?? 0,
    codesPerDay: config.codes.perDay,
    channels: await Promise.all(config.codes.channels.map((channel) => statusOf(q, channel))),
  };
}
