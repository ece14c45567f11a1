/** A problem that whoever runs the server can mend. It is printed as its message alone. */
export class OperatorError extends Error {}

/** Runs a step that depends on a setting, and names that setting if the step fails. */
export async function blameSetting<Result>(
  setting: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    // A connection tried on several addresses fails with an AggregateError that has no message.
    const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    const reason = first instanceof Error ? first.message : String(first);
    throw new OperatorError(`${setting} can't be used: ${reason}`, { cause });
  }
}
