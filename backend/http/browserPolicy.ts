import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import cors from '@fastify/cors';
import { NEXT_PAGE_HEADER } from '@gtd/core/wire/sync';
import helmet from 'helmet';
import { isLoopback, type Settings } from '../config/settings';
import type { App } from './routes';

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  workerSrc: ["'self'"],
  manifestSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  // React Native for Web writes its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // The user may choose any backend, and the build may name a Sentry host.
  connectSrc: ["'self'", 'https:', 'wss:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Tells browsers what the desktop app may load, and that any page may call the API. */
export async function applyBrowserPolicy(app: App, settings: Settings): Promise<void> {
  // HSTS binds every port of a host, and forbids clicking past a renewed local certificate.
  const hasRealCertificate = settings.TLS_CERT !== undefined || settings.TRUST_PROXY.length > 0;
  const isPublic = hasRealCertificate && !isLoopback(new URL(settings.PUBLIC_URL).hostname);
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: isPublic && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  // The headers are the same for every reply, so they are worked out once, on a blank one.
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(blank.req, blank, () => {});
  const headers = {
    ...blank.getHeaders(),
    // No cookie is ever set, so another page can act only with a token that it already holds.
    'access-control-allow-origin': '*',
    'access-control-expose-headers': `retry-after, ${NEXT_PAGE_HEADER}`,
  };
  // Only as the reply leaves, by when a push has reached the other devices.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    reply.headers(headers);
    done();
  });

  // In a scope of its own, the plugin sees only the preflight requests.
  const preflight = { methods: ['GET', 'POST'], maxAge: 86_400, strictPreflight: false };
  await app.register(async (scope) => scope.register(cors, preflight));
}
