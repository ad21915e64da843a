import { useTranslation } from 'react-i18next';
import { usePagedCall } from '@/lib/query';
import { OfficialNotice } from './official-notice';
import { RaceList } from './race-list';

export function ConstituencyList({ electionId, q }) {
  const { t } = useTranslation('elections');
  const query = usePagedCall(
    'listConstituencies',
    { electionId, q: q || undefined, limit: 40 },
    { persist: !q },
  );
  return (
    <RaceList
      path="/constituencies"
      query={query}
      header={<OfficialNotice electionId={electionId} />}
      empty={{ icon: 'search', title: t('common:noMatch'), text: t('detail.checkSpelling') }}
    />
  );
}
