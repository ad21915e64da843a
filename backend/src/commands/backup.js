import { readConfig } from '../config.js';
import { isDatabaseInUse } from '../db/database.js';
import { UsageError } from '../platform/refusal.js';
import { backUp } from '../services/backups/backup.js';
import { restore } from '../services/backups/restore.js';
import { withContext } from './with-context.js';

export function addCommand(program) {
  program
    .command('backup <file>')
    .description('write the database and its media to one file; the server may keep running')
    .action(async (file) => {
      // With no migrations asked for, a new release backs up an old database without upgrading it.
      const { rows, files, missingFiles } = await withContext((ctx) => backUp(ctx, file), { migrations: [] });
      console.log(`Backed up ${rows} rows and ${files} files to ${file}.`);
      if (missingFiles)
        console.error(`${missingFiles} files were deleted meanwhile, or are missing from the store.`);
    });

  program
    .command('restore <file>')
    .description('load a backup into an empty SQLite or PostgreSQL database')
    .action(async (file) => {
      if (await isDatabaseInUse(readConfig()))
        throw new UsageError('A server is running on this database. Stop it, then restore.');
      const { rows, files } = await withContext((ctx) => restore(ctx, file), { migrations: [] });
      console.log(`Restored ${rows} rows and ${files} files.`);
    });
}
