import { Field } from '../models';

export const SIGNATURE_BOX = { width: 600, height: 300 } as const;
export const MAX_SIGNATURE_CHARACTERS = 16_000;

const STROKES = /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/;

export const IsSignature = (): PropertyDecorator =>
  Field({
    optional: true,
    schema: {
      type: 'string',
      maxLength: MAX_SIGNATURE_CHARACTERS,
      example: 'M40 200L90 80L140 210',
    },
    problem: (value) =>
      typeof value === 'string' && value.length <= MAX_SIGNATURE_CHARACTERS && STROKES.test(value)
        ? undefined
        : 'This signature cannot be read. Clear it and sign again.',
  });
