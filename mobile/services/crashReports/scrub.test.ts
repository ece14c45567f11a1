import { expect, test } from 'vitest';
import { scrubReport } from './scrub';

const BUNDLE = `entry-${'0123456789abcdef'.repeat(2)}.js`;

test('a report keeps types and places in the code, and nothing a user wrote or visited', () => {
  const frames = [
    { filename: 'secret.example.com', function: 'ann' },
    { filename: 'https://secret.example.com/next?open=item:secret', function: '?', lineno: 1 },
    {
      filename: `https://secret.example.com/static/${BUNDLE}`,
      function: 'save',
      lineno: 3,
      colno: 9,
    },
    { filename: 'app:///main.jsbundle', function: 'o.x [as secret title]', vars: { a: 'secret' } },
  ];
  const report = scrubReport(
    {
      type: undefined,
      release: 'gtd-organizer@1.0.0',
      message: 'secret',
      transaction: '/secret',
      request: { url: 'https://secret.example.com' },
      user: { email: 'secret@example.com' },
      breadcrumbs: [{ message: 'secret' }],
      extra: { __serialized__: { title: 'secret' } },
      contexts: { device: { name: 'secret' } },
      exception: {
        values: [
          { type: 'TypeError', value: 'secret', stacktrace: { frames } },
          { type: 'secret', mechanism: { type: 'onerror', data: { url: 'secret' } } },
        ],
      },
    },
    'ios',
  );

  expect(JSON.stringify(report)).not.toContain('secret');
  expect(report?.exception?.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: {
        frames: [
          { filename: `app:///${BUNDLE}`, function: 'save', lineno: 3, colno: 9 },
          { filename: 'app:///main.jsbundle', function: '?' },
        ],
      },
    },
    { type: 'Error', mechanism: { type: 'onerror' } },
  ]);
});

test('an event that is only a message is dropped', () => {
  expect(scrubReport({ type: undefined, message: 'Call plumber' }, 'web')).toBeNull();
});
