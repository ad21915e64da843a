import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Stat, StatRow, Text } from '@/components';
import { TurnoutStat } from './figures';
import { PartyTable } from './party-table';
import { WinnersMap } from './winners-map';

export function NationalResults({ election: { id, summary }, onList }) {
  const { t } = useTranslation('elections');
  const { parties, declaredCount, turnoutCount, provisionalCount, stationsCounted, otherVotes } = summary;
  const total = summary.constituencyCount - (summary.cancelledCount ?? 0);
  const seats = parties.reduce((sum, party) => sum + party.seats, 0);
  const gaps = [
    declaredCount < total && t('national.declared', { count: declaredCount, total }),
    turnoutCount > 0 && turnoutCount < total && t('national.turnoutCovers', { count: turnoutCount, total }),
    summary.cancelledCount > 0 && t('national.withoutCancelled'),
    otherVotes > 0 && t('results:unlisted', { count: otherVotes }),
  ].filter(Boolean);
  return (
    <>
      {provisionalCount > 0 && (
        <Callout
          tone="attention"
          title={t('results:count.title')}
          text={t('results:count.races', { count: provisionalCount })}
        >
          {stationsCounted > 0 && <Text>{t('results:count.stations', { count: stationsCounted })}</Text>}
        </Callout>
      )}
      <StatRow>
        <Stat value={seats} label={t('national.seats', { count: seats })} />
        <TurnoutStat turnout={summary.turnout} />
        <Stat value={summary.totalVotes} label={t('figures.votes')} />
      </StatRow>
      {gaps.length > 0 && (
        <View className="px-1">
          <Text variant="caption" tone="muted">
            {gaps.join(' ')}
          </Text>
        </View>
      )}
      <PartyTable parties={parties} />
      {summary.hasBoundaries && <WinnersMap electionId={id} parties={parties} onList={onList} />}
    </>
  );
}
