import { calls } from '@election-platform/contract/calls';
import { expireSession, useSession } from '../session';
import { ApiError } from './errors';
import { exchange } from './transport';
import { useUpdateNeeded } from './update-needed';

export { absoluteUrl } from './address';
export { ApiError, errorMessage } from './errors';
export { useUpdateNeeded };

async function request(call, input, options) {
  const { token } = useSession.getState();
  const reply = await exchange(call, input, { token, ...options });
  if (reply.status >= 200 && reply.status < 300 && reply.body !== undefined) return reply.body;

  const error = new ApiError(reply);
  // A mistyped password is a 401 too, and must not sign anybody out.
  if (error.code === 'sign_in_needed') await expireSession(token);
  if (error.code === 'app_too_old') useUpdateNeeded.setState({ needed: true, url: error.values?.url });
  throw error;
}

/** One function for each call of the contract: `api.getComplaint({ complaintId }, { signal, onProgress })`. */
export const api = Object.fromEntries(
  Object.values(calls).map((call) => [
    call.name,
    (input = {}, options = {}) => request(call, input, options),
  ]),
);
