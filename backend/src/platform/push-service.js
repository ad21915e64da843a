import { Expo } from 'expo-server-sdk';

const DEADLINE_MS = 15_000;

// The SDK fixes its address when it is imported and sets no deadline; its one request method gains both here.
export class PushService extends Expo {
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
