import { X509Certificate } from 'node:crypto';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@gtd/core/time/units';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { loadCertificate } from './certificate';
import { readSettings } from './settings';

let DATA_DIR: string;
beforeEach(async () => {
  DATA_DIR = await mkdtemp(join(tmpdir(), 'gtd-certificate-'));
});
afterEach(() => rm(DATA_DIR, { recursive: true }));

const load = (env = {}, daysOn = 0) =>
  loadCertificate(readSettings({ DATA_DIR, ...env }), Date.now() + daysOn * DAY_MS);

test('the local certificate names this machine and PUBLIC_URL, and can sign no other', async () => {
  const { cert } = await load({ PUBLIC_URL: 'https://laptop.example.org:8443', HOST: '192.0.2.7' });
  const parsed = new X509Certificate(cert);
  for (const name of ['localhost', 'laptop.example.org']) expect(parsed.checkHost(name)).toBe(name);
  for (const ip of ['127.0.0.1', '::1', '192.0.2.7']) expect(parsed.checkIP(ip)).toBe(ip);
  expect(parsed.ca).toBe(false);
  expect((await stat(join(DATA_DIR, 'certificate-key.pem'))).mode & 0o777).toBe(0o600);
});

test('it is kept until it expires, lacks a name or is damaged', async () => {
  const first = await load();
  expect(await load({}, 800)).toEqual(first);

  const renamed = await load({ PUBLIC_URL: 'https://other.example.org' });
  expect(renamed.cert).not.toBe(first.cert);

  await writeFile(join(DATA_DIR, 'certificate-key.pem'), first.key);
  expect((await load()).cert).not.toBe(renamed.cert);

  const renewed = new X509Certificate((await load({}, 900)).cert);
  expect(Date.parse(renewed.validTo)).toBeGreaterThan(Date.now() + 1000 * DAY_MS);
});

test('your own certificate is used, and a file that does not fit is named', async () => {
  const own = await load();
  const [TLS_CERT, TLS_KEY] = [join(DATA_DIR, 'own.pem'), join(DATA_DIR, 'own.key')];
  await expect(load({ TLS_CERT, TLS_KEY })).rejects.toThrow('TLS_CERT');
  await writeFile(TLS_CERT, own.cert);
  await writeFile(TLS_KEY, (await load({}, 900)).key);
  await expect(load({ TLS_CERT, TLS_KEY })).rejects.toThrow('TLS_KEY');
  await writeFile(TLS_KEY, own.key);
  expect(await load({ TLS_CERT, TLS_KEY, TRUST_PROXY: '127.0.0.1' })).toEqual(own);
});
