import { PagedList } from '@/components';
import { useIsWide } from '@/lib/theme';
import { QueuedReportRow, ReportRow } from './report-row';
import { useReportTable } from './report-table';
import { UntakenEmergencies } from './untaken-emergencies';

/** A list of reports, under the untaken `emergencies` and those that are still `unsent`. */
export function ReportList({ query, unsent = [], emergencies, header, empty }) {
  const isTable = useIsWide();
  const pinned = emergencies?.items ?? [];
  const isIn = (list, { id }) => list.some((other) => other.id === id);
  const items = [
    ...(isTable ? pinned : []),
    ...unsent.filter((item) => !isIn(query.items, item)),
    ...query.items.filter((report) => !isIn(pinned, report)),
  ];
  return (
    <PagedList
      {...useReportTable()}
      query={query}
      items={items}
      header={
        <>
          {header}
          {!isTable && <UntakenEmergencies emergencies={emergencies} />}
        </>
      }
      empty={pinned.length ? null : { icon: 'radio', ...empty }}
      renderItem={({ item }) => (item.input ? <QueuedReportRow item={item} /> : <ReportRow report={item} />)}
    />
  );
}
