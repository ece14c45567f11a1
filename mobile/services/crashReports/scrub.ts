import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// A report is built anew from the few parts known to hold no user content. Messages go, since any
// may quote a title, and so do frames outside the app's own code, since the parser reads a line of
// a message such as "ann@example.com" as one.

const ERROR_TYPE = /^(\w{0,40}(Error|Exception)|InvalidInput|UnhandledRejection)$/;
const BUNDLE = /(?:^|\/)(main\.jsbundle|index\.android\.bundle|[\w-]+-[0-9a-f]{32}\.js)$/;
const FUNCTION_NAME = /^[\w$.]{1,80}$/;

/** The report as it may leave the device: error types, places in the code, release and platform. */
export function scrubReport(event: ErrorEvent, platformName: string): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions?.length) return null;
  const { event_id, timestamp, level, platform, release, environment } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    tags: { os: platformName },
    exception: { values: exceptions.map(scrubException) },
  };
}

function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.flatMap(scrubFrame) ?? [];
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
}

function scrubFrame({ filename = '', function: name = '', lineno, colno }: StackFrame) {
  const bundle = BUNDLE.exec(filename)?.[1];
  if (!bundle) return [];
  const safeName = FUNCTION_NAME.test(name) ? name : '?';
  return [{ filename: `app:///${bundle}`, function: safeName, lineno, colno, in_app: true }];
}
