import { Injectable } from '@nestjs/common';
import type { Delivery } from '@rigyard/core';
import { Installation } from '../common/installation';
import { Printer } from '../common/printer';

/** Where a trial server's mail and texts go when it has nothing to send them through. */
@Injectable()
export class TrialConsole {
  constructor(
    private readonly installation: Installation,
    private readonly printer: Printer,
  ) {}

  deliveryBy(serviceUrl: string | undefined): Delivery {
    if (serviceUrl) return 'sent';
    return this.installation.mode === 'trial' ? 'console' : 'none';
  }

  /** One line with no control characters, so that a typed name cannot pass for another message. */
  print(message: string): void {
    if (this.installation.mode === 'trial') this.printer.print(message.replace(/\p{Cc}+/gu, ' '));
  }
}
