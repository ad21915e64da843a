import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ProgressBar, Section, Stat, StatRow, Table, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { Figures, TurnoutStat } from './figures';
import { NameCell } from './name-cell';
import { WinnersMap } from './winners-map';

const PARTIES_AT_FIRST = 6;

function PartyTable({ parties }) {
  const { t } = useTranslation('elections');
  const [all, setAll] = useState(false);
  const columns = [
    {
      key: 'name',
      title: t('table.party'),
      flex: 4,
      render: (party) => (
        <NameCell name={party.id ? party.name : t('noParty')} href={party.id && `/parties/${party.id}`}>
          <ProgressBar value={party.share} color={party.colour} />
        </NameCell>
      ),
    },
    {
      key: 'seats',
      title: t('table.seats'),
      flex: 1.2,
      numeric: true,
      render: ({ seats }) => <Text variant="strong">{formatNumber(seats)}</Text>,
    },
    {
      key: 'votes',
      title: t('table.votes'),
      flex: 2.4,
      numeric: true,
      render: (party) => <Figures {...party} />,
    },
  ];
  return (
    <Section title={t('national.parties')}>
      <Table
        label={t('national.parties')}
        columns={columns}
        rows={all ? parties : parties.slice(0, PARTIES_AT_FIRST)}
      />
      {parties.length > PARTIES_AT_FIRST && (
        <Button
          small
          variant="quiet"
          label={t(all ? 'national.fewer' : 'national.all', { count: parties.length })}
          onPress={() => setAll(!all)}
        />
      )}
    </Section>
  );
}

export function NationalResults({ election: { id, summary }, onList }) {
  const { t } = useTranslation('elections');
  const { parties, constituencyCount: total, declaredCount, turnoutCount } = summary;
  const seats = parties.reduce((sum, party) => sum + party.seats, 0);
  const gaps = [
    declaredCount < total && t('national.declared', { count: declaredCount, total }),
    turnoutCount > 0 && turnoutCount < total && t('national.turnoutCovers', { count: turnoutCount, total }),
  ].filter(Boolean);
  return (
    <>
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
