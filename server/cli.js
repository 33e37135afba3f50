#!/usr/bin/env node
import { program } from 'commander';
import { addBackupCommand } from './commands/backup.js';
import { addServerCommand } from './commands/server.js';

program
  .name('listing-analyzer')
  .description('The Real Estate Listing Analyzer server');
addServerCommand(program);
addBackupCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection has a code and no message.
  program.error(error.message || error.code);
}
