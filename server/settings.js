import path from 'node:path';
import envPaths from 'env-paths';
import { object, string, ValidationError } from 'yup';
import { dateField, wholeField } from '../domain/fields.js';

const environment = object({
  PORT: wholeField(0, 65535).default(3000),
  HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default(envPaths('listing-analyzer', { suffix: '' }).data),
  DATABASE_URL: string(),
  TODAY: dateField(),
  OPERATOR_PASSWORD: string(),
  RATE_LIMIT: wholeField(1, Number.MAX_SAFE_INTEGER).default(600),
  // The token is handed to every visitor, so a secret one must not get in.
  MAPBOX_TOKEN: string().matches(
    /^pk\./,
    'Use a public token, which starts with "pk."',
  ),
  TRUST_PROXY: string(),
});

export const readSettings = (env = process.env) => {
  const given = Object.fromEntries(
    Object.keys(environment.fields).map(name => [name, env[name] || undefined]),
  );
  try {
    const values = environment.validateSync(given);
    return {
      port: values.PORT,
      host: values.HOST,
      dataDir: path.resolve(values.DATA_DIR),
      databaseUrl: values.DATABASE_URL,
      today: values.TODAY,
      operatorPassword: values.OPERATOR_PASSWORD,
      rateLimit: values.RATE_LIMIT,
      mapboxToken: values.MAPBOX_TOKEN,
      trustProxy: values.TRUST_PROXY,
    };
  } catch (error) {
    throw ValidationError.isError(error)
      ? new Error(`Setting ${error.path}: ${error.message}`)
      : error;
  }
};

// A store's location is plain data, so it can be handed to a worker thread.
export const realStoreLocation = ({ databaseUrl, dataDir }) =>
  databaseUrl
    ? { url: databaseUrl }
    : { file: path.join(dataDir, 'store.sqlite') };
