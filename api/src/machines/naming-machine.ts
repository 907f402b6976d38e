import { machineTitle } from '@rigyard/core';
import { ApiError } from '../common/api-error';

type Naming = (refusal: ApiError) => ApiError;

/** One machine's part of a request that may have several. */
export interface Named {
  naming?: Naming;
}

/** Makes a refusal name the machine that it is about, beside that one's field. */
export const namingMachine =
  (
    machine: { id: string | null; name: string; unitNumber?: string | null },
    placeOf: (field?: string) => string,
  ): Naming =>
  ({ message, body: { code, fields, details } }) => {
    const title = machineTitle(machine);
    const named = (text: string): string => {
      if (text.startsWith(`${title}: `)) return text;
      return text.startsWith(`${machine.name} `)
        ? title + text.slice(machine.name.length)
        : `${title}: ${text}`;
    };
    const placed = Object.entries(fields ?? {}).map(([field, text]) => [
      placeOf(field),
      named(text),
    ]);
    return new ApiError(code, named(message), {
      fields: fields ? Object.fromEntries(placed) : { [placeOf()]: named(message) },
      details: { ...details, machineId: machine.id },
    });
  };

export async function judgeEach<Part extends Named, Result>(
  parts: readonly Part[],
  judge: (part: Part, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, part] of parts.entries()) {
    try {
      results.push(await judge(part, index));
    } catch (error) {
      throw error instanceof ApiError && part.naming ? part.naming(error) : error;
    }
  }
  return results;
}
