import { hasTrailingWinner } from '@election-platform/contract/ballot-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, ProgressBar, Section, Stat, StatRow, StatusBadge, Table, Text } from '@/components';
import { DonutChart } from '@/components/charts';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';
import { Ballot } from './ballot';
import { Figures, TurnoutStat } from './figures';
import { NameCell } from './name-cell';
import { CountDetails, CountSoFar } from './race-count';
import { Corrections, PreviousRace } from './race-history';

const SLICES = 6;

function Verdict({ race }) {
  const { t } = useTranslation('elections');
  const { election, constituency, stage, outcome, results } = race;
  if ([election, constituency].some(({ schedule }) => schedule === 'cancelled'))
    return race.totalVotes > 0 && <Callout text={t('results:count.cancelled')} />;
  if (stage === 'provisional') return <CountSoFar race={race} />;
  if (outcome === 'awaited') {
    const wasHeld =
      election.status === 'past' &&
      election.schedule === 'scheduled' &&
      constituency.schedule === 'scheduled';
    return wasHeld && <Callout title={t('standing.awaited')} text={t('detail.awaited')} />;
  }
  if (outcome === 'tied' || outcome === 'counted') {
    return <Callout tone="attention" title={t(`race.${outcome}.title`)} text={t(`race.${outcome}.text`)} />;
  }
  const winners = outcome === 'unopposed' ? results : results.filter(({ isWinner }) => isWinner);
  const names = winners.map(({ name, party }) => (party ? `${name} (${party})` : name)).join('\n');
  return (
    <Callout tone="positive" title={t(`race.${outcome}`, { count: winners.length })}>
      <Text variant="strong">{names}</Text>
      {hasTrailingWinner(results) && <Text>{t('race.trails')}</Text>}
    </Callout>
  );
}

function CandidateCell({ name, party, colour, share, isWinner, candidateProfileId, votes, stationVotes }) {
  const { t } = useTranslation('elections');
  return (
    <NameCell name={name} href={candidateProfileId && `/profiles/${candidateProfileId}`}>
      {(party || isWinner) && (
        <View className="-mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {party && (
            <Text variant="caption" tone="muted" className="shrink">
              {party}
            </Text>
          )}
          {isWinner && <StatusBadge tone="positive" icon="check" label={t('race.elected')} />}
        </View>
      )}
      <ProgressBar value={share} color={colour} />
      {stationVotes != null && stationVotes !== votes && (
        <Text variant="caption" tone="muted">
          {t('results:where.candidate', { count: stationVotes })}
        </Text>
      )}
    </NameCell>
  );
}

function ShareChart({ results, totalVotes }) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  const shown = results.length > SLICES ? results.slice(0, SLICES - 1) : results;
  // Slices of one colour could not be told apart, so a race without parties takes the chart's own colours.
  const byParty = results.some(({ party }) => party);
  const rows = shown.map(({ name, votes, colour }) => ({
    label: name,
    value: votes ?? 0,
    ...(byParty && { color: colour }),
  }));
  const others = totalVotes - rows.reduce((sum, { value }) => sum + value, 0);
  if (others) rows.push({ label: t('race.others'), value: others, color: colors.disabled });
  return (
    <Section title={t('race.share')}>
      <DonutChart
        label={t('race.share')}
        table={false}
        rows={rows}
        centre={{ value: formatNumber(totalVotes), label: t('figures.votes') }}
      />
    </Section>
  );
}

function Count({ race }) {
  const { t } = useTranslation('elections');
  const colors = useColors();
  const isProvisional = race.stage === 'provisional';
  const title = t(isProvisional ? 'results:count.table' : 'race.result');
  const { otherVotes: votes, totalVotes } = race;
  const unlisted = votes
    ? [{ id: 'others', name: t('results:others'), votes, share: votes / totalVotes, colour: colors.faint }]
    : [];
  const columns = [
    { key: 'rank', title: t('table.rank'), flex: 0.6 },
    {
      key: 'name',
      title: t('table.candidate'),
      flex: 5.5,
      render: (result) => <CandidateCell {...result} />,
    },
    {
      key: 'votes',
      title: t('table.votes'),
      flex: 2.2,
      numeric: true,
      render: (result) => <Figures {...result} />,
    },
  ];
  return (
    <>
      <StatRow>
        {isProvisional ? (
          <Stat value={race.totalVotes} label={t('results:count.soFar')} />
        ) : (
          <TurnoutStat turnout={race.turnout} />
        )}
        {race.majority !== null && (
          <Stat value={race.majority} label={t(race.seats > 1 ? 'figures.lastSeat' : 'figures.majority')} />
        )}
        {race.seats > 1 && <Stat value={race.seats} label={t('table.seats')} />}
      </StatRow>
      <Section title={title}>
        <Table
          label={title}
          columns={columns}
          rows={[...race.results, ...unlisted]}
          rowKey={({ id }) => id}
        />
      </Section>
      <ShareChart {...race} />
    </>
  );
}

export function RaceResults({ race }) {
  return (
    <>
      <Verdict race={race} />
      {race.totalVotes > 0 ? (
        <Count race={race} />
      ) : (
        <Ballot constituency={race.constituency} candidates={race.results} />
      )}
      <CountDetails race={race} />
      <PreviousRace race={race} />
      <Corrections corrections={race.corrections} />
    </>
  );
}
