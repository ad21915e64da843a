import { STATION_STATES } from '@election-platform/contract/polling-records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, PagedList, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { countedOf, TallyBar } from '../states';

const PARAMS = { constituency: 'constituencyId', area: 'area', branch: 'branchOf' };

function Summary({ group: { name, tally } }) {
  const { t } = useTranslation('polling');
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {countedOf(t, tally)}
        </Text>
      </View>
      <TallyBar tally={tally} />
    </View>
  );
}

/** The board summed up by `input.by`. A row narrows the board to itself. */
export function BoardGroups({ input, header }) {
  const { t } = useTranslation('polling');
  const query = usePagedCall('listBoardGroups', input);
  const targetOf = ({ id }) => ({
    onPress: () => router.setParams({ [PARAMS[input.by]]: id, layout: 'list', state: undefined }),
  });
  const columns = [
    { key: 'name', title: t('columns.name'), flex: 4, render: (group) => <Summary group={group} /> },
    ...STATION_STATES.map((state) => ({
      key: state,
      title: t(`states.${state}`),
      numeric: true,
      minor: true,
      render: ({ tally }) => tally[state],
    })),
  ];
  const othersOf = ({ tally }) =>
    STATION_STATES.filter((state) => state !== 'counted' && tally[state])
      .map((state) =>
        t('board.stateCount', { state: t(`states.${state}`), number: formatNumber(tally[state]) }),
      )
      .join(' · ');
  return (
    <PagedList
      {...{ query, header, columns, targetOf }}
      label={t(`board.layouts.${input.by}`)}
      empty={{ icon: 'map-pin', title: t('board.noMatch') }}
      renderItem={({ item }) => (
        <Card {...targetOf(item)}>
          <Summary group={item} />
          {othersOf(item) ? (
            <Text variant="caption" tone="muted">
              {othersOf(item)}
            </Text>
          ) : null}
        </Card>
      )}
    />
  );
}
