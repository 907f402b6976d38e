#!/usr/bin/env node
import { program } from 'commander';
import { serve } from './cli/serve';
import { OperatorError } from './common/operator-error';
import { readSettings } from './common/settings';

program.name('rigyard').description('The Rigyard server. Settings come from the environment.');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
