import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const needsPostgres = {
  skip: !TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set',
};

export const needsEmbedded = {
  skip: Boolean(TEST_DATABASE_URL) && 'for the embedded store only',
};

const administer = async statement => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

// The settings of a new, empty store: on PostgreSQL where TEST_DATABASE_URL is
// set, else embedded. `env` can be passed to a command as it is.
export const createTestStore = async () => {
  const env = {
    DATA_DIR: await mkdtemp(path.join(tmpdir(), 'listing-test-')),
    DATABASE_URL: '',
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), {
      pathname: name,
    }).href;
  }
  const remove = async () => {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (TEST_DATABASE_URL) {
      await administer(`drop database ${name} with (force)`);
    }
  };
  return { env, remove };
};
