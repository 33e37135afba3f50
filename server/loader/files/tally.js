// Counts a file's rows, and keeps the first of those rejected.
import Papa from 'papaparse';
import { cleanText } from '../cells.js';
import { LIMITS } from '../limits.js';
import { BadRow, Refusal } from '../problems.js';

const KEPT_ROW_LENGTH = 500;

export const createTally = () => {
  const tally = { rows: 0, rejected: 0, rejections: [] };

  const refuseIfAllRejected = () => {
    if (tally.rejected && tally.rejected === tally.rows) {
      const [{ line, reason }] = tally.rejections;
      throw new Refusal(
        'no_good_rows',
        `No row could be read. Line ${line}: ${reason}`,
      );
    }
  };

  const reject = (line, reason, cells) => {
    tally.rows += 1;
    tally.rejected += 1;
    if (tally.rejected <= LIMITS.keptRejections) {
      const text = cleanText(Papa.unparse([cells]).slice(0, KEPT_ROW_LENGTH));
      tally.rejections.push({ line, reason, text });
    }
    if (tally.rejected === LIMITS.badRowsAtStart) {
      refuseIfAllRejected();
    }
  };

  // Gives what `read` makes of a Row or a GeoJSON feature, unless it is bad.
  const attempt = (read, item, line, cellsOf = () => []) => {
    try {
      const record = read(item);
      tally.rows += 1;
      return record;
    } catch (problem) {
      if (!(problem instanceof BadRow)) {
        throw problem;
      }
      reject(line, problem.message, cellsOf(item));
    }
  };

  return { tally, attempt, reject, refuseIfAllRejected };
};
