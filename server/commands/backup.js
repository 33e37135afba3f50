import { backUp } from '../db/backup.js';
import { readSettings, realStoreLocation } from '../settings.js';

export const addBackupCommand = program =>
  program
    .command('backup')
    .description('write a consistent copy of the embedded store')
    .argument('<file>', 'the new file')
    .action(async target => {
      const { file } = realStoreLocation(readSettings());
      if (!file) {
        throw new Error('DATABASE_URL is set: back up PostgreSQL with pg_dump');
      }
      await backUp(file, target);
      console.log(`Copied ${file} to ${target}`);
    });
