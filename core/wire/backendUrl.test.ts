import { expect, test } from 'vitest';
import { parseBackendUrl } from './backendUrl';

test.each([
  [' https://gtd.example.org/ ', 'https://gtd.example.org'],
  ['HTTPS://GTD.Example.ORG', 'https://gtd.example.org'],
  ['gtd.example.org', 'https://gtd.example.org'],
  ['localhost:8443/', 'https://localhost:8443'],
  ['https://gtd.example.org:443/?a=1#b\r\n', 'https://gtd.example.org'],
  ['https:// example.org/gtd//', 'https://example.org/gtd'],
])('%j is read as %s', (typed, address) => {
  expect(parseBackendUrl(typed)).toBe(address);
});

test.each([
  ['http://gtd.example.org', /not encrypted/],
  [' HTTP://localhost', /not encrypted/],
  ['ftp://example.org', /https/],
  ['  ', /Enter/],
  ['https://', /not a web address/],
  ['me@example.org', /name and password/],
])('%j is refused with the reason', (typed, reason) => {
  expect(() => parseBackendUrl(typed)).toThrow(reason);
});
