// Expo's limits.
const MOST_BYTES = 4096;
export const PUSHES_PER_REQUEST = 100;
export const RECEIPTS_PER_REQUEST = 300;

export const fitsInPush = (json) => Buffer.byteLength(json) <= MOST_BYTES;

const serviceFor = async (config) => new (await import('./push-service.js')).PushService(config);

/** Gives a ticket for each message, in order. Each call has its own client, so no lane waits for another's. */
export async function sendPushes(config, messages) {
  const service = await serviceFor(config);
  try {
    return await service.sendPushNotificationsAsync(messages);
  } catch (error) {
    if (error.code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') throw error;
    return sendByProject(service, messages, Object.values(error.details));
  }
}

// One token of another app makes Expo refuse the whole request, and name the tokens of each project.
async function sendByProject(service, messages, tokenGroups) {
  const tickets = new Map();
  for (const tokens of tokenGroups) {
    const group = messages.filter(({ to }) => tokens.includes(to));
    const answers = await service.sendPushNotificationsAsync(group).catch(() => []);
    group.forEach((message, index) => tickets.set(message, answers[index]));
  }
  return messages.map((message) => tickets.get(message));
}

export const fetchReceipts = async (config, ticketIds) =>
  (await serviceFor(config)).getPushNotificationReceiptsAsync(ticketIds);
