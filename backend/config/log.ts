import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's kind and place. Its message is left out, since parsers and drivers quote their input. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const trace = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: trace.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** A JSON logger through which neither users' text nor tokens can pass by accident. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: describeError, req: () => undefined, res: () => undefined },
      hooks: {
        // Left alone, pino and Fastify use an error's message as the line's text.
        logMethod([first, ...rest], write) {
          const details: unknown = first instanceof Error ? { err: first } : first;
          const error = details instanceof Object && 'err' in details ? details.err : undefined;
          const quotesError =
            error instanceof Error && (rest[0] ?? error.message) === error.message;
          if (quotesError) write.call(this, details, 'Unexpected error');
          else write.call(this, first, ...rest);
        },
      },
    },
    destination,
  );
}
