import type * as z from 'zod';

/** Input that a rule refuses. The message is written for the user, and never quotes their text. */
export class InvalidInput extends Error {
  constructor(
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.name = 'InvalidInput';
  }
}

/** Parses input, or throws the first problem as an InvalidInput that names its field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  field?: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InvalidInput(
    issue?.message ?? 'This is not valid.',
    field ?? issue?.path[0]?.toString(),
  );
}
