import { isTimeZone, type Day } from '../common/days';
import { Field, IsCurrency, IsFlag, IsTaxRate, IsText, IsWhole, PartialOf } from '../models';
import { IsContactPhone } from './fields';

export interface Business {
  id: string;
  ownerUserId: string;
  name: string;
  currency: string;
  taxRatePct: number;
  timeZone: string;
  address: string;
  taxNumber: string;
  howToPay: string;
  phone: string;
  /** Whether its page and listings show the phone number, and likewise the address. */
  phoneIsPublic: boolean;
  addressIsPublic: boolean;
  /** The yard's terms of hire and sale, as printed on its documents. */
  terms: string;
  /** A path on the server, which needs no sign-in. */
  logoUrl: string | null;
  /** Present while it is suspended: the operator's reason, which may be empty. */
  suspendedFor?: string;
  /** Nothing more can count on or before this day. */
  closedThrough: Day | null;
  ratingAvg: number;
  ratingCount: number;
}

export interface BusinessDetails extends Business {
  /** A rental, an invoice or a record of held money exists, so the currency can no longer change. */
  currencyLocked: boolean;
  nextInvoiceNumber: number;
  /** An invoice exists, so the number to start from can no longer be chosen. */
  numberingLocked: boolean;
}

export const IsFirstInvoiceNumber = (): PropertyDecorator =>
  IsWhole({ min: 1, max: 999_999_999, optional: true });

export class CreateBusinessRequest {
  @IsText({ max: 120, whenMissing: 'Enter the name of the business.' })
  name!: string;

  @IsCurrency()
  currency!: string;

  @IsTaxRate({ whenMissing: 'Enter a tax rate, or 0.' })
  taxRatePct!: number;

  @Field({
    optional: true,
    schema: { type: 'string', example: 'America/Chicago' },
    problem: (value) =>
      typeof value === 'string' && isTimeZone(value) ? undefined : 'Choose a time zone.',
  })
  timeZone?: string;

  @IsText({ max: 500, optional: true })
  address?: string;

  @IsText({ max: 60, optional: true })
  taxNumber?: string;

  @IsText({ max: 1000, optional: true })
  howToPay?: string;

  @IsContactPhone()
  phone?: string;

  @IsFlag({ optional: true })
  phoneIsPublic?: boolean;

  @IsFlag({ optional: true })
  addressIsPublic?: boolean;

  @IsText({ max: 5000, optional: true })
  terms?: string;

  @IsFirstInvoiceNumber()
  nextInvoiceNumber?: number;
}

export class UpdateBusinessRequest extends PartialOf(CreateBusinessRequest) {}
