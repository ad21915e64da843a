// A phone short of memory ends the app while its camera is open. The photo returns when that form is opened again.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { reportCrash } from '../crash';
import { useUserId } from '../session';
import { pickPhotos, uncollectedPhotos } from '.';

const KEY = 'picking-photos';

/** Who is on which screen, so that a photo returns to no other person or form. */
function usePlace() {
  const place = [useUserId(), usePathname(), Object.entries(useLocalSearchParams()).sort()];
  return JSON.stringify(place);
}

/** Gives `pickPhotos`, for a screen that also has `useInterruptedPhotos`. */
export function usePickPhotos() {
  const place = usePlace();
  if (Platform.OS !== 'android') return pickPhotos;
  return async (options) => {
    await AsyncStorage.setItem(KEY, place).catch(reportCrash);
    return pickPhotos(options).finally(() => AsyncStorage.removeItem(KEY).catch(reportCrash));
  };
}

async function collect(place) {
  if (Platform.OS !== 'android' || (await AsyncStorage.getItem(KEY)) !== place) return [];
  await AsyncStorage.removeItem(KEY);
  return uncollectedPhotos();
}

export function useInterruptedPhotos(onPhotos) {
  // The path is the app's, so it changes when another screen covers this one.
  const [place] = useState(usePlace());
  const deliver = useEffectEvent((photos) => photos.length && onPhotos(photos));
  useEffect(() => {
    collect(place).then((photos) => deliver(photos), reportCrash);
  }, [place]);
}
