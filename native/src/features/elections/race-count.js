import { kindOfLine } from '@election-platform/contract/ballot-rules';
import { placeIdOf } from '@election-platform/contract/election-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, FeedRow, MenuGroup, PagedList, ProgressBar, Row, Sheet, Text } from '@/components';
import { formatDateTime, formatNumber } from '@/lib/format';
import { usePagedCall } from '@/lib/query';

const NAMES_PER_STEP = 3;

function leadOf(t, { results, seats }) {
  const people = results.filter(({ name }) => kindOfLine(name) !== 'none');
  const chaser = people[seats]?.votes ?? 0;
  const ahead = people.filter(({ votes }) => votes > chaser);
  if (!ahead.length) return t('count.level');
  const names = ahead.map(({ name }) => name).join(', ');
  return seats > 1
    ? t('count.ahead', { names })
    : t('count.leads', { name: names, count: ahead[0].votes - chaser });
}

/** Where a count stands while it is provisional. */
export function CountSoFar({ race }) {
  const { t } = useTranslation('results');
  const { stationsCounted: count, stationCount: total, figuresAt } = race;
  const stations = count > 0 && t(count <= total ? 'count.stationsOf' : 'count.stations', { count, total });
  return (
    <Callout tone="attention" title={t('count.title')} aria-live="polite">
      <Text variant="strong">{leadOf(t, race)}</Text>
      {stations && count <= total && <ProgressBar value={count / total} label={stations} />}
      <Text>{[stations, t('count.notFinal')].filter(Boolean).join(' ')}</Text>
      <Text variant="caption" tone="muted">
        {t('updated', { time: formatDateTime(figuresAt) })}
      </Text>
    </Callout>
  );
}

function Steps({ race: { constituency, results } }) {
  const { t } = useTranslation('results');
  const steps = usePagedCall('listCountSteps', { constituencyId: constituency.id }, { persist: false });
  const leaders = (votes) =>
    results
      .filter(({ id }) => votes[id] != null)
      .sort((a, b) => votes[b.id] - votes[a.id])
      .slice(0, NAMES_PER_STEP)
      .map(({ id, name }) => `${name} ${formatNumber(votes[id])}`);
  const row = ({ item: { votes, stationsCounted: count, createdAt } }) => (
    <FeedRow
      title={formatDateTime(createdAt)}
      meta={count ? t('steps.stations', { count }) : null}
      detail={leaders(votes).join(' · ')}
    />
  );
  return <PagedList query={steps} renderItem={row} />;
}

/** The stations behind a race's totals, and the steps by which they came. */
export function CountDetails({ race }) {
  const { t } = useTranslation('results');
  const [open, setOpen] = useState(false);
  const { constituency, atStations, stationCount, stage, hasSteps } = race;
  const elsewhere = stage === 'final' && atStations?.votesElsewhere;
  const surplus = atStations?.stations < stationCount ? 'unreported' : 'elsewhere';
  const gap = elsewhere < 0 ? 'fewer' : surplus;
  return (
    <>
      <MenuGroup title={t('where.title')}>
        {atStations && (
          <Row
            icon="map-pin"
            label={t('where.stations', { count: atStations.stations })}
            hint={
              atStations.spoiltBallots === null
                ? null
                : t('station.spoilt', { count: atStations.spoiltBallots })
            }
            value={formatNumber(atStations.votes)}
            href={`/constituencies/${placeIdOf(constituency)}/stations`}
          />
        )}
        {Boolean(elsewhere) && (
          <Row
            icon="mail"
            label={t(`where.${gap}`)}
            hint={t(`where.${gap}Hint`)}
            value={formatNumber(Math.abs(elsewhere))}
          />
        )}
        {hasSteps && <Row icon="clock" label={t('steps.title')} onPress={() => setOpen(true)} />}
      </MenuGroup>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('steps.title')} scroll={false}>
        <Steps race={race} />
      </Sheet>
    </>
  );
}
