import { LIMITS } from '@election-platform/contract/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { newId } from '../ids';
import { convertedUri, isUndecodedHeic } from './heic';
import { photoAt } from './kept-photo';

const LONGEST_SIDE = 1280;
const QUALITY = 0.72;

const failure = (code) => Object.assign(new Error(code), { code });

async function shrink(asset) {
  if (isUndecodedHeic(asset)) return photoAt(newId(), await convertedUri(asset));
  const { uri, width, height } = asset;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  context.release();
  image.release();
  return photoAt(newId(), saved.uri);
}

/** The photos that the camera or the picker gave after Android had ended the app behind it. */
export async function uncollectedPhotos() {
  const photos = [];
  for (const asset of (await ImagePicker.getPendingResultAsync())?.assets ?? [])
    photos.push(await shrink(asset));
  return photos;
}

async function launch(source, limit) {
  const options = { mediaTypes: ['images'] };
  if (source !== 'camera') {
    // The system's picker needs no permission.
    return ImagePicker.launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
  }
  if (Platform.OS !== 'web' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw failure('camera_denied');
  }
  return ImagePicker.launchCameraAsync(options);
}

/**
 * Photos from the `library` or the `camera`, shrunk, as `{ id, uri, name, type }`; none if the person backs out.
 * A file that is not a picture goes to `onUnreadable(error)`, and the others are kept. Without that, and when the
 * camera is refused, this throws an error for `errorMessage`.
 */
export async function pickPhotos({ source = 'library', limit = LIMITS.photosPerItem, onUnreadable } = {}) {
  const { assets } = await launch(source, limit).catch((error) => {
    // Android 9 and older also ask for storage, from inside the picker.
    const denied = ['camera_denied', 'ERR_USER_REJECTED_PERMISSIONS'].includes(error?.code);
    throw failure(denied ? 'camera_denied' : 'unreadable_photo');
  });
  const photos = [];
  // Browsers ignore the limit. One at a time, since a decoded photo can fill a cheap phone's memory.
  for (const asset of (assets ?? []).slice(0, limit)) {
    try {
      photos.push(await shrink(asset));
    } catch {
      if (!onUnreadable) throw failure('unreadable_photo');
      onUnreadable(failure('unreadable_photo'));
    }
  }
  return photos;
}
