import { existsSync, readdirSync } from 'node:fs';

const SERVER = new URL('./', import.meta.url);

// The default export of each subject folder's file of this name.
export const fromEachSubject = fileName =>
  Promise.all(
    readdirSync(SERVER)
      .map(folder => new URL(`${folder}/${fileName}`, SERVER))
      .filter(existsSync)
      .map(async file => (await import(file)).default),
  );
