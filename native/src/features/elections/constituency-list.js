import { shownCode } from '@election-platform/contract/ballot-rules';
import { useTranslation } from 'react-i18next';
import { FeedRow, PagedList, StatusBadge } from '@/components';
import { usePagedCall } from '@/lib/query';
import { OfficialNotice } from './official-notice';
import { PartyTag } from './party-tag';

export function ConstituencyList({ electionId, q }) {
  const { t } = useTranslation('elections');
  const query = usePagedCall(
    'listConstituencies',
    { electionId, q: q || undefined, limit: 40 },
    { persist: !q },
  );
  const renderItem = ({ item }) => (
    <FeedRow title={item.name} meta={shownCode(item.code)} href={`/constituencies/${item.id}`}>
      {item.schedule !== 'scheduled' && (
        <StatusBadge tone="attention" label={t(`schedule.${item.schedule}`)} />
      )}
      {item.stage === 'provisional' && <StatusBadge tone="attention" label={t('standing.counting')} />}
      {item.winners.map(({ id, name, party, colour }) => (
        <PartyTag key={id} colour={colour} label={party ? `${name} · ${party}` : name} />
      ))}
    </FeedRow>
  );
  return (
    <PagedList
      query={query}
      header={<OfficialNotice electionId={electionId} />}
      renderItem={renderItem}
      empty={{ icon: 'search', title: t('common:noMatch'), text: t('detail.checkSpelling') }}
    />
  );
}
