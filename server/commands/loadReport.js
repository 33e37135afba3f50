// A load as a person at a terminal sees it.
import path from 'node:path';
import cliProgress from 'cli-progress';
import { loadPaths } from '../loader/loadPaths.js';
import { storeTotals } from '../loader/storeTotals.js';

const number = value => value.toLocaleString('en');

export const describeLoad = ({
  kind,
  type,
  rows,
  added,
  rejected,
  error,
  alreadyLoaded,
}) => {
  if (error) {
    return `REFUSED. ${error}`;
  }
  const outcome = alreadyLoaded
    ? 'loaded before, nothing added'
    : `${number(added)} added, ${number(rejected)} rejected`;
  return `${type ? `${type} ` : ''}${kind}, ${number(rows)} rows, ${outcome}`;
};

const fileLines = result => {
  const { file, loadId, warning, error, rejected } = result;
  const shown = error ? [] : result.rejections;
  return [
    `${file}: ${describeLoad(result)}`,
    warning,
    ...shown.map(({ line, reason }) => `line ${line}: ${reason}`),
    shown.length &&
      rejected > shown.length &&
      `see more with --rejected ${loadId}`,
  ]
    .filter(Boolean)
    .join('\n  ');
};

const totalLines = totals =>
  [
    `The store holds ${number(totals.sales)} sales (${number(totals.cancelledSales)} cancelled), ` +
      `${number(totals.jeonse)} jeonse contracts, ${number(totals.assessedUnits)} assessed units ` +
      `and ${number(totals.complexes)} complexes.`,
    totals.unplacedComplexes &&
      `Complexes with no position: ${number(totals.unplacedComplexes)}. Load coordinates, or place them in the console.`,
    totals.uncodedComplexes &&
      `Complexes in no known dong: ${number(totals.uncodedComplexes)}. Load the latest legal dong codes.`,
  ]
    .filter(Boolean)
    .join('\n');

// Runs loadPaths with a progress bar and a line for each file, and gives
// {files, store}. `print` takes the report's text.
export const loadAndReport = async (
  store,
  paths,
  { print = console.log, ...options } = {},
) => {
  const bar = new cliProgress.SingleBar({
    format: '{bar} {percentage}% {label}',
    barsize: 20,
    clearOnComplete: true,
    linewrap: true,
    gracefulExit: false,
  });
  let lastPhase;
  const onProgress = ({ phase, result, ...at }) => {
    if (phase === 'reading') {
      const step =
        at.bytesRead < at.bytes ? `${number(at.rows)} rows` : 'merging';
      const label = `${at.fileNumber}/${at.fileCount} ${path.basename(at.file).slice(0, 20)}, ${step}`;
      if (lastPhase !== phase) {
        bar.start(at.bytes, 0, { label });
      }
      bar.update(at.bytesRead, { label });
    } else if (phase === 'finished') {
      bar.stop();
      print(fileLines(result));
    } else if (phase !== lastPhase) {
      console.error(
        phase === 'waiting'
          ? 'Waiting for another load to end…'
          : 'Updating figures…',
      );
    }
    lastPhase = phase;
  };

  const { files } = await loadPaths(store, paths, { ...options, onProgress });
  const totals = await storeTotals(store.db);
  print(totalLines(totals));
  return { files, store: totals };
};
