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
// `job` is {db, clock, loadId, loadIds, type}. `loadIds` are the loads that count
// once the change is published, and `type` is the operator's answer, if any.
// `stage` returns {added} and whatever else `publish` needs.
export const READERS = [];
