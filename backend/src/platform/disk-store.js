import { access, constants, mkdir, open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

async function syncFile(file, flags, bytes) {
  const handle = await open(file, flags, 0o600);
  try {
    if (bytes) await handle.writeFile(bytes);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Keeps files under keys that the server makes. A file is on disk before `put` resolves. */
export function diskStore({ dataDir }) {
  // Keys start with a time, so their last characters spread them over folders.
  const pathOf = (key) => path.join(dataDir, 'media', key.slice(34, 36), key);
  return {
    async put(key, bytes) {
      const folder = path.dirname(pathOf(key));
      await mkdir(folder, { recursive: true });
      await syncFile(pathOf(key), 'w', bytes);
      if (process.platform !== 'win32') await syncFile(folder, 'r');
    },
    /** Null if there is no such file. */
    get: (key) =>
      readFile(pathOf(key)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
    check: () => access(dataDir, constants.W_OK),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
