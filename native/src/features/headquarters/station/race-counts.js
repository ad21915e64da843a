import { sheetsAgree } from '@election-platform/contract/count-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Empty, Section, Table, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { CountCard } from './count-card';

function OfficialFigures({ race: { candidates, figures, official } }) {
  const { t } = useTranslation('polling');
  const rows = [
    ...candidates.map(({ id, name }) => ({ name, team: figures.votes[id], official: official.votes[id] })),
    { name: t('columns.spoiltBallots'), team: figures.spoiltBallots, official: official.spoiltBallots },
  ];
  function differenceOf(row) {
    const gap = row.team == null || row.official == null ? 0 : row.official - row.team;
    return gap ? (
      <Text variant="label" tone="danger">{`${gap > 0 ? '+' : ''}${formatNumber(gap)}`}</Text>
    ) : (
      '–'
    );
  }
  const columns = [
    { key: 'name', title: t('columns.name'), flex: 1.8 },
    ...['team', 'official'].map((key) => ({
      key,
      title: t(`columns.${key}`),
      numeric: true,
      render: (row) => row[key] ?? '–',
    })),
    { key: 'difference', title: t('columns.difference'), flex: 1.3, numeric: true, render: differenceOf },
  ];
  return <Table label={t('views.differences')} columns={columns} rows={rows} />;
}

/** A station's counts of one race, newest first, under the official figures once there are some. */
export function RaceCounts({ race, station }) {
  const { t } = useTranslation('counts');
  const [showsEarlier, setShowsEarlier] = useState(false);
  const counts = station.counts.filter(({ constituencyId }) => constituencyId === race.id).reverse();
  const current = counts.filter(({ standing }) => standing !== 'replaced');
  const inForce = current.filter(({ standing }) => !['setAside', 'notChosen'].includes(standing));
  const disputed = current.filter(({ isDisputed }) => isDisputed);

  function cardOf(count) {
    const beside = inForce.filter((other) => other !== count && other.booth === count.booth);
    const isOwn = (other) =>
      other.booth === count.booth && other.senderName === count.senderName && count.senderName;
    // A correction seldom comes with a new photo.
    const { photos } = [count, ...counts.filter(isOwn)].find((each) => each.photos.length) ?? count;
    return (
      <CountCard
        key={count.id}
        {...{ count, photos }}
        ballot={race}
        version={station.version}
        others={beside.filter((other) => !other.isOutside && !sheetsAgree(other, count))}
      />
    );
  }
  return (
    <Section title={t('ofRace', { name: race.name })}>
      {race.outcome === 'counted' && race.official && <OfficialFigures race={race} />}
      {disputed.length > 0 && (
        <Callout
          tone="danger"
          title={t('review.disputed')}
          text={disputed.every(({ canDecide }) => !canDecide) && t('review.higher')}
        />
      )}
      {!counts.length && <Empty compact title={t('review.none')} />}
      {(showsEarlier ? counts : current).map(cardOf)}
      {!showsEarlier && counts.length > current.length && (
        <Button
          small
          variant="quiet"
          label={t('review.earlier', { count: counts.length - current.length })}
          onPress={() => setShowsEarlier(true)}
        />
      )}
    </Section>
  );
}
