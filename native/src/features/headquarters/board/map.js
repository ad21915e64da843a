import { boundsAround } from '@election-platform/contract/geo';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, Card, Empty, QueryState, Row, Sheet } from '@/components';
import { GeoMap } from '@/components/map';
import { useOverview } from '@/features/elections/use-overview';
import { useCall } from '@/lib/query';
import { useColors } from '@/lib/theme';
import { stationHref } from '../links';
import { PostingSheet } from '../people';
import { colorOfState, StateBadge } from '../states';
import { ViewBody } from '../view-body';

const LEAST_MARGIN = 0.01;
const within = (limit, value) => Math.max(-limit, Math.min(limit, value));
const boxOf = ([west, south, east, north]) => ({
  west: within(180, west),
  south: within(90, south),
  east: within(180, east),
  north: within(90, north),
});

function boundsOf(pins) {
  const [west, south, east, north] = boundsAround(pins.map(({ lng, lat }) => [lng, lat]));
  const margin = Math.max(LEAST_MARGIN, (east - west) / 8, (north - south) / 8);
  return [west - margin, south - margin, east + margin, north + margin];
}

function Pins({ filters, whole, onPress }) {
  const { t } = useTranslation('polling');
  const colors = useColors();
  const [box, setBox] = useState(null);
  // Pins come and go all day, and the map must stay where it was put.
  const [bounds] = useState(() => boundsOf(whole.pins));
  const byView = Boolean(whole.merged && box);
  const inView = useCall(
    'getBoardPins',
    { ...filters, ...box },
    { enabled: byView, persist: false, placeholderData: keepPreviousData },
  ).data;
  const outlines = useOverview(filters.electionId, { outlines: true }).areas;
  const areas = useMemo(
    () => outlines.map((area) => ({ ...area, fill: colors.mapEmpty })),
    [outlines, colors],
  );
  const shown = ((byView && inView) || whole).pins;
  const pins = useMemo(
    () =>
      shown.map((pin) => ({
        ...pin,
        color: colorOfState(colors, pin.state),
        urgent: ['problem', 'disputed'].includes(pin.state),
      })),
    [shown, colors],
  );
  return (
    <GeoMap
      label={t('board.layouts.map')}
      height={Math.max(320, useWindowDimensions().height - 330)}
      {...{ areas, pins, bounds }}
      onViewChange={(view) => setBox(boxOf(view))}
      onPressPin={(_pin, atSpot) => onPress(atSpot)}
    />
  );
}

export function BoardMap({ filters, header }) {
  const { t } = useTranslation('polling');
  const query = useCall('getBoardPins', filters, { persist: false });
  const [pressed, setPressed] = useState([]);
  const [filling, setFilling] = useState(null);
  function close() {
    setFilling(null);
    setPressed([]);
  }
  return (
    <ViewBody>
      {header}
      <QueryState query={query}>
        {(whole) =>
          whole.pins.length ? (
            <Pins key={JSON.stringify(filters)} {...{ filters, whole }} onPress={setPressed} />
          ) : (
            <Empty icon="map" title={t('board.noMatch')} />
          )
        }
      </QueryState>
      <Sheet open={pressed.length > 0} onClose={close} title={t('teams:station')}>
        {pressed.map((station) => (
          <Card key={station.id} padded={false}>
            <Row
              label={station.name}
              right={<StateBadge state={station.state} />}
              href={stationHref(filters, station.id)}
              onPress={close}
            />
            <Button
              small
              icon="user-plus"
              className="px-4 pb-4"
              label={t('people.post')}
              onPress={() => setFilling(station)}
            />
          </Card>
        ))}
        {filling && <PostingSheet teamId={filters.teamId} station={filling} onClose={close} />}
      </Sheet>
    </ViewBody>
  );
}
