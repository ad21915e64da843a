import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';
import { HOUR } from '@election-platform/contract/limits';

const HOST = createHash('sha1').update(hostname()).digest('hex').slice(0, 8);

const folderOf = ({ dataDir }) => path.join(dataDir, 'uploads');

/** Where uploads wait while their requests run. They can be voter lists, so only the server's user may look in. */
export async function openUploadFolder(config) {
  await mkdir(folderOf(config), { recursive: true, mode: 0o700 });
  return folderOf(config);
}

// Several servers may share the folder, so a name says whose file it is.
export const newUploadName = () => `${HOST}.${process.pid}.${randomUUID()}`;

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Removes the uploads of servers that died. One that is just starting may have been given a dead one's process id. */
export async function sweepUploadFolder(config, { isStarting } = {}) {
  for (const name of await readdir(folderOf(config)).catch(() => [])) {
    const file = path.join(folderOf(config), name);
    const [host, pid] = name.split('.');
    const isOrphan = host === HOST && (Number(pid) === process.pid ? isStarting : !isRunning(Number(pid)));
    const { mtimeMs } = await stat(file).catch(() => ({}));
    if (isOrphan || mtimeMs < Date.now() - HOUR) await rm(file, { force: true });
  }
}
