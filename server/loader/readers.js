import { assessedReader } from './assessed/reader.js';
import { backdropReader } from './backdrop/reader.js';
import { housesRefusal, rentsReader, salesReader } from './deals/readers.js';
import {
  coordinatesReader,
  entrancesReader,
  registerReader,
  seoulFactsReader,
} from './places/addressFacts.js';
import { legalDongsReader } from './places/legalDongs.js';
import { schoolsReader } from './places/schools.js';

// Every kind of file, in the order in which they load with the least work.
//
// A reader has:
//   kind, title            its name for programs, and in a sentence
//   columns                {name: [heading, ...]}: a header with all of these
//                          makes a file this kind
//   optionalColumns        the same; an absent one reads as ''
//   stage(job, table)      reads the file and writes rows that nothing shows yet
//   publish(trx, job, staged)  makes the change visible; must be short
//   remove(job)            optional: stages the removal of a published load,
//                          after which `publish` is called in the same way
//   sweep(job)             deletes the rows of a load that failed, was killed or
//                          was removed; may be called more than once
//
// and may have:
//   recognises(text)       in place of `columns`, for a file that is not a table
//   impliedHeader(cells)   the header of a file that has none, given its first row
//   propertyType(table, answer)  gives the job's `type`
//   totals(db)             counts for the report on the whole store
//   refusal                in place of the steps: why such a file is not loaded
//
// `job` is {db, clock, loadId, removedId, type, run}. Every stored row counts but
// those of load `removedId`, which is 0 unless a load is being removed. In `run` a
// reader can keep things for the next file of the same command. `stage` returns
// {added, warning} and whatever else `publish` needs.
export const READERS = [
  housesRefusal,
  legalDongsReader,
  registerReader,
  seoulFactsReader,
  schoolsReader,
  coordinatesReader,
  entrancesReader,
  backdropReader,
  salesReader,
  rentsReader,
  assessedReader,
];
