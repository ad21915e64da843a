import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Empty, IconButton, QueryState, Screen } from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { useVoterPlan } from '@/features/elections/voter-plan';
import { useCall } from '@/lib/query';
import { StationMap } from './station-map';

export function MapScreen() {
  const { t } = useTranslation('stations');
  const { electionId, constituencyId } = useLocalSearchParams();
  const { areaIds } = useVoterPlan();
  const [searching, setSearching] = useState(false);
  const [searches, setSearches] = useState(0);
  // Choosing a constituency from the map must not restart it.
  const [home] = useState(areaIds[0]);
  const query = useCall('getMapStart', { electionId, constituencyId: constituencyId ?? home });
  const start = query.data;

  // A constituency that this election does not have is shown in the election that does.
  function show({ id, setId }) {
    setSearches(searches + 1);
    router.setParams({
      constituencyId: id,
      electionId: setId === start?.election?.setId ? start.election.id : undefined,
    });
  }

  return (
    <Screen
      wide
      scroll={false}
      title={t('map.title')}
      subtitle={start?.election?.title}
      actions={<IconButton icon="search" label={t('map.find')} onPress={() => setSearching(true)} />}
    >
      {start?.bounds ? (
        <StationMap
          key={`${start.election.id}/${start.constituency?.id}/${searches}`}
          {...start}
          onSearch={() => setSearching(true)}
        />
      ) : (
        <View className="p-4">
          <QueryState query={query}>
            {() => (
              <Empty
                icon="map"
                title={t('map.none')}
                text={t('map.noneText')}
                action={{ label: t('map.elections'), href: '/elections' }}
              />
            )}
          </QueryState>
        </View>
      )}
      <AreaPicker title={t('map.find')} open={searching} onClose={() => setSearching(false)} onPick={show} />
    </Screen>
  );
}
