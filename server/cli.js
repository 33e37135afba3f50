#!/usr/bin/env node
import { program } from 'commander';
import { addBacktestCommand } from './commands/backtest.js';
import { addBackupCommand } from './commands/backup.js';
import { addLoadCommand } from './commands/load.js';
import { addMoveCommand } from './commands/moveToPostgres.js';
import { addServerCommand } from './commands/server.js';
import { addStartCommand } from './commands/start.js';

program
  .name('listing-analyzer')
  .description('The Real Estate Listing Analyzer server');
addStartCommand(program);
addServerCommand(program);
addLoadCommand(program);
addBackupCommand(program);
addBacktestCommand(program);
addMoveCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection has a code and no message.
  program.error(error.message || error.code);
}
