import { Expo } from 'expo-server-sdk';

const DEADLINE_MS = 15_000;
const MOST_BYTES = 4096;

export const PUSHES_PER_REQUEST = Expo.pushNotificationChunkSizeLimit;
export const RECEIPTS_PER_REQUEST = Expo.pushNotificationReceiptChunkSizeLimit;
export const fitsInPush = (json) => Buffer.byteLength(json) <= MOST_BYTES;

// The SDK fixes its address when it is imported and sets no deadline; its one request method gains both here.
class PushService extends Expo {
  constructor({ pushUrl, expoAccessToken }) {
    super({ accessToken: expoAccessToken, retryMinTimeout: 250 });
    this.address = pushUrl;
  }

  requestAsync(url, options) {
    let timer;
    const late = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new Error('The push service did not answer')), DEADLINE_MS);
    });
    const request = super.requestAsync(new URL(new URL(url).pathname, this.address).href, options);
    return Promise.race([request, late]).finally(() => clearTimeout(timer));
  }
}

/** Gives a ticket for each message, in order. Each call has its own client, so no lane waits for another's. */
export async function sendPushes(config, messages) {
  try {
    return await new PushService(config).sendPushNotificationsAsync(messages);
  } catch (error) {
    if (error.code !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') throw error;
    return sendByProject(config, messages, Object.values(error.details));
  }
}

// One token of another app makes Expo refuse the whole request, and name the tokens of each project.
async function sendByProject(config, messages, tokenGroups) {
  const tickets = new Map();
  for (const tokens of tokenGroups) {
    const group = messages.filter(({ to }) => tokens.includes(to));
    const answers = await new PushService(config).sendPushNotificationsAsync(group).catch(() => []);
    group.forEach((message, index) => tickets.set(message, answers[index]));
  }
  return messages.map((message) => tickets.get(message));
}

export const fetchReceipts = (config, ticketIds) =>
  new PushService(config).getPushNotificationReceiptsAsync(ticketIds);
