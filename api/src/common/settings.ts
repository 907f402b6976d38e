import { resolve } from 'node:path';
import { checkModel, Field, fieldsOf, IsFlag, IsOneOf, IsText, IsWhole } from '@rigyard/core';
import { fromText } from './from-text';
import { OperatorError } from './operator-error';

const LOG_LEVELS = ['error', 'warn', 'log', 'debug'] as const;

const IsAddress = (...schemes: string[]): PropertyDecorator =>
  Field({
    optional: true,
    schema: { type: 'string' },
    problem: (value) =>
      schemes.includes(URL.parse(String(value))?.protocol.slice(0, -1) ?? '')
        ? undefined
        : `Give an address that starts with ${schemes.map((name) => `${name}://`).join(' or ')}.`,
  });

/** Every setting, under the name of its environment variable. */
export class Settings {
  @IsWhole({ min: 0, max: 65535 })
  PORT: number = 3000;

  @IsText({ max: 255 })
  HOST: string = '127.0.0.1';

  @IsText({ max: 4096 })
  DATA_DIR: string = './data';

  @IsAddress('postgres', 'postgresql')
  DATABASE_URL?: string;

  @IsWhole({ min: 0, max: 1_000_000_000 })
  REQUESTS_PER_MINUTE: number = 1200;

  /** For the photos and documents of each business. */
  @IsWhole({ min: 1, max: 1_000_000_000 })
  STORAGE_QUOTA_MB: number = 50_000;

  @IsAddress('https', 'http')
  PUBLIC_URL?: string;

  @IsFlag()
  TRIAL: boolean = false;

  /** How many reverse proxies stand in front, whose word on the caller's address is taken. */
  @IsWhole({ min: 0, max: 10 })
  TRUSTED_PROXIES: number = 0;

  @IsAddress('smtp', 'smtps')
  SMTP_URL?: string;

  @IsText({ max: 255, optional: true })
  MAIL_FROM?: string;

  @IsAddress('https', 'http')
  SMS_WEBHOOK_URL?: string;

  @IsWhole({ min: 1, max: 65535, optional: true })
  METRICS_PORT?: number;

  @IsText({ max: 255 })
  METRICS_HOST: string = '127.0.0.1';

  @IsOneOf(LOG_LEVELS)
  LOG_LEVEL: (typeof LOG_LEVELS)[number] = 'log';
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).filter(([name, text]) => text && fieldsOf(Settings).has(name));
  const checked = checkModel(Settings, fromText(Settings, Object.fromEntries(given)));
  if (!checked.ok) {
    const problems = Object.entries(checked.fields);
    throw new OperatorError(problems.map(([name, why]) => `Bad setting ${name}. ${why}`).join(' '));
  }
  return Object.assign(checked.value, { DATA_DIR: resolve(checked.value.DATA_DIR) });
}
