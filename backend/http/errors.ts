import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { InvalidInput } from '@gtd/core/records/validation';
import { ERROR_CODES, type WireError } from '@gtd/core/wire/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../database/outages';

const BODY_WAIT_MS = 2000;

/** A refusal, as the client gets it. Its message never quotes the request. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get body(): { error: WireError } {
    return { error: { code: this.code, message: this.message, field: this.field } };
  }
}

/** A refusal for now, which says in seconds when to try again. */
export class TryLater extends HttpError {
  constructor(
    status: number,
    code: string,
    message: string,
    readonly retryAfter: number,
  ) {
    super(status, code, message);
  }
}

/** The answer to a caller who asks too much or too often. */
export class TooManyCalls extends TryLater {
  constructor(retryAfter: number, message = 'Too many attempts. Wait a minute, then try again.') {
    super(429, 'rate_limited', message, retryAfter);
  }
}

/** The answer to a token that is missing, bad, expired or signed out. */
export const unauthorized = () => new HttpError(401, 'unauthorized', 'Sign in again to continue.');

/** The answer to any call for a deleted account. */
export const accountDeleted = () =>
  new HttpError(410, ERROR_CODES.accountDeleted, 'This account has been deleted.');

/** The answer to an address that leads nowhere. */
export const notFound = () => new HttpError(404, 'not_found', 'There is nothing at this address.');

/** The answer while the database or its disk is out of order. */
export const unavailable = () =>
  new TryLater(
    503,
    ERROR_CODES.unavailable,
    "The backend can't save just now. Try again later.",
    5,
  );

/** Any failure, as the client should get it. */
function toHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (isOutage(error)) return unavailable();
  if (error instanceof InvalidInput)
    return new HttpError(400, 'invalid', error.message, error.field);
  if (hasZodFastifySchemaValidationErrors(error)) return fromSchemaIssue(error.validation[0]);
  return fromFramework(error);
}

function fromSchemaIssue(issue?: { instancePath: string; message?: string }) {
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || undefined;
  return new HttpError(400, 'invalid', issue?.message ?? 'This is not valid.', field);
}

function fromFramework({ statusCode = 500, code }: Partial<FastifyError>): HttpError {
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY' || code === 'FST_ERR_CTP_EMPTY_JSON_BODY') {
    return new HttpError(400, 'bad_json', 'The request body is not valid JSON.');
  }
  if (statusCode === 404) return notFound();
  if (statusCode === 413) return new HttpError(413, 'too_large', 'The request body is too large.');
  if (statusCode === 415) {
    return new HttpError(415, 'unsupported_media_type', 'Send the body as application/json.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, 'bad_request', 'The request could not be understood.');
  }
  return new HttpError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

/** Answers any failure in the one error format. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const refusal = toHttpError(error);
  const { status, body } = refusal;
  // An outage is logged once, by /health's watch, as its disk may be full.
  if (status === 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  if (refusal instanceof TryLater) reply.header('retry-after', refusal.retryAfter);
  reply.code(status).header('cache-control', 'no-store').type('application/json');
  void discardBody(request.raw).then(() => void reply.send(body));
}

/** A client that is cut off while it sends sees a broken connection, and never the refusal. */
async function discardBody(request: IncomingMessage): Promise<void> {
  const { complete, headers } = request;
  if (complete || !(headers['content-length'] ?? headers['transfer-encoding'])) return;
  await finished(request.resume(), { signal: AbortSignal.timeout(BODY_WAIT_MS) }).catch(() => {});
}

/** The same for bytes that never became a request. */
export function sendProtocolError({ code }: { code: string }, socket: Socket): void {
  const statusCode = { HPE_HEADER_OVERFLOW: 431, ERR_HTTP_REQUEST_TIMEOUT: 408 }[code] ?? 400;
  const body = JSON.stringify(fromFramework({ statusCode }).body);
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
