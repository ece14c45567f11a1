import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@gtd/core/time/units';
import type { FastifyRequest } from 'fastify';
import { createAccount } from '../../backend/accounts/accounts';
import { createAuth } from '../../backend/accounts/auth';
import { hashPassword } from '../../backend/accounts/passwords';
import { startSession } from '../../backend/accounts/sessions';
import { buildApp } from '../../backend/app';
import { loadCertificate } from '../../backend/config/certificate';
import {
  accountDeleted,
  HttpError,
  TooManyCalls,
  unauthorized,
  unavailable,
} from '../../backend/http/errors';
import { purge } from '../../backend/jobs/purge';
import { pushDueReminders } from '../../backend/reminders/pushDueReminders';
import type { Services } from '../../backend/services';
import { fatalCode } from '../../backend/sync/StreamSocket';
import {
  startTestServices,
  TEST_PASSWORD,
  type TestAppOptions,
} from '../../backend/testing/testApp';

/** The account that every stand-in starts with. These tokens neither expire nor rotate. */
export const STAND_IN = {
  email: 'stand-in@example.org',
  password: TEST_PASSWORD,
  accessToken: 'stand-in-access-token',
  refreshToken: 'stand-in-refresh-token',
};

/** Which calls a switch catches: by default all but `/health`, until `reset`. */
export interface Scope {
  /** The start of the path, such as `/sync`. Give `/` to catch `/health` too. */
  path?: string;
  times?: number;
  when?: (body: unknown) => boolean;
}

type Fault = { delayMs: number } | { error: HttpError } | { drop: 'before' | 'after' };

async function addFixedAccount(services: Services) {
  const passwordHash = await hashPassword(STAND_IN.password);
  const userId = await createAccount(services, {
    email: STAND_IN.email,
    timezone: 'UTC',
    passwordHash,
  });
  const { user, ...real } = await startSession(services, userId);
  const codec = services.tokens;
  const access = (await codec.read(real.accessToken))!;
  const refresh = (await codec.read(real.refreshToken))!;
  services.tokens = {
    async read(token) {
      if (token === STAND_IN.accessToken)
        return { ...access, exp: (services.now() + DAY_MS) / 1000 };
      return token === STAND_IN.refreshToken ? refresh : codec.read(token);
    },
    sign: async (claims) =>
      claims.sid === access.sid ? STAND_IN[`${claims.use}Token`] : codec.sign(claims),
  };
  services.auth = createAuth(services.db, services.tokens, services.now);
  return { accessToken: STAND_IN.accessToken, refreshToken: STAND_IN.refreshToken, user };
}

/** The real routes over a fresh database, in this process, with switches that make calls fail. */
export async function startStandIn({
  tls = true,
  env,
  database,
}: TestAppOptions & { tls?: boolean } = {}) {
  const { services, clock, close } = await startTestServices({
    database,
    env: { AUTH_CALLS_PER_MINUTE: '1000000', ...env },
  });
  const tokens = await addFixedAccount(services);
  const calls: { method: string; path: string; body: unknown }[] = [];
  let switches: (Scope & { fault: Fault })[] = [];
  let streamBlocked = false;

  function faultsFor(path: string, body?: unknown): Fault[] {
    const caught = switches.filter(
      (scope) =>
        scope.times !== 0 &&
        (scope.path ? path.startsWith(scope.path) : path !== '/health') &&
        (!scope.when || (body !== undefined && scope.when(body))),
    );
    for (const scope of caught) if (scope.times) scope.times -= 1;
    return caught.map(({ fault }) => fault);
  }

  const certificate = tls ? await loadCertificate(services.settings, Date.now()) : undefined;
  const app = await buildApp(services, certificate);
  const replyLost = new WeakSet<FastifyRequest>();

  app.addHook('preValidation', async (request, reply) => {
    const path = request.url.replace(/\?.*/, '');
    calls.push({ method: request.method, path, body: request.body });
    if (request.ws && streamBlocked) throw new HttpError(403, 'blocked', 'WebSockets are blocked.');
    for (const fault of request.ws ? [] : faultsFor(path, request.body)) {
      if ('delayMs' in fault) await sleep(fault.delayMs);
      else if ('error' in fault) throw fault.error;
      else if (fault.drop === 'after') replyLost.add(request);
      else return void reply.hijack().raw.destroy();
    }
  });
  app.addHook('onSend', async (request) => {
    if (replyLost.has(request)) request.socket.destroy();
  });

  // A hello counts as a call to /sync/stream.
  app.websocketServer.on('connection', (socket) => {
    const emit = socket.emit.bind(socket);
    let queue = Promise.resolve();
    async function receive(data: Buffer, isBinary: boolean) {
      const message = await json(Readable.from([data])).catch(() => undefined);
      const path = '/sync/stream';
      calls.push({ method: 'STREAM', path, body: message });
      for (const fault of faultsFor(path, message)) {
        if ('delayMs' in fault) await sleep(fault.delayMs);
        else if ('error' in fault) return socket.close(fatalCode(fault.error) ?? 1011);
        else if (fault.drop === 'after') socket.send = () => socket.terminate();
        else return socket.terminate();
      }
      emit('message', data, isBinary);
    }
    socket.emit = (event, ...details) => {
      if (event !== 'message') return emit(event, ...details);
      queue = queue.then(() => receive(details[0], details[1]));
      return true;
    };
  });

  await app.listen({ host: '127.0.0.1', port: 0 });
  const { port } = app.server.address() as AddressInfo;
  const url = `${tls ? 'https' : 'http'}://127.0.0.1:${port}`;
  const add = (fault: Fault, scope?: Scope) => void switches.push({ ...scope, fault });
  const cutStreams = () => app.websocketServer.clients.forEach((socket) => socket.terminate());

  return {
    url,
    ca: certificate?.cert,
    tokens,
    clock,
    services,
    /** Every call that got past the token check, in order. */
    calls,
    force: (status: 401 | 410, scope?: Scope) =>
      add({ error: status === 401 ? unauthorized() : accountDeleted() }, scope),
    refuse: (status = 500, scope?: Scope) =>
      add(
        {
          error:
            status === 429
              ? new TooManyCalls(1)
              : new HttpError(status, 'refused', 'The call was refused.'),
        },
        scope,
      ),
    /** Answers as a backend does whose disk is full or whose database is read-only. */
    refuseWrites() {
      for (const path of ['/sync/push', '/health']) add({ error: unavailable() }, { path });
    },
    delay: (delayMs: number, scope?: Scope) => add({ delayMs }, scope),
    /** Closes the connection with no reply, `before` the call has any effect or `after` its commit. */
    drop: (moment: 'before' | 'after', scope?: Scope) => add({ drop: moment }, scope),
    cutStreams,
    /** Cuts open streams and refuses new ones, as a proxy without WebSockets would. */
    blockStream() {
      streamBlocked = true;
      cutStreams();
    },
    /** Turns every switch off. */
    reset() {
      switches = [];
      streamBlocked = false;
    },
    /** No job runs by itself: move the clock, then call these. */
    purge: () => purge(services),
    pushDueReminders: () => pushDueReminders(services),
    async stop() {
      cutStreams();
      app.server.closeAllConnections();
      await app.close();
      await close();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
