import { DAY, HOUR } from '@election-platform/contract/limits';
import { sweepUploadFolder } from '../../platform/uploads.js';
import { deleteMedia } from './attachments.js';
import { removeFiles } from './files.js';

export const jobs = {
  removeFiles: { run: (ctx, { keys }) => removeFiles(ctx, keys) },
  sweepUploadFolder: { every: HOUR, run: ({ config }) => sweepUploadFolder(config) },
  sweepUploads: {
    every: HOUR,
    run: ({ db }) =>
      db.write((tx) =>
        deleteMedia(tx, (media) =>
          media.where('subjectId', 'is', null).where('createdAt', '<', tx.now - 30 * DAY),
        ),
      ),
  },
};
