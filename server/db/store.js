import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Kysely, Migrator } from 'kysely';
import { postgresDialect } from './postgres.js';
import { fileDialect, memoryDialect } from './sqlite.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

const provider = {
  async getMigrations() {
    const migrations = {};
    for (const file of await readdir(MIGRATIONS)) {
      migrations[path.parse(file).name] = await import(
        new URL(file, MIGRATIONS)
      );
    }
    return migrations;
  },
};

const dialectAt = ({ url, file }) => {
  if (url) {
    return postgresDialect(url);
  }
  return file ? fileDialect(file) : memoryDialect();
};

// Opens the store at {url} (PostgreSQL), {file} (SQLite) or {} (in memory),
// and brings it up to the latest format.
export const openStore = async location => {
  const db = new Kysely({ dialect: dialectAt(location) });
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
