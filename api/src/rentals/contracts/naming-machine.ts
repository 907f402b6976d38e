import { ApiError } from '../../common/api-error';

/** Where a request has several machines, a refusal names the one that it is about, beside that one's field. */
export async function namingMachine<Result>(
  machine: { id: string | null; name: string },
  placeOf: (field?: string) => string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, fields, details } = error.body;
    const named = (text: string): string =>
      text.startsWith(`${machine.name} `) ? text : `${machine.name}: ${text}`;
    const placed = Object.entries(fields ?? {}).map(([field, text]) => [
      placeOf(field),
      named(text),
    ]);
    throw new ApiError(code, named(error.message), {
      fields: fields ? Object.fromEntries(placed) : { [placeOf()]: named(error.message) },
      details: { ...details, machineId: machine.id },
    });
  }
}
