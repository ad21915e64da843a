import { PagedList } from '@/components';
import { QueuedReportRow, ReportRow } from './report-row';

/** A list of reports under those that are still `unsent`. Any that the header shows as `pinned` are left out. */
export function ReportList({ query, unsent = [], pinned = [], empty, ...props }) {
  const isIn = (list, { id }) => list.some((other) => other.id === id);
  const items = [
    ...unsent.filter((item) => !isIn(query.items, item)),
    ...query.items.filter((report) => !isIn(pinned, report)),
  ];
  return (
    <PagedList
      query={query}
      items={items}
      empty={pinned.length ? null : { icon: 'radio', ...empty }}
      renderItem={({ item }) => (item.input ? <QueuedReportRow item={item} /> : <ReportRow report={item} />)}
      {...props}
    />
  );
}
