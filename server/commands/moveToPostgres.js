import { moveToPostgres } from '../db/moveToPostgres.js';
import { readSettings, realStoreLocation } from '../settings.js';

export const addMoveCommand = program =>
  program
    .command('move-to-postgres')
    .description(
      'copy the embedded store into the empty database at DATABASE_URL',
    )
    .action(async () => {
      const { dataDir, databaseUrl } = readSettings();
      if (!databaseUrl) {
        throw new Error('Set DATABASE_URL to the database to move into');
      }
      const { file } = realStoreLocation({ dataDir });
      await moveToPostgres(file, databaseUrl, (table, rows) =>
        console.log(`${table}: ${rows} rows`),
      );
      console.log(
        `Moved. Start the server with DATABASE_URL set; ${file} is unchanged.`,
      );
    });
