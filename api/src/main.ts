#!/usr/bin/env node
import 'reflect-metadata';
import { resolve } from 'node:path';
import { fieldsOf } from '@rigyard/core';
import { program } from 'commander';
import { DatabaseError } from 'pg';
import { backUpTo, perform, restoreFrom } from './cli/commands';
import type { Task } from './cli/tasks';
import { OperatorError } from './common/operator-error';
import { readSettings, Settings } from './common/settings';

const settings = (): Settings => readSettings(process.env);
const run = (name: Task['name'], argument = ''): Promise<void> =>
  perform(settings(), { name, argument });

async function serve(): Promise<void> {
  const checked = settings();
  // The server takes a second or more to load, which the other commands need not wait for.
  await (await import('./cli/serve.js')).serve(checked);
  // A connection that has gone silent never answers its goodbye.
  process.exit();
}

/** What is the operator's to put right gets one line. Anything else is a fault, and keeps its stack. */
function explain(error: unknown): unknown {
  if (error instanceof DatabaseError) return `The database refused: ${error.message}`;
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  return isPlain ? error.message : error;
}

program
  .name('rigyard')
  .description('The Rigyard server.')
  .addHelpText(
    'after',
    `\nSettings, from the environment (see ${resolve(__dirname, '../../docs/operations.md')}):\n  ${[...fieldsOf(Settings).keys()].join('\n  ')}`,
  );

program.command('serve').description('serve the API and the web app (the default)').action(serve);

program
  .command('verify')
  .description("check every invoice's history, figures and number, and all that is derived")
  .action(() => run('verify'));

program
  .command('rebuild')
  .description(
    'work out totals, rating tallies, rental flags and machine status again, then verify',
  )
  .action(() => run('rebuild'));

program
  .command('backup')
  .description('write the database and photos to one file, also while the server runs')
  .argument(
    '[file]',
    'the file to write',
    `rigyard-${new Date().toISOString().replace(/[-:]|\..*/g, '')}.backup`,
  )
  .action((file: string) => backUpTo(settings(), resolve(file)));

program
  .command('restore')
  .description('load a backup into an empty database')
  .argument('<file>')
  .action((file: string) => restoreFrom(settings(), resolve(file)));

program
  .command('reset-password')
  .description('give an account a new password, print it, and end its sign-ins')
  .argument('<email>')
  .action((email: string) => run('reset-password', email));

program
  .command('end-trial')
  .description('reverse all test card payments, so that the database can start live')
  .action(() => run('end-trial'));

// As commander's default command, `serve` would take a mistyped command for an argument of its own.
const words = process.argv.slice(2);
program
  .parseAsync(words.length > 0 ? words : ['serve'], { from: 'user' })
  .catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
