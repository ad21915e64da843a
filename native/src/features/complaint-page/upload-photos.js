import { api } from '@/lib/api';

/** Gives the photos' addresses. A photo's own id is its upload's, so that trying again after a failure stores none twice. */
export const uploadPhotos = (photos) =>
  Promise.all(
    photos.map(async (file) => (await api.uploadMedia({ id: file.id, purpose: 'complaint', file })).url),
  );
