import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../../tests/support/memoryAccount';
import { readLine } from './readLine';

const account = new MemoryAccount('2027-01-06T10:20:00.000Z');
const names = new Map<unknown, string>();
for (const name of ['Phone', 'Errands', 'Home', 'Home office', '@Computer']) {
  names.set(account.add('context', { name }).id, `@${name.replace('@', '')}`);
}
for (const name of ['Bathroom', 'Kitchen remodel', '2026 taxes']) {
  names.set(account.add('project', { name }).id, `#${name}`);
}

/** What a title is read as, in the labels' notation. */
function labelsOf(title: string): string[] {
  const { choices } = readLine(account, title);
  const labels = [
    choices.dueDate?.replace('2027-', ''),
    choices.startDate?.replace('2027-', 'start:'),
    choices.reminderAt?.slice(11, 16),
    choices.repeatRule,
    ...[choices.contextId, choices.projectId].map((id) => names.get(id)?.replace(' ', '_')),
    choices.priority && `!${choices.priority}`,
  ];
  return labels.filter((label) => typeof label === 'string');
}

/** A wrong guess reads something that was not meant. A miss only leaves something unread. */
function measure(file: string) {
  const lines = readFileSync(new URL(`titles/${file}`, import.meta.url), 'utf8').split('\n');
  const titles = lines.filter((line) => line && !line.startsWith('# '));
  const result = { titles: titles.length, wrong: [] as string[], missed: [] as string[] };
  for (const line of titles) {
    const [title = '', labels] = line.split(' => ');
    const [meant, read] = [labels?.split(' ') ?? [], labelsOf(title)];
    if (read.some((label) => !meant.includes(label)))
      result.wrong.push(`${title} => ${read.join(' ')}`);
    else if (read.length < meant.length) result.missed.push(title);
  }
  return result;
}

test.each([
  ['first.txt', { titles: 261, wrong: [], missed: 0 }],
  ['second.txt', { titles: 256, wrong: [], missed: 13 }],
  ['third.txt', { titles: 198, wrong: ['Get the Mail on Sunday => 01-10'], missed: 6 }],
  ['fourth.txt', { titles: 392, wrong: [], missed: 13 }],
])('the everyday titles of %s are read as meant, or left alone', (file, expected) => {
  const { titles, wrong, missed } = measure(file);
  expect({ titles, wrong, missed: missed.length }, missed.join('\n')).toEqual(expected);
});
