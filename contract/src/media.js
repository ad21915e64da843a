import * as z from 'zod';
import { flag, replayId } from './fields.js';
import { LIMITS } from './limits.js';

export const calls = {
  uploadMedia: {
    route: 'POST /media',
    summary: 'Upload a photo, or a PDF as proof',
    upload: LIMITS.mediaBytes,
    rate: 'upload',
    input: z.object({ id: replayId, purpose: z.enum(['complaint', 'report', 'proof', 'profile']) }),
    output: z.object({ url: z.string() }),
  },
  getMedia: {
    route: 'GET /media/:mediaId',
    summary: 'Download a file that you may see; `small` gives a photo 320 pixels wide',
    access: 'public',
    input: z.object({ small: flag.default(false) }),
    produces: 'image/jpeg',
  },
};

export const errors = {
  upload_quota: 413,
  unsupported_photo: 422,
  unsupported_proof: 422,
  too_many_pixels: 422,
  photo_too_heavy: 422,
  too_many_uploads: 429,
  unknown_media: 422,
  too_many_photos: 422,
};
