import { setTimeout } from 'node:timers/promises';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { Delivery } from '@rigyard/core';
import { createTransport, type Transporter } from 'nodemailer';
import { isLoopback } from '../common/installation';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { TrialConsole } from './trial-console';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A screen of the app. It is left out unless `PUBLIC_URL` says where the app is. */
  link?: string;
}

const TIMEOUT_MS = 10_000;
const STOP_WAIT_MS = 3000;

/** Otherwise a password crosses the network in the clear when STARTTLS is not offered. */
function needsTls({ username, hostname, searchParams }: URL): boolean {
  const asked = searchParams.get('requireTLS');
  return asked ? asked !== 'false' : username !== '' && !isLoopback(hostname);
}

@Injectable()
export class Mailer implements OnModuleDestroy {
  readonly delivery: Delivery;
  private readonly transport?: Transporter;

  constructor(
    private readonly settings: Settings,
    private readonly db: Database,
    private readonly trialConsole: TrialConsole,
  ) {
    const { SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' } = settings;
    this.delivery = trialConsole.deliveryBy(SMTP_URL);
    if (!SMTP_URL) return;
    this.transport = createTransport(
      {
        url: SMTP_URL,
        pool: true,
        requireTLS: needsTls(new URL(SMTP_URL)),
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: MAIL_FROM ?? `Rigyard <rigyard@${new URL(PUBLIC_URL).hostname}>` },
    );
  }

  /** Nothing is sent for an action that is undone, and a mail that fails undoes nothing. */
  sendAfterCommit(mail: Mail): void {
    this.db.afterCommit(() => this.send(mail));
  }

  /** A queue behind a silent mail server must not keep the server from stopping. */
  async onModuleDestroy(): Promise<void> {
    await Promise.race([this.db.settled(), setTimeout(STOP_WAIT_MS, null, { ref: false })]);
    this.transport?.close();
  }

  private async send({ to, subject, text, link }: Mail): Promise<void> {
    const { PUBLIC_URL } = this.settings;
    const body = link && PUBLIC_URL ? `${text}\n\n${new URL(link, PUBLIC_URL).href}` : text;
    if (!this.transport) return this.trialConsole.print(`Mail to ${to}: ${subject}. ${body}`);
    try {
      await this.transport.sendMail({ to: { name: '', address: to }, subject, text: body });
    } catch (error) {
      // The server's own words may quote the recipient or the mail, and this goes to the log.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      throw new Error(`SMTP_URL did not take a mail (${responseCode ?? code}).`);
    }
  }
}
