import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { errorMessage } from '@/lib/api';
import { downloadCall, pickDocuments } from '@/lib/files';
import { forgetCachedFiles } from '@/lib/files/device-files';
import '@/lib/i18n';
import { currentPosition } from '@/lib/location';
import { pickPhotos } from '@/lib/photos';
import { startSession } from '@/lib/session';
import { composeMessage, openWebPage, shareLink } from '@/lib/share';
import { pickedPhoto, sessionOf } from './support/phone';

jest.mock('expo-document-picker');
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

test('picked photos are cut to the limit and shrunk along their longer side, never enlarged', async () => {
  const resize = jest.fn();
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release() {} };
  ImageManipulator.manipulate = () => ({ resize, renderAsync: async () => image, release() {} });
  const sizes = [
    [4000, 3000],
    [3000, 4000],
    [640, 480],
    [5000, 100],
  ];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: sizes.map(([width, height]) => ({ width, height })),
  });

  expect(await pickPhotos({ limit: 3 })).toMatchObject(Array(3).fill({ uri: 'file:///small.jpg' }));
  expect(resize.mock.calls).toEqual([[{ width: 1280 }], [{ height: 1280 }]]);
});

test('backing out of a picker gives nothing, and a refused camera says what to do', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect([await pickPhotos(), await pickDocuments()]).toEqual([[], []]);
  expect(await pickPhotos({ source: 'camera' }).catch(errorMessage)).toMatch(/Allow the camera/);
});

test('on Android 9, refusing storage for the camera says what to do too', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({ code: 'camera_denied' });
});

test('a picked document is ready to upload', async () => {
  const { uri } = pickedPhoto('name,serialNo');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'voters.csv', mimeType: 'text/csv' }] });
  expect(await pickDocuments()).toEqual([{ uri, name: 'voters.csv', type: 'text/csv', size: 13 }]);
});

test('a download is fetched as the user, offered through the share sheet, and not left for the next user', async () => {
  await startSession(sessionOf('Ada'));
  const headers = new Map([['Content-Type', 'text/csv; charset=utf-8']]);
  global.fetch = jest.fn(async () => ({
    ok: true,
    headers,
    arrayBuffer: async () => Uint8Array.of(97, 44, 98).buffer,
  }));
  await downloadCall('openApi', {}, 'Ward 1/2.csv');

  const [uri, options] = shareAsync.mock.calls[0];
  expect(fetch.mock.calls[0][1].headers).toEqual({
    'Accept-Language': 'en',
    Authorization: 'Bearer token-of-Ada',
  });
  expect([await new File(uri).text(), options]).toEqual(['a,b', { mimeType: 'text/csv' }]);

  await forgetCachedFiles();
  expect(new File(uri).exists).toBe(false);
});

test('location gives a recent fix, and nothing when it is denied or never comes', async () => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 1, longitude: 2 } });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await currentPosition()).toBeNull();
  expect(await currentPosition()).toEqual({ lat: 1, lng: 2 });
  const indoors = currentPosition();
  await jest.advanceTimersByTimeAsync(8000);
  expect(await indoors).toBeNull();
});

test('a position taken without asking shows neither a prompt nor Android’s settings dialog', async () => {
  Location.requestForegroundPermissionsAsync.mockClear();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await currentPosition({ ask: false })).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test("messages and shared links take this platform's form, and only web pages are opened", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const share = jest.spyOn(Share, 'share').mockResolvedValue();
  await composeMessage({ phone: '+44 7400 123456', body: 'Join & help' });
  await shareLink({ path: '/complaints/1', title: 'No water' });

  expect(await openWebPage('intent://elsewhere')).toBe(false);
  expect(openURL.mock.calls).toEqual([
    [`sms:+447400123456${Platform.select({ ios: '&', android: '?' })}body=Join%20%26%20help`],
  ]);
  expect(share.mock.calls[0][0][Platform.select({ ios: 'url', android: 'message' })]).toMatch(
    /http.*\/complaints\/1$/,
  );
});
