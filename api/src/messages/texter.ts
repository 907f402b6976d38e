import { Injectable, Logger } from '@nestjs/common';
import type { Delivery } from '@rigyard/core';
import axios, { type AxiosError } from 'axios';
import { ApiError } from '../common/api-error';
import { Settings } from '../common/settings';
import { TrialConsole } from './trial-console';

// Shorter than the app's own wait, so that the person hears why.
const TIMEOUT_MS = 10_000;

/** Text messages, through the operator's own webhook. */
@Injectable()
export class Texter {
  readonly delivery: Delivery;
  private readonly logger = new Logger(Texter.name);

  constructor(
    private readonly settings: Settings,
    private readonly trialConsole: TrialConsole,
  ) {
    this.delivery = trialConsole.deliveryBy(settings.SMS_WEBHOOK_URL);
  }

  async send(to: string, text: string): Promise<void> {
    const { SMS_WEBHOOK_URL } = this.settings;
    if (!SMS_WEBHOOK_URL) return this.trialConsole.print(`Text to ${to}: ${text}`);
    try {
      await axios.post(
        SMS_WEBHOOK_URL,
        { to, text },
        { timeout: TIMEOUT_MS, maxRedirects: 0, proxy: false },
      );
    } catch (error) {
      const { status, code } = error as AxiosError;
      this.logger.warn(`SMS_WEBHOOK_URL did not take a text (${status ?? code}).`);
      throw new ApiError('unavailable', 'The text could not be sent. Try again shortly.');
    }
  }
}
