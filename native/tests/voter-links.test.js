import { Linking, Platform } from 'react-native';
import { layOutSeats } from '@/features/live-results/seat-layout';
import { openInMaps } from '@/lib/share';
import { launch, press } from './support/app';
import { wipePhone } from './support/phone';

beforeEach(async () => {
  await wipePhone();
  Linking.openURL.mockReset().mockResolvedValue();
});

const opened = () => Linking.openURL.mock.calls.flat();

test('a station opens in the phone’s own maps, by its position or else its address', async () => {
  await openInMaps({ name: 'A & B Hall', lat: 1.5, lng: -2.5 });
  await openInMaps({ name: 'Hall', address: '1 Mill Lane', lat: null, lng: null });
  const expected = {
    ios: [
      'https://maps.apple.com/?q=A%20%26%20B%20Hall&ll=1.5,-2.5',
      'https://maps.apple.com/?q=1%20Mill%20Lane',
    ],
    android: ['geo:1.5,-2.5?q=1.5,-2.5', 'geo:0,0?q=1%20Mill%20Lane'],
  };
  expect(opened()).toEqual(expected[Platform.OS]);
});

test('an iPhone opens the calendar’s address, where Android saves its file', async () => {
  await launch('/vote/dates');
  await press('Add to my calendar');
  expect(opened()).toEqual(Platform.OS === 'ios' ? [expect.stringMatching(/^http.*\/dates\.ics\?/)] : []);
});

test.each([2, 16, 17, 24, 151, 650])('a half-circle of %i seats has a shape for each', (total) => {
  const { groups } = layOutSeats([{ count: 1 }, { count: 0 }, { count: total - 1 }]);
  expect(groups.map(({ path }) => path.match(/M/g).length)).toEqual([1, total - 1]);
  expect(groups[1].path).not.toContain('NaN');
});
