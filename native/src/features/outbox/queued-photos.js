import { useEffect, useState } from 'react';
import { Gallery } from '@/components';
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
  return <Gallery urls={urls} />;
}
