import { createServer as createPlainServer } from 'node:http';
import { createServer as createTlsServer, type ServerOptions } from 'node:https';
import type { Socket } from 'node:net';
import { LIMITS } from '@gtd/core/limits';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/accountRoutes';
import { authRoutes } from './accounts/authRoutes';
import { exportRoutes } from './export/routes';
import { applyBrowserPolicy } from './http/browserPolicy';
import { compressLargeReplies } from './http/compression';
import { sendError, sendProtocolError } from './http/errors';
import { healthRoutes } from './http/health';
import type { App } from './http/routes';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

// Longer than the usual proxy's, so that the server never closes a connection that is being reused.
const KEEP_ALIVE_MS = 125_000;

/**
 * Node pauses its parser for a request that comes before the last reply has drained, but TLS goes on
 * feeding it, and the connection dies of HPE_PAUSED. Once a socket has had a `data` listener, the
 * parser reads it as a stream, which does pause.
 */
function readAsStream(socket: Socket): void {
  const ignore = () => {};
  socket.on('data', ignore).off('data', ignore);
}

// Node's default list is copied for each connection, where it pins 8 KB of the shared buffer pool.
const ALPNCallback: ServerOptions['ALPNCallback'] = ({ protocols }) =>
  protocols.find((name) => name === 'http/1.1');

/** The whole HTTP interface, not yet listening. Without `tls` it speaks plain http. */
export async function buildApp(services: Services, tls?: ServerOptions): Promise<App> {
  const { TRUST_PROXY } = services.settings;
  const loggerInstance: FastifyBaseLogger = services.log;
  const serverOptions = { ...tls, keepAliveTimeout: KEEP_ALIVE_MS };
  const app = Fastify({
    loggerInstance,
    // A call logs one line at most, so it needs no logger of its own to tie lines together.
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: sendError,
    clientErrorHandler: sendProtocolError,
    // A call that arrives during shutdown is still answered, and its connection then closed.
    return503OnClosing: false,
    serverFactory: (handler) =>
      tls
        ? createTlsServer({ ...serverOptions, ALPNCallback }, handler).on(
            'secureConnection',
            readAsStream,
          )
        : createPlainServer(serverOptions, handler),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.decorateRequest('session');

  await applyBrowserPolicy(app, services.settings);
  compressLargeReplies(app, services.settings);
  await addApiRoutes(app, services);
  await serveWebApp(app, services.settings.WEB_DIR);
  return app;
}

/** Every route of the API. */
export async function addApiRoutes(app: App, services: Services): Promise<void> {
  healthRoutes(app, services);
  await syncRoutes(app, services);
  for (const addRoutes of [authRoutes, accountRoutes, exportRoutes]) addRoutes(app, services);
}
