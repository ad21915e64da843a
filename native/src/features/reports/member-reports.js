import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Section } from '@/components';
import { useCall } from '@/lib/query';
import { ReportRow } from './report-row';

const SHOWN = 3;

/** The latest reports of one `memberId`, or about one `taskId`, with a way to the rest. */
export function MemberReports({ teamId, ...subject }) {
  const { t } = useTranslation('reports');
  const query = useCall('listTeamReports', { teamId, ...subject, limit: SHOWN });
  const href = { pathname: '/reports', params: { teamId, ...subject } };
  return (
    <Section title={t('title')} action={query.data?.nextCursor && { label: t('seeAll'), href }}>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            items.map((report) => <ReportRow key={report.id} report={report} />)
          ) : (
            <Empty compact title={t('none')} />
          )
        }
      </QueryState>
    </Section>
  );
}
