import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { withLoadLock } from '../loader/loadLock.js';
import { eventually } from './commands.js';
import { dongsText, salesCsv } from './dataFiles.js';
import { seedListing } from './seedListings.js';
import { done } from './seedMarket.js';
import { seedOffice, seedOperator } from './seedPeople.js';
import { CHEONGUN } from './seedPlaces.js';
import { startTestServer } from './testServer.js';

export const DONGS = dongsText([
  ['1100000000', '서울특별시'],
  ['1111000000', '서울특별시 종로구'],
  [CHEONGUN.code, CHEONGUN.fullName],
]);

// Three sales of 500M in 한빛마을, and its position beside Seoul City Hall.
export const SALES = salesCsv([{ 층: '3' }, { 층: '7' }, { 층: '11' }]);
export const COORDINATES = `주소,위도,경도\n${CHEONGUN.fullName} 1-15,37.5665,126.978\n`;

export const UNTYPED_SALES = SALES.replace(/^.*\n/, '');

// Lists a flat of the uploaded 한빛마을, and gives that complex.
export const listAt450 = async server => {
  const [complex] = await server.items('GET /complexes?q=한빛');
  await seedListing(server, await seedOffice(server), complex);
  return complex;
};

// `files` is a list of [name, content].
export const postFiles = async ({ address, token }, files, query = '') => {
  const body = new FormData();
  files.forEach(([name, content]) =>
    body.append('files', new Blob([content]), name),
  );
  const reply = await fetch(`${address}/operator/uploads${query}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return { status: reply.status, body: await reply.json() };
};

// Keeps loads waiting until the function that it gives is called.
export const holdLoads = store =>
  new Promise(held => {
    const released = withLoadLock(
      store,
      () =>
        new Promise(release => held(() => Promise.all([release(), released]))),
    );
  });

// A listening test server, with shorthands for the operator's calls.
export const startOperator = async (t, options) => {
  const server = await startTestServer(t, options);
  const { token } = await seedOperator(server);
  const address = await server.listen();
  const ask = (route, body) => server.call(route, { token, body });
  const items = async route => (await done(ask(route))).items;
  const jobWhen = ({ id, task }, isReached) =>
    eventually(async () => {
      const jobs = await items(`GET /operator/jobs?task=${task}`);
      const job = jobs.find(each => each.id === id);
      assert.ok(isReached(job), JSON.stringify(job));
      return job;
    });
  const ended = job => jobWhen(job, ({ state }) => state !== 'running');
  const uploadsFolder = path.join(server.env.DATA_DIR, 'uploads');
  return {
    ...server,
    address,
    token,
    ask,
    items,
    jobWhen,
    ended,
    uploadsFolder,
    upload: async (files, query) =>
      ended(await done(postFiles({ address, token }, files, query))),
    leftovers: () =>
      existsSync(uploadsFolder)
        ? readdirSync(uploadsFolder, { recursive: true })
        : [],
    freshness: async () => (await done(server.call('GET /status'))).data,
  };
};
