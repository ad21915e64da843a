import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gallery } from '@/components';
import { TILE } from '@/components/photo';
import { keptPhotoUri } from '@/lib/photos/photo-store';

/** The device's own copies of an item's unsent photos. */
export function QueuedPhotos({ item: { id, photos } }) {
  const [urls, setUrls] = useState([]);
  useEffect(() => {
    Promise.all(photos.map((photo) => keptPhotoUri(id, photo.id))).then(
      (found) => setUrls(found.filter(Boolean)),
      () => setUrls([]),
    );
  }, [id, photos]);
  if (!photos.length) return null;
  // The row has its height before the photos are read, so that nothing below it jumps.
  return (
    <View style={{ minHeight: TILE }}>
      <Gallery urls={urls} />
    </View>
  );
}
