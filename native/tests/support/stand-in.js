import { calls } from '@election-platform/contract/calls';
import { errors } from '@election-platform/contract/errors';
import i18next from 'i18next';
import { fixtureFor } from './fixtures';

/** The server, in memory: one mock function for each call, answering from fixtures. It holds no rules. */
export const standIn = (global.standIn ??= {});

export function resetStandIn(replyFor = fixtureFor) {
  for (const { name, output } of Object.values(calls)) {
    let fixture;
    standIn[name] = jest.fn(async () => (fixture ??= replyFor(output)));
  }
  // As on the server, the shell repeats what the calls for its parts answer.
  standIn.getShell.mockImplementation(async (...request) => ({
    user: await standIn.getMe(...request),
    unreadCount: (await standIn.countUnread(...request)).count,
    operator: await standIn.getOperator(...request),
    teams: await standIn.listTeams(...request),
    emergencies: await standIn.listEmergencies(...request),
    tasks: await standIn.listTasks(...request),
  }));
}

/** Any error of the contract, to reject with: `standIn.supportComplaint.mockRejectedValue(refusal('not_allowed'))`. */
export function refusal(code, { fields, retryAfter, ...body } = {}) {
  const { status, key } = errors[code];
  const message = i18next.t(key, { lng: 'en' });
  return { status, retryAfter, body: { ...body, error: { code, message, fields } } };
}

/** A timeout or a lost connection. */
export const NO_REPLY = { status: 0 };

/** Takes the place of the app's one function that touches the network. */
export async function exchange(call, input, { token }) {
  try {
    return { status: 200, body: await standIn[call.name](input, token) };
  } catch (reply) {
    if (reply instanceof Error) throw reply;
    return reply;
  }
}
