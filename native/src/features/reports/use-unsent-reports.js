import { useOutbox } from '@/lib/outbox';

/** The queued reports that the server does not have yet and whose input holds these values, newest first. */
export function useUnsentReports(values) {
  const items = useOutbox({ call: 'createReport', ...values });
  return items.filter((item) => item.state !== 'photos').reverse();
}
