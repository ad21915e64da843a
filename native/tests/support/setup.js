import 'react-native-gesture-handler/jestSetup';
import './hermes';

jest.mock('@/lib/api/transport', () => ({
  ...jest.requireActual('@/lib/api/transport'),
  exchange: (...request) => require('./stand-in').exchange(...request),
}));

// What a phone keeps is held outside the module registry, so that it outlives a test's restart of the app.
jest.mock('@react-native-async-storage/async-storage', () => {
  return (global.asyncStorage ??= require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
});
jest.mock('expo-secure-store', () => {
  const keychain = (global.keychain ??= new Map());
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
jest.mock('expo-file-system', () => (global.fileSystem ??= jest.requireActual('expo-file-system')));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => require('./fake-notifications').notifications);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-device', () => ({ isDevice: false }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MapView extends Component {
    // The map takes a while to start, and Android ignores every move until then.
    animateToRegion = (region) => this.started && (this.region = region);
    componentDidMount() {
      setTimeout(() => {
        this.started = true;
        this.props.onMapReady();
      }, 150);
    }
    render = () => this.props.children;
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Geojson: 'Geojson' };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

global.WebSocket = require('./fake-socket').FakeSocket;
