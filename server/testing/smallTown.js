import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createDice } from '../sample/dice.js';
import { inventComplexes } from '../sample/inventedComplexes.js';
import { writeOfficialFiles } from '../sample/officialFiles.js';
import { SEOUL_DONGS } from '../sample/seoulDongs.js';
import { TODAY } from './testServer.js';

// Writes every kind of table for one small dong, into a new folder in `parent`.
export const writeSmallTown = async parent => {
  const folder = path.join(parent, 'town');
  const dice = createDice(7);
  const dong = SEOUL_DONGS.at(-1);
  const complexes = inventComplexes(dice, dong, {
    count: 12,
    types: ['apartment', 'officetel', 'villa'],
  });
  await mkdir(folder);
  await writeOfficialFiles(folder, {
    dice,
    dongs: [SEOUL_DONGS[0], dong],
    complexes,
    today: TODAY,
    days: 400,
    turnover: 0.1,
  });
  return { folder, dong, complexes };
};
