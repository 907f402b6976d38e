import { Injectable } from '@nestjs/common';
import { isId } from '@rigyard/core';
import { Clock } from '../common/clock';
import { OperatorError } from '../common/operator-error';
import type { ActResult } from './acts.service';
import { SuspensionsRepository, type Named } from './suspensions.repository';

const label = ({ id, name }: Named): string => `${name} (${id})`;

/** Its refusal undoes the transaction, and so the write that found the rows. */
function theOnly(rows: Named[], noun: string, typed: string): Named {
  const [row] = rows;
  if (!row) throw new OperatorError(`There is no ${noun} "${typed}".`);
  if (rows.length > 1) {
    throw new OperatorError(
      `More than one ${noun} has that name. Give its id: ${rows.map(({ id }) => id).join(', ')}`,
    );
  }
  return row;
}

/** A reason of null restores. Nothing is deleted, so all comes back as it was. */
@Injectable()
export class SuspensionsService {
  constructor(
    private readonly suspensions: SuspensionsRepository,
    private readonly clock: Clock,
  ) {}

  async setOnAccount(typed: string, reason: string | null): Promise<ActResult> {
    const account = theOnly(await this.suspensions.setOnAccount(typed, reason), 'account', typed);
    const subjectId = account.id;
    if (reason === null) return { subjectId, message: `Restored ${label(account)}.` };
    const owned = await this.suspensions.tradingBusinessesOwnedBy(subjectId);
    const reminders = owned.map((business) => ` Its business ${label(business)} is not suspended.`);
    return { subjectId, message: `Suspended ${label(account)}.${reminders.join('')}` };
  }

  async setOnBusiness(typed: string, reason: string | null): Promise<ActResult> {
    const business = theOnly(
      await this.suspensions.setOnBusiness(typed, reason),
      'business',
      typed,
    );
    const done = reason === null ? 'Restored' : 'Suspended';
    return { subjectId: business.id, message: `${done} ${label(business)}.` };
  }

  /** Takes the machine's id, or the listing's whole address. */
  async setOnListing(typed: string, reason: string | null): Promise<ActResult> {
    const id = typed.split(/[/?#]/).find(isId);
    const rows = id ? await this.suspensions.setOnMachine(id, reason, this.clock.now()) : [];
    const machine = theOnly(rows, 'listing', typed);
    const done = reason === null ? 'Restored' : 'Took down';
    return { subjectId: machine.id, message: `${done} the listing of ${label(machine)}.` };
  }
}
