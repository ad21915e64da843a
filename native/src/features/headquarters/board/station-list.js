import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, PagedList, Tappable, Text } from '@/components';
import { stationHref } from '../links';
import { CallButton, nameOf, PostingSheet, RemindButton, whereabouts } from '../people';
import { StateBadge } from '../states';

function Lines({ title, detail }) {
  return (
    <View>
      <Text variant="label">{title}</Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function Place({ station: { name, code, constituencyName, registeredVoters, booths, isSampled } }) {
  const { t } = useTranslation('polling');
  const size = registeredVoters
    ? t('board.voters', { count: registeredVoters })
    : booths && t('board.booths', { count: booths });
  return (
    <Lines
      title={name}
      detail={[code, constituencyName, size, isSampled && t('board.sampled')].filter(Boolean).join(' · ')}
    />
  );
}

function People({ people }) {
  const { t } = useTranslation('polling');
  if (!people.length) return null;
  return (
    <Text variant="caption">
      {people.map((person) => [nameOf(t, person), ...whereabouts(t, person)].join(' · ')).join('\n')}
    </Text>
  );
}

function Actions({ teamId, station, onPost }) {
  const { t } = useTranslation('polling');
  if (station.state === 'empty')
    return (
      <IconButton
        icon="user-plus"
        tone="positive"
        label={t('people.postTo', { name: station.name })}
        onPress={() => onPost(station)}
      />
    );
  return (
    <View className="flex-row">
      <RemindButton teamId={teamId} station={station} />
      <CallButton person={station.people.find(({ phone }) => phone)} />
    </View>
  );
}

export function StationList({ scope, query, header, state }) {
  const { t } = useTranslation('polling');
  const [filling, setFilling] = useState(null);
  const actionsOf = (station) => <Actions teamId={scope.teamId} station={station} onPost={setFilling} />;
  const columns = [
    {
      key: 'name',
      title: t('columns.stationName'),
      flex: 3,
      render: (station) => <Place station={station} />,
    },
    {
      key: 'people',
      title: t('people.title'),
      flex: 4,
      minor: true,
      render: ({ people }) => <People people={people} />,
    },
    {
      key: 'state',
      title: t('columns.state'),
      flex: 2.2,
      render: (station) => <StateBadge state={station.state} />,
    },
    { key: 'actions', title: t('board.actions'), flex: 1.3, numeric: true, render: actionsOf },
  ];
  const showEmpty = {
    label: t('board.showEmpty'),
    variant: 'secondary',
    onPress: () => router.setParams({ state: 'empty' }),
  };
  return (
    <>
      <PagedList
        {...{ query, header, columns }}
        label={t('views.board')}
        targetOf={({ id }) => ({ href: stationHref(scope, id) })}
        empty={{
          icon: 'map-pin',
          title: t('board.noMatch'),
          text: t('board.noMatchText'),
          action: state ? undefined : showEmpty,
        }}
        renderItem={({ item }) => (
          <Card padded={false} className="flex-row items-center pe-1">
            <Tappable
              href={stationHref(scope, item.id)}
              className="flex-1 gap-1.5 rounded-2xl py-3 pe-1 ps-4"
            >
              <Place station={item} />
              <People people={item.people} />
              <StateBadge state={item.state} />
            </Tappable>
            {actionsOf(item)}
          </Card>
        )}
      />
      {filling && <PostingSheet teamId={scope.teamId} station={filling} onClose={() => setFilling(null)} />}
    </>
  );
}
