import { electionStatus } from '@election-platform/contract/election-rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import { DateInput } from '@/components/fields/date-input';
import { WebPage } from '@/features/news/web-page';
import { formatDay } from '@/lib/format';

jest.mock('@/components/icon', () => ({ Icon: () => null, IconDisc: () => null }));

const EVENING = new Date(2030, 4, 1, 23, 30);

/** Answers whichever picker is open. Both call back with an event and then the date. */
function pick(date) {
  const { onValueChange } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}

function openPicker(props) {
  const onChange = jest.fn();
  render(<DateInput label="Due" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByLabelText(/^Due/));
  return onChange;
}

test('a picked date is the day on the phone’s calendar, even late in the evening', () => {
  const onChange = openPicker({ value: '2030-04-01' });
  pick(EVENING);
  expect(onChange.mock.calls).toEqual([['2030-05-01']]);
});

test('a date with a time takes one picker on iOS, and two in turn on Android', () => {
  const onChange = openPicker({ value: '2030-04-01T10:00:00.000Z', withTime: true });
  if (Platform.OS === 'android') {
    const day = new Date(2030, 4, 1, 10);
    pick(day);
    expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: day });
  }
  pick(EVENING);
  expect(onChange.mock.calls).toEqual([[EVENING.toISOString()]]);
});

test('an election in a zone that this phone has never heard of still shows its dates', () => {
  const timeZone = 'Europe/Renamed';
  expect(formatDay(EVENING, { timeZone })).toBe(formatDay('2030-05-01'));
  expect(electionStatus({ date: '2030-05-09', timeZone }, EVENING)).toBe('upcoming');
});

test('an article can follow web links, but opens no other app and gets no camera', () => {
  render(<WebPage url="https://news.example.org/a" />);
  const { props } = screen.UNSAFE_getByType(WebView);
  const load = jest.fn();
  const ask = createOnShouldStartLoadWithRequest(
    load,
    props.originWhitelist,
    props.onShouldStartLoadWithRequest,
  );
  for (const url of ['https://news.example.org/b', 'tel:123', 'electionplatform://settings'])
    ask({ nativeEvent: { url } });

  expect(load.mock.calls.map(([allowed]) => allowed)).toEqual([true, false, false]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  expect(props).toMatchObject(
    Platform.select({
      ios: { mediaCapturePermissionGrantType: 'deny' },
      android: { javaScriptEnabled: false },
    }),
  );
});

test('an article that will not load is offered in the phone’s browser', () => {
  Linking.openURL.mockResolvedValue();
  render(<WebPage url="https://news.example.org/a" />);
  fireEvent(screen.UNSAFE_getByType(WebView), 'error');
  fireEvent.press(screen.getByText('Open in the browser'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://news.example.org/a');
});
