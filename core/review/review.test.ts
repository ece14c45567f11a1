import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { byName, newProject, partKeyOf } from '../projects/projects';
import { finishReview, stalledProjects } from './review';

test('a project is stalled unless it has an open action', () => {
  const item = fc.record({
    kind: fc.constantFrom('inbox', 'action', 'waiting', 'someday', 'reference'),
    status: fc.constantFrom('open', 'done', 'cancelled'),
    inProject: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(item, { maxLength: 6 }), (items) => {
      const account = new MemoryAccount();
      const { id, edits } = newProject(account, 'Move');
      account.save(edits);
      const parts = new Map<string, unknown>();
      for (const { inProject, ...fields } of items) {
        const added = account.add('item', {
          title: 'x',
          projectId: inProject ? id : null,
          ...fields,
        });
        const key = partKeyOf(added);
        if (key) parts.set(key, added);
      }
      const moving = items.some((i) => i.inProject && i.kind === 'action' && i.status === 'open');
      expect(stalledProjects([id], parts)).toEqual(moving ? [] : [id]);
    }),
  );
});

test('projects are gone through by name, without case or accents', () => {
  const account = new MemoryAccount();
  const projects = ['Zoo', 'été', 'attic', 'Boat'].map((name) => account.add('project', { name }));
  expect(projects.sort(byName).map(({ name }) => name)).toEqual(['attic', 'Boat', 'été', 'Zoo']);
});

test('finishing the review stamps lastReviewAt', () => {
  const account = new MemoryAccount();
  account.save(finishReview(account));
  expect(account.user.lastReviewAt).toBe(account.now);
});
