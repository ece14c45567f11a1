import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('the defaults serve this machine alone, over TLS', () => {
  expect(readSettings({ PORT: '', TRUST_PROXY: ' ' })).toMatchObject({
    PORT: 8443,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://localhost:8443',
    TRUST_PROXY: [],
    SIGNUP: 'open',
    REGION: 'custom',
  });
});

test('case, spaces and a trailing slash are forgiven', () => {
  const given = {
    SIGNUP: ' Closed',
    REGION: 'EU\r',
    PUBLIC_URL: 'HTTPS://GTD.example.org/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  };
  expect(readSettings(given)).toMatchObject({
    SIGNUP: 'closed',
    REGION: 'eu',
    PUBLIC_URL: 'https://gtd.example.org',
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'http://gtd.example.org'],
  ['PUBLIC_URL', 'gtd.example.net'],
  ['PUBLIC_URL', 'https://example.org/gtd'],
  ['DATABASE_URL', 'mysql://root:secret@localhost/gtd'],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', 'nobody'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SIGNUP', 'maybe'],
  ['REGION', 'asia'],
  ['TLS_CERT', 'alone.pem'],
  ['TLS_KEY', 'alone.pem'],
])('%s=%s is refused by name, without showing the value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow(value);
});
