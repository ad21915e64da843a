import { useTranslation } from 'react-i18next';
import { LatestFew } from '@/features/teams/latest-few';
import { ReportRow } from './report-row';

/** The latest reports in a `teamId` of one `memberId`, or about one `taskId`. */
export function MemberReports(subject) {
  const { t } = useTranslation('reports');
  return (
    <LatestFew
      call="listTeamReports"
      input={subject}
      title={t('title')}
      none={t('none')}
      href={{ pathname: '/reports', params: subject }}
      renderItem={(report) => <ReportRow key={report.id} report={report} />}
    />
  );
}
