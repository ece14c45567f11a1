import { once } from 'node:events';
import { createServer } from 'node:https';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { loadCertificate } from '../../backend/config/certificate';
import { buildWebIfStale } from '../../scripts/buildWeb.js';
import { NodeDevice } from '../support/nodeDevice';
import { startStandIn } from '../support/standIn';
import { expect, goTo, newBrowserDevice, signIn, test } from './support/fixtures';

const TITLE = 'Call plumber';

// The build fixes the DSN before a port is known, so the browser is rerouted to the stand-in.
const SENTRY = 'https://sentry.invalid';

/** Leaves two errors uncaught, each with the title in it. */
async function crash(page: Page) {
  await page.evaluate((title) => {
    void Promise.reject({ title });
    setTimeout(() => {
      throw new TypeError(`Could not save ${title}\nplumber@example.com:1:2`);
    });
  }, TITLE);
}

test('a crash reaches Sentry without the title in its message', async ({ browser }) => {
  test.setTimeout(600_000);
  const dist = resolve('mobile/.expo/with-sentry');
  const dsn = `${SENTRY.replace('//', '//key@')}/1`;
  await buildWebIfStale({ dist, env: { EXPO_PUBLIC_SENTRY_DSN: dsn } });
  const standIn = await startStandIn({ env: { WEB_DIR: dist } });
  const account = await NodeDevice.start(standIn.url);
  const id = await account.create('item', { kind: 'action', title: TITLE });

  const received: string[] = [];
  const certificate = await loadCertificate(standIn.services.settings, Date.now());
  const sentry = createServer(certificate, async (request, reply) => {
    received.push(
      `${JSON.stringify([request.url, request.headers.referer])}\n${await text(request)}`,
    );
    reply.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(sentry, 'listening');

  const page = await newBrowserDevice(browser);
  let reachable = true;
  let attempts = 0;
  await page.route(`${SENTRY}/**`, (route) => {
    attempts += 1;
    const url = route.request().url().replace(SENTRY, `https://127.0.0.1:${sentry.address().port}`);
    return reachable ? route.continue({ url }) : route.abort();
  });
  await signIn(page, standIn.url, account.email);
  await page.waitForFunction(() => window.onerror);
  await goTo(page, 'Next');
  await page.getByRole('button', { name: TITLE }).click();

  reachable = false;
  await page.evaluate(() => void Promise.reject(new SyntaxError('Dropped')));
  await expect.poll(() => attempts).toBe(1);
  reachable = true;
  await crash(page);
  await expect.poll(() => received.length).toBe(2);

  // A crash while drawing is caught by React, and has frames in the app's own code.
  await page.evaluate((title) => {
    const create = document.createElement.bind(document);
    document.createElement = (tag, ...rest) => {
      if (tag === 'input') throw new RangeError(`Could not draw ${title}`);
      return create(tag, ...rest);
    };
  }, TITLE);
  await goTo(page, 'Settings');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect.poll(() => received.length).toBe(3);

  const all = received.join('\n');
  expect(all).toContain('"type":"TypeError"');
  expect(received[2]).toMatch(/"type":"RangeError".*"filename":"app:\/\/\/[\w-]+\.js"/);
  expect(all.match(/^\{"type":"\w+"/gm)).toEqual(Array(3).fill('{"type":"event"'));
  for (const secret of ['plumber', 'SyntaxError', id, account.email, '/next', '/settings']) {
    expect(all).not.toContain(secret);
  }
  await page.context().close();
  sentry.closeAllConnections();
  sentry.close();
  await Promise.all([account.close(), standIn.stop()]);
});

test('with no DSN, the app contacts nothing but its backend', async ({
  account,
  backend,
  browser,
}) => {
  const page = await newBrowserDevice(browser, { serviceWorkers: 'allow' });
  const addresses: string[] = [];
  page.context().on('request', (request) => addresses.push(request.url()));
  page.on('websocket', (socket) => addresses.push(socket.url()));

  await signIn(page, backend.url, account.email);
  await crash(page);
  for (const place of ['Today', 'Green Days', 'Settings']) await goTo(page, place);
  await expect(page.getByRole('heading', { name: 'Sync status' })).toBeVisible();

  const hosts = addresses.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([new URL(backend.url).host]));
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
  await page.context().close();
});
