import { randomBytes } from 'node:crypto';
import { appendFileSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { decrypt, encrypt } from '../common/secrets';
import { Settings } from '../common/settings';
import type { MailContent } from './mail';

/** Queued mail holds codes and links, so its key is kept out of the database and out of backups. */
@Injectable()
export class MailCipher {
  private readonly keyFile: string;

  constructor({ DATA_DIR }: Settings) {
    this.keyFile = join(DATA_DIR, 'mail.key');
  }

  seal(content: MailContent): string {
    return encrypt(JSON.stringify(content), this.key()).toString('base64');
  }

  /** Undefined for mail that came in another server's backup. */
  open(sealed: string): MailContent | undefined {
    const key = this.key();
    try {
      return JSON.parse(decrypt(Buffer.from(sealed, 'base64'), key)) as MailContent;
    } catch {
      return undefined;
    }
  }

  /** If two processes make one at once, both append and the first line stands. */
  private key(): string {
    if (!statSync(this.keyFile, { throwIfNoEntry: false })?.size) {
      const line = `${randomBytes(32).toString('hex')}\n`;
      appendFileSync(this.keyFile, line, { mode: 0o600, flush: true });
    }
    return readFileSync(this.keyFile, 'utf8').replace(/\n.*/s, '');
  }
}
