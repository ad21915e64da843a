import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Empty, goBack, QueryState, Screen } from '@/components';
import { CountForm } from '@/features/duty/count/count-form';
import { useCall } from '@/lib/query';
import { stationHref } from '../links';
import { useStationWork } from './station-screen';

/** A lead takes down a count that came by phone or text. */
export function EnterCountScreen() {
  const { t } = useTranslation('counts');
  const { raceId, memberId } = useLocalSearchParams();
  const { at, query } = useStationWork();
  const { teamId } = at;
  const seat = useCall('getMember', { teamId, memberId }, { enabled: Boolean(memberId) }).data;
  const station = query.data;
  const ballot = station?.races.find(({ id }) => id === raceId);
  if (ballot && memberId)
    return (
      <CountForm
        post={{ teamId, station, rehearsalId: station.rehearsalId }}
        ballot={ballot}
        electionId={station.electionId}
        member={{ id: memberId, name: seat?.name ?? '…' }}
        onSent={goBack}
      />
    );
  return (
    <Screen access="user" title={t('review.enter')}>
      <QueryState query={query}>
        {({ id, name }) => (
          <Empty icon="user" title={t('review.whose')} action={{ label: name, href: stationHref(at, id) }} />
        )}
      </QueryState>
    </Screen>
  );
}
