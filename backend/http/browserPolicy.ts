import cors from '@fastify/cors';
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
  // Made once: Fastify's plugin for it would parse the policy again on every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: isPublic && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );

  // No cookie is ever set, so another page can act only with a token that it already holds.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST'],
    exposedHeaders: ['retry-after'],
    maxAge: 86_400,
    strictPreflight: false,
  });

  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
