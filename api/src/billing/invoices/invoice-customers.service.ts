import { Injectable } from '@nestjs/common';
import {
  customerKeyOf,
  hasTypedCustomer,
  nameIdentityOf,
  printedDetailsOf,
  whyNotSendInvoice,
  type CustomerRecord,
  type UpdateInvoiceRequest,
} from '@rigyard/core';
import { ApiError, invalid, wrongState } from '../../common/api-error';
import { CustomerRecords } from '../../customers/customer-records.service';
import { refuseIf } from '../refuse';
import {
  InvoicesRepository,
  type DraftContent,
  type Filing,
  type InvoiceDetailRow,
} from './invoices.repository';

/** What a draft takes from its customer. */
export type Addressee = Filing & Pick<DraftContent, 'customerName' | 'customerDetails'>;
type Terms = Addressee & Pick<DraftContent, 'taxRatePct'>;

/** What a request says about the customer, with the records that it names locked. */
interface Choice {
  /** Null drops the customer, and undefined keeps the one that the draft has. */
  chosen?: CustomerRecord | null;
  /** Whose key the typed name has. */
  matched?: CustomerRecord;
}

const filedByName = (name: string, customerId: string | null = null): Filing => ({
  customerId,
  customerUserId: null,
  accountUserId: null,
  customerKey: customerKeyOf(null, name),
});

const filedUnder = ({ id, userId }: CustomerRecord): Filing => ({
  customerId: id,
  customerUserId: userId,
  accountUserId: userId,
  customerKey: userId ?? id,
});

export const NOBODY: Addressee = { ...filedByName(''), customerName: '', customerDetails: '' };

export const addressedTo = (customer: CustomerRecord): Addressee => ({
  ...filedUnder(customer),
  customerName: customer.name,
  customerDetails: printedDetailsOf(customer),
});

/** Who an invoice is for. Its `lock…` methods come before the invoice's own lock. */
@Injectable()
export class InvoiceCustomersService {
  constructor(
    private readonly invoices: InvoicesRepository,
    private readonly customers: CustomerRecords,
  ) {}

  async lockChoice(
    businessId: string,
    request: UpdateInvoiceRequest,
    before: Filing,
  ): Promise<Choice> {
    const { customerId, customerUserId, customerName } = request;
    if (customerId) {
      const chosen = await (customerId === before.customerId
        ? this.customers.lock(businessId, customerId)
        : this.customers.lockChosen(businessId, customerId));
      if (!customerUserId || customerUserId === chosen.userId) return { chosen };
      throw invalid({ customerUserId: "This is not that customer's account." });
    }
    if (customerUserId) {
      const chosen = await this.customers.lockIfAny(businessId, customerUserId);
      const isLinked =
        chosen?.userId === customerUserId || before.customerUserId === customerUserId;
      if (chosen?.listed && isLinked) return { chosen };
      throw invalid({ customerUserId: 'Choose someone who has rented from this business.' });
    }
    const drops =
      customerId === null || (customerUserId === null && before.customerUserId !== null);
    const matched = customerName
      ? await this.customers.lockIfAny(businessId, customerKeyOf(null, customerName))
      : undefined;
    return { chosen: drops ? null : undefined, matched };
  }

  /** What the request gives comes first, then the chosen customer's own details and rate. */
  async termsAfter(
    business: { id: string; taxRatePct: number },
    before: Terms,
    request: UpdateInvoiceRequest,
    { chosen, matched }: Choice,
  ): Promise<Terms> {
    const wasChosen = hasTypedCustomer(before) ? null : before.customerId;
    let terms = before;
    if (chosen !== undefined && (chosen?.id ?? null) !== wasChosen) {
      if (wasChosen) {
        const hadOwnRate = (await this.customers.get(business.id, wasChosen)).taxRatePct !== null;
        const { taxRatePct } = hadOwnRate ? business : before;
        terms = { ...NOBODY, customerName: before.customerName, taxRatePct };
      }
      if (chosen) {
        terms = {
          ...addressedTo(chosen),
          customerDetails: printedDetailsOf(chosen) || terms.customerDetails,
          taxRatePct: chosen.taxRatePct ?? terms.taxRatePct,
        };
      }
    }
    const { customerDetails = terms.customerDetails, taxRatePct = terms.taxRatePct } = request;
    if (!hasTypedCustomer(terms)) {
      const { customerId, customerUserId, accountUserId, customerKey } = terms;
      const customerName = request.customerName || terms.customerName;
      return {
        customerId,
        customerUserId,
        accountUserId,
        customerKey,
        customerName,
        customerDetails,
        taxRatePct,
      };
    }
    const { customerName = terms.customerName } = request;
    const matchedId = request.customerName === undefined ? terms.customerId : matched?.id;
    return { ...filedByName(customerName, matchedId), customerName, customerDetails, taxRatePct };
  }

  /** Refuses a change of customer that the invoice's origin rules out, or that looks like a slip. */
  requireAllowed(before: InvoiceDetailRow, after: Addressee, { chosen }: Choice): void {
    const isRenamed = nameIdentityOf(after.customerName) !== nameIdentityOf(before.customerName);
    if (before.sourceType === 'rental' && (isRenamed || after.customerId !== before.customerId)) {
      throw wrongState("A rental's invoice goes to its renter. The customer cannot be changed.");
    }
    // A reissue inherits its account, so whoever types another name may not know that it has one.
    if (before.replaces && before.accountUserId && isRenamed && chosen === undefined) {
      throw invalid({
        customerName: `This invoice would still go to the account of ${before.customerName}. Choose its customer too.`,
      });
    }
  }

  /** For a generated draft. The caller holds the customer's lock. */
  async addressee(businessId: string, idOrKey?: string | null): Promise<Addressee> {
    return idOrKey ? addressedTo(await this.customers.get(businessId, idOrKey)) : NOBODY;
  }

  /** Where the replacement of a void invoice is filed. */
  async lockToReissue(old: InvoiceDetailRow): Promise<Filing> {
    const customer = old.customerId && (await this.customers.lock(old.businessId, old.customerId));
    if (!customer) return filedByName(old.customerName);
    return old.issuedAt || !hasTypedCustomer(old)
      ? filedUnder(customer)
      : filedByName(old.customerName, customer.id);
  }

  /** Locks a draft and its customer, whom a typed name finds or makes, and files it under them. */
  async lockToSend(id: string): Promise<CustomerRecord> {
    const draft = await this.invoices.detail(id);
    refuseIf(whyNotSendInvoice(draft));
    const { businessId, customerKey } = draft;
    const customer = await (hasTypedCustomer(draft)
      ? this.customers.lockNamed(businessId, draft.customerName, draft.customerDetails)
      : this.customers.lock(businessId, customerKey));
    refuseIf(whyNotSendInvoice({ ...draft, ...(await this.invoices.lock(id)) }));
    const filing = { ...filedUnder(customer), customerKey: customer.key };
    if (await this.invoices.refile(id, customerKey, filing)) return customer;
    throw new ApiError(
      'edit_conflict',
      `${draft.number} has been given another customer. Check it, then send it.`,
    );
  }
}
