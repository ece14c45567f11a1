import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { buildExport } from '../export/buildExport';
import { LIMITS } from '../limits';
import { checkExportSize, readExport } from './readExport';

const account = new MemoryAccount();
const item = account.add('item', { title: 'Crème 📦', notes: 'One\r\ntwo' });
const exported = buildExport({
  records: account.records,
  user: account.user,
  devices: [],
  now: account.now,
});
const text = JSON.stringify(exported, null, 2);
const read = (content) => readExport(Buffer.from(content));
const changed = (members) => JSON.stringify({ ...exported, ...members });

test.each([
  ['as saved', text],
  ['with a byte-order mark', `\ufeff${text}`],
  ['with other line ends', `${text.replaceAll('\n', '\r\n')}\r\n`],
  ['with tabs', JSON.stringify(exported, null, '\t')],
  ['on one line', JSON.stringify(exported)],
])('an export reads the same %s', (_how, content) => {
  expect(read(content).lists.item).toEqual([item]);
});

test('a file that is cut short anywhere says so', () => {
  const bytes = Buffer.from(text);
  for (let end = text.indexOf(':'); end < bytes.length; end++) {
    expect(() => readExport(bytes.subarray(0, end))).toThrow('cut short');
  }
});

test.each([
  ['is empty', ' \n'],
  ['not an export', 'title,notes\nCall plumber,'],
  ['not an export', '{"tasks":[]}'],
  ['not an export', 'null'],
  ['not UTF-8', Buffer.from(text, 'latin1')],
  ['newer version', changed({ formatVersion: 2 })],
  ['newer version', changed({ habits: [{ name: 'Run' }] })],
  ['wrong "exportedAt"', changed({ exportedAt: 'yesterday' })],
  ['lacks "projects"', changed({ projects: undefined })],
  ['Entry 2 of "items" is no record', changed({ items: [item, 7] })],
  [`wrong "title". The title can't be empty`, changed({ items: [{ ...item, title: ' ' }] })],
])('a refusal names the cause: %s', (cause, content) => {
  expect(() => read(content)).toThrow(cause);
});

test('a file past the limit is refused by its size', () => {
  checkExportSize(LIMITS.importBytes);
  expect(() => checkExportSize(LIMITS.importBytes + 1)).toThrow('larger than 160 MB');
});

test("an earlier release's record gains defaults, and a later one's keeps its fields", () => {
  const { priority, ...earlier } = item;
  const [got] = read(changed({ items: [{ ...earlier, energy: 'low' }] })).lists.item;
  expect(got).toEqual({ ...item, priority, energy: 'low' });
});
