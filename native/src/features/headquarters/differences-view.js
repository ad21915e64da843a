import { MINUTE } from '@election-platform/contract/limits';
import { useTranslation } from 'react-i18next';
import { ChipRow, Fact, FeedRow, PagedList, StatusBadge, Table, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { stationHref } from './links';
import { ScopeChips } from './scope-chips';

const RACES_SHOWN = 5;

function Races({ races }) {
  const { t } = useTranslation('counts');
  const couldDecide = ({ size, winningMargin }) => winningMargin !== null && size >= winningMargin;
  const columns = [
    { key: 'name', title: t('polling:columns.constituencyName'), flex: 1.5 },
    {
      key: 'size',
      title: t('differences.sum'),
      numeric: true,
      render: (race) => (
        <Text variant="strong" tone={couldDecide(race) ? 'danger' : 'ink'}>
          {formatNumber(race.size)}
        </Text>
      ),
    },
    {
      key: 'margin',
      title: t('differences.margin'),
      numeric: true,
      render: ({ winningMargin }) => winningMargin ?? '–',
    },
  ];
  return (
    <Table
      label={t('differences.sum')}
      columns={columns}
      rows={races.slice(0, RACES_SHOWN)}
      rowKey={({ id }) => id}
    />
  );
}

export function DifferencesView({ scope }) {
  const { t } = useTranslation('counts');
  // Official figures arrive with no word to the team.
  const query = usePagedCall('listCountDifferences', { ...scope, limit: 50 }, { refetchInterval: MINUTE });
  const { races = [], stationsCompared } = query.firstPage ?? {};
  const linesOf = ({ lines }) =>
    lines
      .map(({ name, team, official }) =>
        t('differences.line', {
          name: name ?? t('spoiltBallots'),
          team: formatNumber(team),
          official: formatNumber(official),
        }),
      )
      .join('\n');
  const columns = [
    { key: 'stationName', title: t('polling:columns.stationName'), flex: 2 },
    { key: 'constituencyName', title: t('polling:columns.constituencyName'), flex: 1.5, minor: true },
    { key: 'lines', title: t('differences.lines'), flex: 3, minor: true, render: linesOf },
    { key: 'size', title: t('differences.sum'), numeric: true },
  ];
  const header = (
    <>
      <ChipRow>
        <ScopeChips scope={scope} />
      </ChipRow>
      {races.length > 0 && <Races races={races} />}
      {query.firstPage && (
        <Fact icon="columns" text={t('differences.compared', { count: stationsCompared })} />
      )}
    </>
  );
  return (
    <PagedList
      {...{ query, header, columns }}
      label={t('polling:views.differences')}
      keyExtractor={({ stationId, constituencyId }) => stationId + constituencyId}
      targetOf={({ stationId }) => ({ href: stationHref(scope, stationId) })}
      empty={{ icon: 'check-circle', title: t('differences.none'), text: t('differences.noneText') }}
      renderItem={({ item }) => (
        <FeedRow
          title={item.stationName}
          meta={item.constituencyName}
          detail={linesOf(item)}
          href={stationHref(scope, item.stationId)}
        >
          <StatusBadge tone="danger" label={t('mine.total', { count: item.size })} />
        </FeedRow>
      )}
    />
  );
}
