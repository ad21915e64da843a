import { calls } from '@election-platform/contract/calls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { tray } from './fake-notifications';
import { fixtureFor } from './fixtures';
import { resetStandIn } from './stand-in';

/** What signing in gives. */
export const sessionOf = (name, roles = ['citizen']) => ({
  token: `token-of-${name}`,
  user: { ...fixtureFor(calls.getMe.output), name, roles },
});

/** A phone on which the app has just been installed. */
export async function wipePhone() {
  await AsyncStorage.clear();
  global.keychain?.clear();
  for (const folder of [Paths.cache, Paths.document]) empty(folder);
  tray.reset();
  resetStandIn();
}

export const empty = (folder) => folder.list().forEach((entry) => entry.delete());

export const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry]));

/** A photo as the picker leaves it, in the cache folder. */
export function pickedPhoto(content) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  file.write(content);
  return { id: randomUUID(), uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' };
}
