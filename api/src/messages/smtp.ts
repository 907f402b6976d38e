import { Injectable, Logger } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { isLoopback } from '../common/installation';
import { Settings } from '../common/settings';
import type { MailContent } from './mail';

export interface SmtpFailure {
  /** Trying again would not help. */
  isFinal: boolean;
  problem: string;
}

export const SEND_DEADLINE_MS = 30_000;
const CONNECT_MS = 10_000;

/** Otherwise a password crosses the network in the clear when STARTTLS is not offered. */
export function needsTls({ username, hostname, searchParams }: URL): boolean {
  const asked = searchParams.get('requireTLS');
  return asked ? asked !== 'false' : username !== '' && !isLoopback(hostname);
}

function failureOf(reply: number | undefined): SmtpFailure {
  if (!reply) return { isFinal: false, problem: 'The mail server could not be reached.' };
  return reply >= 500
    ? { isFinal: true, problem: `The mail server refused it (${reply}).` }
    : { isFinal: false, problem: `The mail server put it off (${reply}).` };
}

/** The operator's mail server. */
@Injectable()
export class Smtp {
  private readonly logger = new Logger(Smtp.name);
  private readonly transport: Transporter;
  private readonly host: string;

  constructor({ SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' }: Settings) {
    this.host = new URL(PUBLIC_URL).hostname;
    this.transport = createTransport(
      {
        url: SMTP_URL,
        pool: true,
        requireTLS: !!SMTP_URL && needsTls(new URL(SMTP_URL)),
        connectionTimeout: CONNECT_MS,
        greetingTimeout: CONNECT_MS,
        socketTimeout: SEND_DEADLINE_MS,
      },
      { from: MAIL_FROM ?? `Rigyard <rigyard@${this.host}>` },
    );
  }

  async send(id: string, to: string, content: MailContent): Promise<SmtpFailure | undefined> {
    try {
      await this.transport.sendMail({
        ...content,
        to: { name: '', address: to },
        // The same at each try, so that a mailbox can drop a repeat that follows a crash.
        messageId: `<${id}@${this.host}>`,
        signal: AbortSignal.timeout(SEND_DEADLINE_MS),
      });
      return undefined;
    } catch (error) {
      // The server's own words may quote the recipient or the mail, so only its number is kept.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      this.logger.warn(`SMTP_URL did not take a mail (${responseCode ?? code}).`);
      return failureOf(responseCode);
    }
  }

  /** Mail that is under way fails. */
  close(): void {
    this.transport.close({ force: true });
  }
}
