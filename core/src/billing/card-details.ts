import { isCreditCard } from 'class-validator';
import type { Day } from '../common/days';
import { Field, IsMoney, onText } from '../models';
import type { Money } from '../numbers/money';

const EXPIRY = /^(0[1-9]|1[0-2])\/?(?:20)?(\d\d)$/;

const IsCardText = (message: string, isRight: (text: string) => boolean): PropertyDecorator =>
  Field({
    schema: { type: 'string' },
    whenMissing: message,
    clean: onText((text) => text.replace(/[\s-]/g, '')),
    problem: (value) => (typeof value === 'string' && isRight(value) ? undefined : message),
  });

/** What the card form asks for. It stays on the device: no route takes it. */
export class CardForm {
  @IsMoney({ positive: true, whenMissing: 'Enter the amount to pay.' })
  amount!: Money;

  @IsCardText('Check the long number on the card.', isCreditCard)
  number!: string;

  @IsCardText('Enter the month and year, as MM/YY.', (text) => EXPIRY.test(text))
  expiry!: string;

  @IsCardText('Enter the 3 or 4 digits.', (text) => /^\d{3,4}$/.test(text))
  securityCode!: string;
}

export type CardDetails = Omit<CardForm, 'amount'>;

/** A card is good through the last day of its month. */
export const hasCardExpired = (expiry: string, today: Day): boolean =>
  expiry.replace(EXPIRY, '20$2-$1') < today.slice(0, 7);
