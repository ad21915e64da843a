import { SMALLEST_SAMPLE } from '@election-platform/contract/count-rules';
import { MINUTE } from '@election-platform/contract/limits';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Card, ChipRow, Hero, PagedList, ProgressBar, Stat, StatRow, Text } from '@/components';
import { sumsOf } from '@/features/duty/count/sheet-parts';
import { formatNumber, formatPercent } from '@/lib/format';
import { useCall } from '@/lib/query';
import { ScopeChips } from './scope-chips';

const showBoard = (state) => () => router.setParams({ view: 'board', layout: 'list', state });

function estimateOf(t, { estimate }) {
  if (estimate?.share == null) return null;
  const share = formatPercent(estimate.share);
  return estimate.margin === null
    ? share
    : t('counts:totals.estimate', { share, margin: formatPercent(estimate.margin) });
}

function Progress({ totals }) {
  const { t } = useTranslation('counts');
  const { stationsCounted, stationCount, stationsPartial, stationsQuestioned, stationsDisputed, sample } =
    totals;
  return (
    <>
      <Hero
        overline={t('totals.unofficial')}
        title={t('totals.counted', {
          counted: formatNumber(stationsCounted),
          total: formatNumber(stationCount),
        })}
        text={sumsOf(t, totals.totalVotes, totals.spoiltBallots)}
      >
        <View className="mt-2">
          <ProgressBar onBrand value={stationsCounted / stationCount} />
        </View>
      </Hero>
      {stationsDisputed + stationsQuestioned + stationsPartial > 0 && (
        <StatRow>
          {stationsDisputed > 0 && (
            <Stat
              tone="danger"
              value={stationsDisputed}
              label={t('standings.disputed')}
              onPress={showBoard('disputed')}
            />
          )}
          {stationsQuestioned > 0 && (
            <Stat
              tone="attention"
              value={stationsQuestioned}
              label={t('standings.questioned')}
              onPress={showBoard('problem')}
            />
          )}
          {stationsPartial > 0 && <Stat value={stationsPartial} label={t('totals.partial')} />}
        </StatRow>
      )}
      {sample && (
        <Callout
          title={t('totals.sample', {
            counted: formatNumber(sample.counted),
            size: formatNumber(sample.size),
            share: formatPercent(sample.counted / sample.size, 0),
          })}
          text={t(sample.counted < SMALLEST_SAMPLE ? 'totals.tooFew' : 'totals.margin')}
        />
      )}
    </>
  );
}

function Line({ line }) {
  const { t } = useTranslation('polling');
  const estimate = estimateOf(t, line);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{line.name}</Text>
          {line.party ? (
            <Text variant="caption" tone="muted">
              {line.party}
            </Text>
          ) : null}
        </View>
        <View className="items-end">
          <Text variant="heading">{formatNumber(line.votes)}</Text>
          <Text variant="caption" tone="muted">
            {formatPercent(line.share)}
          </Text>
        </View>
      </View>
      <ProgressBar value={line.share} color={line.colour} />
      {estimate && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text tone="muted">{t('columns.sampleShare')}</Text>
          <Text variant="label">{estimate}</Text>
        </View>
      )}
    </Card>
  );
}

export function TotalsView({ scope }) {
  const { t } = useTranslation('counts');
  const query = useCall('getCountTotals', scope, { refetchInterval: MINUTE / 2 });
  const totals = query.data;
  const header = (
    <>
      <ChipRow>
        <ScopeChips scope={scope} />
      </ChipRow>
      {totals && <Progress totals={totals} />}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      items={totals?.totalVotes ? totals.results : []}
      empty={{ icon: 'bar-chart-2', title: t('totals.none') }}
      renderItem={({ item }) => <Line line={item} />}
    />
  );
}
