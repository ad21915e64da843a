import { boundsAround } from '@election-platform/contract/geo';
import { LIMITS } from '@election-platform/contract/limits';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, toast } from '@/components';
import { GeoMap } from '@/components/map';
import { useOverview } from '@/features/elections/use-overview';
import { api, errorMessage } from '@/lib/api';
import { useCall, usePagedCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { MapPanel } from './map-panel';
import { StationSheet } from './station-sheet';
import { useNearMe } from './use-near-me';
import { useStationPins } from './use-station-pins';

const NEAREST_IN_VIEW = 3;
const SAME_SPOT = 1e-5;

const around = (places) => boundsAround(places.map(({ lng, lat }) => [lng, lat]));
const isAt = (pin) => (station) =>
  Math.abs(station.lat - pin.lat) < SAME_SPOT && Math.abs(station.lng - pin.lng) < SAME_SPOT;

/** The chosen constituency as the map draws it: simplified at once, and exact when that arrives. */
function useSelectedArea(selected, areas) {
  const outline = areas.find(({ id }) => id === selected?.id);
  const exact = useCall(
    'getBoundary',
    { constituencyId: outline?.id },
    { enabled: Boolean(outline), staleTime: 'static', persist: false },
  ).data?.geometry;
  return useMemo(() => outline && { ...outline, geometry: exact ?? outline.geometry }, [outline, exact]);
}

export function StationMap({ election, constituency: start, bounds, onSearch }) {
  const { t } = useTranslation('stations');
  const wide = useIsWide();
  const { areas } = useOverview(election.id);
  const { pins, onViewChange } = useStationPins(election.id);
  const nearMe = useNearMe(election.id);
  const [selected, setSelected] = useState(start);
  const [camera, setCamera] = useState({ bounds, moves: 0 });
  const [station, setStation] = useState(null);
  const [atPin, setAtPin] = useState(null);
  const selectedArea = useSelectedArea(selected, areas);
  const listed = usePagedCall(
    'listStations',
    { constituencyId: selected?.id, limit: 100 },
    { enabled: Boolean(selected) },
  );
  const own = useMemo(
    () => listed.items.map((item) => ({ ...item, constituencyName: selected?.name })),
    [listed.items, selected],
  );
  const moveTo = (next) => setCamera(({ moves }) => ({ bounds: next, moves: moves + 1 }));

  function select(constituency) {
    setSelected(constituency);
    setAtPin(null);
    nearMe.clear();
  }

  async function goNearMe() {
    const { position, constituency, stations = [] } = await nearMe.find();
    setAtPin(null);
    setSelected(position ? (constituency ?? selected) : start);
    moveTo(position ? around([position, ...stations.slice(0, NEAREST_IN_VIEW)]) : bounds);
  }

  // A pin holds only its place. Its stations may be in the list already, which also serves offline.
  async function openPins(pin, together) {
    const count = together.reduce((sum, other) => sum + other.count, 0);
    const known = own.filter((item) => together.some((other) => isAt(other)(item)));
    const input = {
      electionId: election.id,
      lat: pin.lat,
      lng: pin.lng,
      limit: Math.min(count, LIMITS.pageItems),
    };
    const failed = (error) => void toast(errorMessage(error), 'attention');
    const found =
      known.length === count ? known : (await api.listNearestStations(input).catch(failed))?.items;
    const stations = found?.map(({ metres, ...item }) => item) ?? [];
    if (stations.length === 1) setStation(stations[0]);
    else if (stations.length > 1) setAtPin(stations);
  }

  function openFromList(item) {
    setStation(item);
    if (item.lat !== null && !nearMe.near?.position) moveTo(around([item]));
  }

  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <View style={{ flex: wide ? 1.6 : 1 }}>
        <GeoMap
          label={t('map.label')}
          {...{ areas, selectedArea, pins, onViewChange }}
          bounds={camera.bounds}
          fitKey={camera.moves}
          me={nearMe.near?.position}
          selectedPin={station?.lat == null ? null : station}
          onPressArea={select}
          onPressPin={openPins}
        >
          <Button
            small
            icon="crosshair"
            label={t('map.nearMe')}
            busy={nearMe.busy}
            onPress={goNearMe}
            className="absolute bottom-3 end-3"
          />
        </GeoMap>
      </View>
      <View className="flex-1">
        <MapPanel
          {...{ election, selected, listed, own, atPin, onSearch }}
          near={nearMe.near}
          onFind={goNearMe}
          onOpen={openFromList}
        />
      </View>
      {station && <StationSheet election={election} station={station} onClose={() => setStation(null)} />}
    </View>
  );
}
