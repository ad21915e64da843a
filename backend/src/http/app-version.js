import { refuse } from '../platform/refusal.js';

const ASK_AGAIN_SECONDS = 300;
const byNumbers = new Intl.Collator('en', { numeric: true });

/**
 * Tells an app older than `MIN_APP_VERSION` to update, before its input is judged by rules that it does not know.
 * An emergency is served whatever its age, and so is a program that states no version.
 */
export function refuseOldApp({ minAppVersion, appUpdateUrl }, req, priority) {
  const version = req.headers['x-app-version'];
  if (!minAppVersion || !version || priority === 'emergency') return;
  if (byNumbers.compare(version, minAppVersion) < 0)
    refuse('app_too_old', { values: { minAppVersion, url: appUpdateUrl, seconds: ASK_AGAIN_SECONDS } });
}
