import { Injectable } from '@nestjs/common';
import { checkHeld, checkReceipt, type HistoryCheck } from '@rigyard/core';
import { Checks, type Finding } from '../../common/checks';
import { HeldRepository } from '../held/held.repository';
import { ReceiptsRepository } from '../receipts/receipts.repository';
import { HELD_CHECKS } from './held.checks';

export const BATCH = 200;
export const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

export function problemsIn(check: HistoryCheck): string[] {
  if (check.status === 'needs_update') {
    return ['Its history has an entry that this version of Rigyard cannot check.'];
  }
  return check.status === 'broken' ? check.problems : [];
}

interface Judged {
  id: string;
  businessId: string;
  name: string;
  check: HistoryCheck;
}

async function walk(
  batchAfter: (id: string) => Promise<Judged[]>,
  limit: number,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  let after: string | undefined = BEFORE_EVERY_ID;
  while (after && findings.length < limit) {
    const batch: Judged[] = await batchAfter(after);
    for (const { businessId, name, check } of batch) {
      findings.push(
        ...problemsIn(check).map((problem) => ({ businessId, problem: `${name}: ${problem}` })),
      );
    }
    after = batch.at(-1)?.id;
  }
  return findings.slice(0, limit);
}

/** Checks receipts and held money as a customer's device does. */
@Injectable()
export class SealChecksService {
  constructor(
    private readonly receipts: ReceiptsRepository,
    private readonly held: HeldRepository,
    checks: Checks,
  ) {
    checks.add(
      { find: (_, limit) => walk((id) => this.receiptsAfter(id), limit) },
      { find: (_, limit) => walk((id) => this.heldAfter(id), limit) },
      ...HELD_CHECKS,
    );
  }

  private async receiptsAfter(id: string): Promise<Judged[]> {
    const receipts = await this.receipts.allAfter(id, BATCH);
    return receipts.map((receipt) => ({
      ...receipt,
      name: receipt.number,
      check: checkReceipt(receipt),
    }));
  }

  private async heldAfter(customerId: string): Promise<Judged[]> {
    const holders = await this.held.allAfter(customerId, BATCH);
    // By chain, so that a merge in between moves nothing out of sight.
    const holderOf = new Map(holders.flatMap((held) => held.chains.map(({ id }) => [id, held])));
    const records = await this.held.recordsOfChains([...holderOf.keys()]);
    return holders.map((held) => ({
      id: held.customerId,
      businessId: held.businessId,
      name: held.customerName,
      check: checkHeld(
        held,
        records.filter(({ chainId }) => holderOf.get(chainId) === held),
      ),
    }));
  }
}
