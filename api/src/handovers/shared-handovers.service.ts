import { Injectable } from '@nestjs/common';
import { handoverDocument } from '@rigyard/core';
import { notFound } from '../common/api-error';
import { bothRecords, HandoversRepository } from './handovers.repository';

/** The handovers of the contract that an invoice bills, for a holder of that invoice's link. */
@Injectable()
export class SharedHandoversService {
  constructor(private readonly handovers: HandoversRepository) {}

  /** Its photos' addresses are relative to the page's own, which holds the link's token. */
  async page(invoiceId: string): Promise<string> {
    const rentals = await this.handovers.billedBy(invoiceId);
    const [first] = rentals;
    if (!first) throw notFound('hire');
    const recordOf = await this.handovers.recordsOf(rentals.map(({ id }) => id));
    const machines = rentals.map(({ id, machineName, timeZone }) => ({
      title: machineName,
      handovers: bothRecords(recordOf, id, timeZone),
    }));
    return handoverDocument(first, machines, (photoId, rentalId) => {
      const whole = `handovers/${rentalId}/${photoId}`;
      return { whole, small: `${whole}?small=true` };
    }).markup.source;
  }

  async requireBilled(invoiceId: string, rentalId: string): Promise<void> {
    const rentals = await this.handovers.billedBy(invoiceId);
    if (!rentals.some(({ id }) => id === rentalId)) throw notFound('file');
  }
}
