import { TEST_CARD_TOKENS, type CardDetails, type Health } from '@rigyard/core';
import { ApiFailure } from '../server/failure';

/** Gives the same token for the same card, or a retry would be a second payment. */
export type CardTokenizer = (card: CardDetails) => Promise<string>;

export const TEST_CARDS = [
  { number: '4242 4242 4242 4242', outcome: 'Succeeds', token: TEST_CARD_TOKENS.succeeds },
  { number: '4000 0000 0000 0002', outcome: 'Is declined', token: TEST_CARD_TOKENS.declined },
  { number: '4000 0000 0000 0077', outcome: 'Takes 5 seconds', token: TEST_CARD_TOKENS.slow },
] as const;

const digitsOf = (number: string): string => number.replace(/\D/g, '');

const tokenizeTestCard: CardTokenizer = async (card) => {
  const known = TEST_CARDS.find(({ number }) => digitsOf(number) === digitsOf(card.number));
  if (known) return known.token;
  const message = 'This is a trial, so only the test cards work. Nothing was charged.';
  throw new ApiFailure({ code: 'invalid', message, fields: { number: message } });
};

// A real gateway has two halves: the server's, and a tokenizer here under `gateway`.
const TOKENIZERS: Partial<Record<Health['cards'], CardTokenizer>> = { test: tokenizeTestCard };

/** Undefined where the server takes no card that this app can turn into a token. */
export const tokenizerFor = (
  health: Pick<Health, 'cards'> | undefined,
): CardTokenizer | undefined => health && TOKENIZERS[health.cards];
