import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { HttpError, notFound } from './errors';
import type { App } from './routes';

const API_PATH = /^\/(auth|sync|account|devices)(\/|$)/;
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const pathOf = (request: FastifyRequest) => request.url.replace(/\?.*/, '');

/** A missing script or a wrong API call must fail, and not be answered with the app's page. */
function wantsPage(request: FastifyRequest): boolean {
  const path = pathOf(request);
  if (!['GET', 'HEAD'].includes(request.method) || API_PATH.test(path) || path.includes('.'))
    return false;
  return path === '/' || (request.headers.accept?.includes('text/html') ?? false);
}

/** Serves the web build in `folder`, with its one page at every address of the app. */
export async function serveWebApp(app: App, folder: string | undefined): Promise<void> {
  const isBuilt = () => folder !== undefined && existsSync(join(folder, 'index.html'));

  app.setNotFoundHandler(async (request, reply) => {
    if (!wantsPage(request)) throw notFound();
    if (isBuilt()) return reply.header('cache-control', 'no-cache').sendFile('index.html', folder);
    throw new HttpError(404, 'not_found', 'The desktop app is not built. Run "npm run build".');
  });
  if (folder === undefined) return;

  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
  });
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const file = request.params['*'];
    if (!file.includes('.')) return reply.callNotFound();
    const lifetime = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply
      .header('cache-control', lifetime)
      .header('vary', 'accept-encoding')
      .sendFile(file, folder);
  });
}
