import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { LIMITS } from '../limits';
import { contextIdFor, contextKey } from '../records/derivedIds';
import { createRecord } from '../records/edits';
import { allLive } from '../records/reader';
import { InvalidInput } from '../records/validation';
import { addContext, deleteContext, renameContext } from './edits';
import { CONTEXT_COLORS } from './palette';

function add(account: MemoryAccount, name: string) {
  const edits = addContext(account, name);
  account.save(edits);
  return account.get('context', edits[0].id);
}

test('two devices that add one name make one context, and neither overwrites a colour', () => {
  const account = new MemoryAccount();
  const id = contextIdFor(account.userId, 'café');
  expect(addContext(account, ' CAFE\u0301 ')).toMatchObject([{ id, chosen: ['name'] }]);
});

test.each([
  [' pHONE ', 'A context with this name already exists.'],
  ['  ', "The name can't be empty."],
  ['x'.repeat(41), 'The name can have at most 40 characters.'],
])('%j is refused', (name, message) => {
  const account = new MemoryAccount();
  add(account, 'Phone');
  const home = add(account, 'Home');
  expect(() => addContext(account, name)).toThrow(message);
  expect(() => renameContext(account, home.id, name)).toThrow(message);
});

test('a context past the limit is refused', () => {
  const account = new MemoryAccount();
  const numbers = Array.from({ length: LIMITS.contexts }, (_, n) => n);
  account.save(
    numbers.map((n) => createRecord('context', account.newId(), { name: `Place ${n}` })),
  );
  expect(() => addContext(account, 'Garden')).toThrow('at most 1000 contexts');
});

test('a context may change the case of its own name', () => {
  const account = new MemoryAccount();
  const { id } = add(account, 'phone');
  account.save(renameContext(account, id, 'Phone'));
  expect(account.get('context', id).name).toBe('Phone');
});

test('colours repeat only once all are in use', () => {
  const account = new MemoryAccount();
  const colors = CONTEXT_COLORS.map(({ name }) => add(account, name).color);
  expect(colors).toEqual(CONTEXT_COLORS.map(({ value }) => value));
});

test('whatever is added, renamed or deleted, names stay unique and adding replaces nothing', () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'rename', 'delete'),
    fc.constantFrom('Phone', 'phone ', 'Home', 'HOME', 'Desk'),
  );
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      const account = new MemoryAccount();
      for (const [action, name] of steps) {
        const [first] = allLive(account.records, 'context');
        const held = [...account.records.all('context')].map(({ id }) => id);
        try {
          if (action === 'add') expect(held).not.toContain(add(account, name).id);
          else if (first && action === 'delete') account.save(deleteContext(first.id));
          else if (first) account.save(renameContext(account, first.id, name));
        } catch (error) {
          if (!(error instanceof InvalidInput)) throw error;
        }
        const keys = allLive(account.records, 'context').map(({ name }) => contextKey(name));
        expect(new Set(keys).size).toBe(keys.length);
      }
    }),
  );
});
