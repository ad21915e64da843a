import { calls } from '@election-platform/contract/calls';
import Constants from 'expo-constants';
import { fireEvent, render, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { GeoMap } from '@/components/map';
import { fitView, toScreen, toWorld } from '@/components/map/camera';
import { frameOf, holds, labelsOf, PATH_STEP, pathOf } from '@/components/map/shapes';
import { SvgMap } from '@/components/map/svg-map';
import { queryClient } from '@/lib/query';
import { launch, settle, signIn } from './support/app';
import { fixtureFor } from './support/fixtures';
import { wipePhone } from './support/phone';
import { standIn } from './support/stand-in';

jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: async () => ({ granted: false }) }));

const HOME = [10, 20, 11, 21];

async function openMapDenied({ androidMaps }) {
  Constants.expoConfig.extra = { ...Constants.expoConfig.extra, androidMaps };
  const session = await signIn();
  const start = fixtureFor(calls.getMapStart.output);
  standIn.getMapStart.mockResolvedValue({
    ...start,
    bounds: HOME,
    constituency: { ...start.constituency, name: 'Westfield' },
  });
  await launch('/map');
  fireEvent(screen.getByLabelText(/^Map of constituencies/), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  fireEvent.press(screen.getByText('Near me'));
  await settle();

  expect(standIn.getMapStart.mock.calls[0][0].constituencyId).toBe(session.user.constituencyId);
  expect(screen.getByText('Your location is not available, so the map shows Westfield.')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
}

function expectPhoneMapOnHome() {
  const { region } = screen.UNSAFE_getByType(MapView).instance;
  expect([region.longitude, region.latitude]).toEqual([expect.closeTo(10.5, 1), expect.closeTo(20.5, 1)]);
}

beforeEach(wipePhone);
afterEach(() => queryClient.clear());

test('Acceptance check 10: with location denied, the phone’s map centres on the home constituency', async () => {
  await openMapDenied({ androidMaps: true });
  expectPhoneMapOnHome();
});

test('Acceptance check 10: without a Google key, Android draws it as SVG and iOS is unchanged', async () => {
  await openMapDenied({ androidMaps: false });
  if (Platform.OS === 'ios') return expectPhoneMapOnHome();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  return expect(screen.UNSAFE_getByType(SvgMap).props.bounds).toEqual(HOME);
});

test('on the phone’s map, a tap on a town chooses it and not the constituency around it', () => {
  Constants.expoConfig.extra = { ...Constants.expoConfig.extra, androidMaps: true };
  const ring = (from, to) => [
    [from, from],
    [to, from],
    [to, to],
    [from, to],
    [from, from],
  ];
  const areas = [
    { id: 'outer', geometry: { type: 'Polygon', coordinates: [ring(0, 3), ring(1, 2)] } },
    { id: 'town', geometry: { type: 'Polygon', coordinates: [ring(1, 2)] } },
  ];
  const onPressArea = jest.fn();
  render(<GeoMap label="Map" areas={areas} onPressArea={onPressArea} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
  for (const at of [1.5, 0.5, 9])
    fireEvent.press(screen.UNSAFE_getByType(MapView), {
      nativeEvent: { coordinate: { latitude: at, longitude: at } },
    });
  expect(onPressArea.mock.calls.map(([area]) => area.id)).toEqual(['town', 'outer']);
});

test('a country across the 180th meridian is drawn in one piece, and can be tapped on both sides', () => {
  const size = { width: 400, height: 400 };
  const view = fitView([179, -17, -179, -16], size);
  const ring = (west) => [
    [
      [west, -17],
      [west + 1, -17],
      [west + 1, -16],
      [west, -16],
      [west, -17],
    ],
  ];
  const geometry = { type: 'MultiPolygon', coordinates: [ring(179), ring(-180)] };
  const rings = [...pathOf(geometry, frameOf(view, size)).matchAll(/M(\S+) \S+l(\S+)/g)];
  const edges = rings.map(([, west, width]) => [Number(west), Number(west) + Number(width)]);
  expect(edges.flat().map((x) => x * PATH_STEP)).toEqual([24, 200, 200, 376]);
  for (const lng of [179.5, -179.5])
    expect(holds(geometry, toWorld(view, size, toScreen(view, size, { lng, lat: -16.5 })))).toBe(true);
});

test('an area’s name moves out from under a pin', () => {
  const size = { width: 400, height: 400 };
  const geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 1],
        [0, 0],
      ],
    ],
  };
  const frame = frameOf(fitView([0, 0, 1, 1], size), size);
  const labelAmong = (pins) => labelsOf([{ id: 'hendon', label: 'Hendon', geometry }], frame, pins)[0];

  expect(labelAmong([]).y).toBeCloseTo(200);
  expect(labelAmong([{ x: 200, y: 200 }]).y).toBeGreaterThan(230);
});
