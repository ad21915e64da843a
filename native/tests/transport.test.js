import { calls } from '@election-platform/contract/calls';

const { exchange } = jest.requireActual('@/lib/api/transport');

jest.mock('expo-constants', () => ({
  expoConfig: { version: '2.3.4', extra: { apiUrl: 'https://vote.example.org/api' } },
}));

let request;

// React Native's own FormData, since it decides what the phone's networking is handed.
beforeEach(() => {
  global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  global.XMLHttpRequest = function () {
    request = { headers: {}, upload: {}, status: 200, responseText: '{"ok":true}', ends: 'onload' };
    return Object.assign(request, {
      open: (method, url) => Object.assign(request, { method, url }),
      setRequestHeader: (name, value) => (request.headers[name] = value),
      getResponseHeader: () => null,
      send(body) {
        request.body = body;
        request.upload.onprogress?.({ loaded: 1, total: 4 });
        queueMicrotask(() => request[request.ends]());
      },
    });
  };
});

test('a read goes to the configured server with its path, query, token and a deadline', async () => {
  const reply = await exchange(
    calls.getMedia,
    { mediaId: 'a/b', small: true, cursor: null },
    { token: 'secret' },
  );

  expect(reply).toMatchObject({ status: 200, body: { ok: true } });
  expect(request).toMatchObject({
    url: 'https://vote.example.org/api/media/a%2Fb?small=true',
    headers: { Authorization: 'Bearer secret' },
    timeout: 12_000,
  });
});

test('an upload streams the file from disk, leaves out empty fields and reports progress', async () => {
  const onProgress = jest.fn();
  const file = { uri: 'file:///cache/proof', name: 'proof' };
  await exchange(calls.uploadMedia, { id: null, purpose: 'proof', file }, { onProgress });

  expect(request.body.getParts()).toMatchObject([
    { fieldName: 'purpose', string: 'proof' },
    { fieldName: 'file', uri: file.uri, headers: { 'content-type': 'application/octet-stream' } },
  ]);
  expect(request.headers).toEqual({ 'Accept-Language': 'en', 'X-App-Version': '2.3.4' });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a request that times out counts as having no reply', async () => {
  const reply = exchange(calls.logout, {}, {});
  request.ends = 'ontimeout';
  expect(await reply).toEqual({ status: 0 });
});
