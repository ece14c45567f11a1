import { Server as TlsServer } from 'node:https';
import type { AddressInfo, Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from '@gtd/core/time/units';
import { buildApp } from './app';
import { loadCertificate } from './config/certificate';
import { blameSetting } from './config/operatorError';
import type { App } from './http/routes';
import { purge } from './jobs/purge';
import { repeat, type Job } from './jobs/repeat';
import { pushDueReminders } from './reminders/pushDueReminders';
import type { Services } from './services';

// Time for devices to come back after a restart, before reminders that came due meanwhile go out.
const RECONNECT_GRACE_MS = 5000;
const CLOSING_GRACE_MS = 5000;

/** Listens and runs the timed jobs. `stop` lets calls in progress finish, and leaves the database open. */
export async function startServer(services: Services) {
  const { settings, log, now } = services;
  const app = await buildApp(services, await loadCertificate(settings, now()));
  const closeApp = gracefulClose(app);
  await purge(services);
  await app.ready();
  await blameSetting(`HOST ${settings.HOST} with PORT ${settings.PORT}`, () =>
    app.listen({
      host: settings.HOST,
      port: settings.PORT,
      listenTextResolver: (at) => `Listening on ${at.replace(/^\w+:\/\//, '')}`,
    }),
  );
  // With PORT=0 the system has only now chosen the port.
  const { port } = app.server.address() as AddressInfo;
  settings.PUBLIC_URL = settings.PUBLIC_URL.replace(/:0$/, `:${port}`);

  const jobs: Job[] = [
    { name: 'purge', everyMs: HOUR_MS, run: () => purge(services) },
    { name: 'certificate', everyMs: HOUR_MS, run: () => reloadCertificate(app, services) },
    {
      name: 'reminders',
      everyMs: 1000,
      firstAfterMs: RECONNECT_GRACE_MS,
      run: () => pushDueReminders(services),
    },
  ];
  const stopJobs = jobs.map((job) => repeat(job, log));

  return {
    async stop() {
      const graceOver = sleep(CLOSING_GRACE_MS, undefined, { ref: false });
      await Promise.all([closeApp(), ...stopJobs.map((stop) => stop())]);
      await Promise.race([services.mailer.settle(), graceOver]);
    },
  };
}

/** Takes up renewed certificate files, and renews the local certificate, without a restart. */
async function reloadCertificate({ server }: App, { settings, now }: Services) {
  const certificate = await loadCertificate(settings, now());
  if (certificate && server instanceof TlsServer) server.setSecureContext(certificate);
}

/** Returns what closes the app: idle connections go at once, and busy ones get a little time. */
function gracefulClose(app: App): () => Promise<void> {
  // Node's own list leaves out WebSockets and unfinished TLS handshakes.
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  return async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadline = setTimeout(
      () => sockets.forEach((socket) => socket.destroy()),
      CLOSING_GRACE_MS,
    );
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
