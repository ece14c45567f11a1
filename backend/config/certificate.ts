import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { DAY_MS } from '@gtd/core/time/units';
import { prepareDataDir } from './dataDir';
import { blameSetting } from './operatorError';
import type { Settings } from './settings';

export interface Certificate {
  cert: string;
  key: string;
}

// Apple's systems refuse a certificate that lasts more than 825 days, even a trusted one.
const LIFETIME_MS = 820 * DAY_MS;
const RENEW_BEFORE_MS = 7 * DAY_MS;

/** Where the certificate that the server makes for itself is kept. */
export const localCertificatePath = (dataDir: string) => join(dataDir, 'certificate.pem');

/** The certificate to serve with, or none behind a proxy that ends TLS. */
export async function loadCertificate(
  settings: Settings,
  now: number,
): Promise<Certificate | undefined> {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY } = settings;
  if (TLS_CERT && TLS_KEY) {
    const cert = await blameSetting('TLS_CERT', () => readFile(TLS_CERT, 'utf8'));
    const key = await blameSetting('TLS_KEY', () => readFile(TLS_KEY, 'utf8'));
    await blameSetting('TLS_CERT', () => new X509Certificate(cert));
    await blameSetting('TLS_KEY', () => checkPair({ cert, key }));
    return { cert, key };
  }
  if (TRUST_PROXY.length > 0) return undefined;
  return blameSetting('DATA_DIR', () => loadLocalCertificate(settings, now));
}

function checkPair({ cert, key }: Certificate): X509Certificate {
  const parsed = new X509Certificate(cert);
  if (!parsed.checkPrivateKey(createPrivateKey(key)))
    throw new Error("it is not the certificate's key");
  return parsed;
}

async function loadLocalCertificate({ DATA_DIR, PUBLIC_URL, HOST }: Settings, now: number) {
  const certPath = localCertificatePath(DATA_DIR);
  const keyPath = join(DATA_DIR, 'certificate-key.pem');
  const publicHost = new URL(PUBLIC_URL).hostname.replace(/^\[|\]$/g, '');
  const hosts = new Set(['localhost', '127.0.0.1', '::1', publicHost, HOST]);
  const names = [...hosts].filter((host) => host !== '0.0.0.0' && host !== '::');

  try {
    const stored = { cert: await readFile(certPath, 'utf8'), key: await readFile(keyPath, 'utf8') };
    if (stillServes(checkPair(stored), names, now)) return stored;
  } catch {
    // Missing or damaged, it is made anew like an expired one.
  }
  const made = await makeCertificate(names, now);
  await prepareDataDir(DATA_DIR);
  await writeFile(keyPath, made.key, { mode: 0o600 });
  await writeFile(certPath, made.cert, { mode: 0o600 });
  return made;
}

function stillServes(certificate: X509Certificate, names: string[], now: number): boolean {
  return (
    Date.parse(certificate.validFrom) <= now &&
    Date.parse(certificate.validTo) > now + RENEW_BEFORE_MS &&
    names.every((name) => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)))
  );
}

/** Not an authority: whoever trusts it trusts these names alone, even if its key is stolen. */
async function makeCertificate(names: string[], now: number): Promise<Certificate> {
  const { generate } = await import('selfsigned');
  // Trust stores look certificates up by subject, so a renewed one needs a subject of its own.
  const subject = [{ name: 'commonName', value: `GTD Organizer ${randomUUID().slice(0, 8)}` }];
  const { cert, private: key } = await generate(subject, {
    keyType: 'ec',
    curve: 'P-256',
    algorithm: 'sha256',
    notBeforeDate: new Date(now - DAY_MS),
    notAfterDate: new Date(now + LIFETIME_MS),
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: names.map((name) =>
          isIP(name) ? { type: 7, ip: name } : { type: 2, value: name },
        ),
      },
    ],
  });
  return { cert, key };
}
