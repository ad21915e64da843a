import { settingOf } from '@election-platform/contract/calls';
import { isReplay } from '../platform/once.js';
import { isDaily, RATES } from '../platform/rates.js';

// A day's allowance is small, so it counts only what took effect: neither a refusal nor a queue's second try.
async function withinDay({ db, rates }, { user, input }, [name, key], handle) {
  if (await isReplay(db.read, user, input.id)) return handle();
  try {
    await rates.spend(name, key);
    return await handle();
  } catch (error) {
    await rates.refund(name, key);
    throw error;
  }
}

/** Runs `handle()` if the caller has some of this call's allowance left. Reads are not counted. */
export function withinAllowance(ctx, request, handle) {
  const { call, user, input, req } = request;
  if (call.method === 'GET') return handle();
  const name = settingOf(call.rate, input, user) ?? (call.access === 'public' ? 'address' : 'write');
  const key = RATES[name].byAddress || !user ? `${call.name} ${req.ip}` : user.id;
  return isDaily(name)
    ? withinDay(ctx, request, [name, key], handle)
    : ctx.rates.spend(name, key).then(handle);
}
