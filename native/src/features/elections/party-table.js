import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Section, Table, Text } from '@/components';
import { formatNumber, formatPercent } from '@/lib/format';
import { useIsWide } from '@/lib/theme';
import { Figures } from './figures';
import { NameCell } from './name-cell';

const PARTIES_AT_FIRST = 6;

/** Parties that have `leading` seats get a column for them. */
export function PartyTable({ parties }) {
  const { t } = useTranslation('elections');
  const [all, setAll] = useState(false);
  const isCounting = parties.some(({ leading }) => leading > 0);
  // A phone has no room for four columns with millions in one.
  const sharesOnly = !useIsWide() && isCounting;
  const leads = {
    key: 'leading',
    title: t('liveResults:leading'),
    flex: 2.2,
    numeric: true,
    render: ({ leading }) => <Text tone="muted">{formatNumber(leading)}</Text>,
  };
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
      title: t(isCounting ? 'liveResults:won' : 'table.seats'),
      flex: 1.7,
      numeric: true,
      render: ({ seats }) => <Text variant="strong">{formatNumber(seats)}</Text>,
    },
    ...(isCounting ? [leads] : []),
    {
      key: 'votes',
      title: t('table.votes'),
      flex: sharesOnly ? 1.9 : 2.4,
      numeric: true,
      render: (party) =>
        sharesOnly ? <Text>{formatPercent(party.share ?? 0)}</Text> : <Figures {...party} />,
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
