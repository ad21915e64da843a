import { daysUntil } from '@election-platform/contract/election-rules';
import { MINUTE } from '@election-platform/contract/limits';
import { useEffect, useState } from 'react';
import { i18n } from '@/lib/i18n';

/** The time, moving on each minute. Countdowns use it rather than the reply's, which may be days old offline. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** "Today", "Tomorrow", "In 12 days" or "Passed", for a `date` in its `timeZone`. */
export function countdownText(dated, now) {
  const count = daysUntil(dated, now);
  const key = count < 0 ? 'passed' : (['today', 'tomorrow'][count] ?? 'days');
  return i18n.t(`elections:countdown.${key}`, { count });
}
