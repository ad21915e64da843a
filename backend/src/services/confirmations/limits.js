import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { DAY, HOUR, MINUTE } from '@election-platform/contract/limits';
import { isoTime } from '../../db/rows.js';
import { refuse } from '../../platform/refusal.js';

// Each holds for one contact, whoever asks, and for one account, whatever contact it names.
const ALLOWANCES = [
  { limit: 10, period: DAY },
  { limit: 5, period: HOUR },
];

/** How long a contact that one account confirmed and gave up cannot confirm another. */
export const CONTACT_REST = 30 * DAY;

export const dayOf = (time) => isoTime(time).slice(0, 10);

export function refuseUnreachable({ codes }, channel, address) {
  const field = channel;
  if (!codes.channels.includes(channel))
    refuse(channel === 'email' ? 'cannot_send_email' : 'cannot_send_sms', { field });
  if (channel === 'email') return;
  const countries = parsePhoneNumberFromString(address).getPossibleCountries();
  if (!countries.some((country) => codes.smsCountries.includes(country))) refuse('sms_country', { field });
}

const waitOf = (milliseconds) => ({
  seconds: Math.ceil(milliseconds / 1000),
  minutes: Math.ceil(milliseconds / MINUTE),
});

async function refuseTooMany(tx, match) {
  const latest = await tx
    .selectFrom('contactCodes')
    .select('createdAt')
    .where((eb) => eb.and(match))
    .where('createdAt', '>', tx.now - DAY)
    .orderBy('createdAt', 'desc')
    .execute();
  for (const { limit, period } of ALLOWANCES) {
    const wait = latest.length < limit ? 0 : latest[limit - 1].createdAt + period - tx.now;
    if (wait > 0) refuse('too_many_codes', { values: { limit, ...waitOf(wait) } });
  }
}

export async function spendAllowances(tx, { codes: { perDay } }, { contactHash, asker, sends }) {
  // The day's row is also the lock that makes simultaneous requests count each other.
  const { codes } = await tx
    .insertInto('codeDays')
    .values({ id: dayOf(tx.now), codes: Number(sends) })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ codes: eb('codeDays.codes', '+', Number(sends)) })),
    )
    .returning('codes')
    .executeTakeFirst();
  if (codes - Number(sends) >= perDay)
    refuse('codes_used_up', { values: { limit: perDay, ...waitOf(DAY - (tx.now % DAY)) } });
  await refuseTooMany(tx, { contactHash });
  if (asker) await refuseTooMany(tx, asker);
}
