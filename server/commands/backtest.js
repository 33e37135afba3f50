import { InvalidArgumentError, Option } from 'commander';
import { isDate } from '../../domain/dates.js';
import { MIN_COMPARABLES } from '../../domain/discount.js';
import { backtest } from '../../domain/estimate/backtest.js';
import { PROPERTY_TYPES } from '../../domain/fields.js';
import { groupDigits } from '../../domain/wonText.js';
import { createClock } from '../clock.js';
import { readSaleFiles } from '../estimate/readSaleFiles.js';
import { readSettings } from '../settings.js';

const month = text => {
  if (!isDate(`${text}-01`)) {
    throw new InvalidArgumentError('Write a month as YYYY-MM.');
  }
  return text;
};

const line = (name, ...cells) =>
  name.padEnd(18) + cells.map(cell => cell.padStart(14)).join('');

const percentages = figures =>
  Object.values(figures).map(pct =>
    pct === null ? '-' : `${pct.toFixed(2)}%`,
  );

const tableOf = ({ sales, average, estimate }) =>
  [
    line(
      `${groupDigits(sales)} sales`,
      'Median error',
      'Flagged',
      'In 80% range',
      'Declined',
    ),
    line('12-month average', ...percentages(average)),
    line("Today's price", ...percentages(estimate)),
  ].join('\n');

const run = async (paths, { from, to, type, json }) => {
  if (from > to) {
    throw new Error('--from must not be after --to');
  }
  const clock = createClock(readSettings().today);
  const { files, complexes } = await readSaleFiles(paths, { clock, type });
  for (const { file, error, rejected } of files) {
    if (error) {
      throw new Error(`${file}: ${error}`);
    }
    if (rejected) {
      console.error(`${file}: unreadable rows left out: ${rejected}`);
    }
  }
  if (!complexes.length) {
    throw new Error('These paths hold no sales');
  }
  const score = backtest(complexes, { from, to });
  if (!score) {
    throw new Error(
      `No sale from ${from} to ${to} has ${MIN_COMPARABLES} comparable sales before its month`,
    );
  }
  console.log(json ? JSON.stringify(score) : tableOf(score));
};

export const addBacktestCommand = program =>
  program
    .command('backtest')
    .description("score today's price and the 12-month average on sale files")
    .argument('<paths...>', 'sale files, or folders of them')
    .requiredOption('--from <month>', 'the first month scored, YYYY-MM', month)
    .requiredOption('--to <month>', 'the last month scored, YYYY-MM', month)
    .option('--json', 'print the figures as one line of JSON')
    .addOption(
      new Option('--type <type>', 'as for load').choices(PROPERTY_TYPES),
    )
    .action(run);
