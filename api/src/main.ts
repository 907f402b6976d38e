#!/usr/bin/env node
import 'reflect-metadata';
import { resolve } from 'node:path';
import { fieldsOf } from '@rigyard/core';
import { program } from 'commander';
import { perform, restoreFrom } from './cli/commands';
import { serve } from './cli/serve';
import { OperatorError } from './common/operator-error';
import { readSettings, Settings } from './common/settings';

const settings = (): Settings => readSettings(process.env);

program
  .name('rigyard')
  .description('The Rigyard server.')
  .addHelpText(
    'after',
    `\nSettings, from the environment:\n  ${[...fieldsOf(Settings).keys()].join('\n  ')}`,
  );

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(settings()));

program
  .command('verify')
  .description("check every invoice's history, figures and number")
  .action(() => perform(settings(), { name: 'verify' }));

program
  .command('backup')
  .description('write the database and photos to one file, also while the server runs')
  .argument(
    '[file]',
    'the file to write',
    `rigyard-${new Date().toISOString().replace(/[-:]|\..*/g, '')}.backup`,
  )
  .action((file: string) => perform(settings(), { name: 'backup', argument: resolve(file) }));

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<file>')
  .action((file: string) => restoreFrom(settings(), resolve(file)));

program
  .command('reset-password')
  .description('give an account a new password, print it, and end its sign-ins')
  .argument('<email>')
  .action((email: string) => perform(settings(), { name: 'reset-password', argument: email }));

program
  .command('end-trial')
  .description('reverse all test card payments, so that the database can start live')
  .action(() => perform(settings(), { name: 'end-trial' }));

program.parseAsync().catch((error: unknown) => {
  // A refusal by the system, such as a folder that cannot be written, is also the operator's to fix.
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
});
