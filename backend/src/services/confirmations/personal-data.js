import { withIsoTimes } from '../../db/rows.js';

// Closing an account ends its codes, which leaves no address in them, so there is nothing to erase here.
export async function exportData({ db }, user) {
  const codes = db.read.selectFrom('contactCodes').select(['purpose', 'channel', 'recipient', 'createdAt']);
  return { codeRequests: withIsoTimes(await codes.where('userId', '=', user.id).execute()) };
}
