#!/usr/bin/env node
import 'reflect-metadata';
import { resolve } from 'node:path';
import { fieldsOf } from '@rigyard/core';
import { program } from 'commander';
import { DatabaseError } from 'pg';
import { COMMANDS, isAct } from './cli/catalogue';
import { backUpTo, perform, restoreFrom } from './cli/commands';
import { OperatorError } from './common/operator-error';
import { readSettings, Settings } from './common/settings';

const settings = (): Settings => readSettings(process.env);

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
  .showSuggestionAfterError(false)
  .addHelpText(
    'after',
    `\nSettings, from the environment (see ${resolve(__dirname, '../../docs/operations.md')}):\n  ${[...fieldsOf(Settings).keys()].join('\n  ')}`,
  );

program.command('serve').description('serve the API and the web app (the default)').action(serve);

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

for (const [name, { description, argument }] of COMMANDS) {
  const command = program.command(name).description(description);
  if (argument) command.argument(argument);
  if (isAct(name)) command.option('--reason <text>', 'recorded, and shown to whoever is suspended');
  command.action(() => {
    const { SUDO_USER, USER, USERNAME } = process.env;
    return perform(settings(), {
      name,
      argument: command.args[0]?.trim() ?? '',
      reason: command.opts<{ reason?: string }>().reason?.trim() ?? '',
      by: SUDO_USER ?? USER ?? USERNAME ?? `#${process.getuid?.()}`,
    });
  });
}

// As commander's default command, `serve` would take a mistyped command for an argument of its own.
const words = process.argv.slice(2);
program
  .parseAsync(words.length > 0 ? words : ['serve'], { from: 'user' })
  .catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
