import { copyFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { LOG_KEPT_SECONDS, logKeeper } from './sqliteLog';

function openFile() {
  const folder = mkdtempSync(join(tmpdir(), 'gtd-log-'));
  const path = join(folder, 'test.sqlite');
  const file = new Sqlite(path);
  onTestFinished(() => {
    file.close();
    rmSync(folder, { recursive: true });
  });
  file.exec('pragma journal_mode = WAL; create table words (word)');
  const tendLog = logKeeper(file);
  return {
    path,
    logBytes: () => statSync(`${path}-wal`).size,
    /** Writes, and lets the keeper see it. */
    write(word) {
      file.prepare('insert into words values (?)').run(word);
      tendLog();
    },
    wait(seconds) {
      for (let second = 0; second < seconds; second++) tendLog();
    },
    wordsInMainFile() {
      copyFileSync(path, `${path}.copy`);
      const copy = new Sqlite(`${path}.copy`);
      const words = copy.prepare('select word from words').pluck().all();
      copy.close();
      return words;
    },
  };
}

test('after a quiet second the main file is whole, and the next write reuses the log', () => {
  const { write, wait, logBytes, wordsInMainFile } = openFile();
  write('first');
  const grownTo = logBytes();
  wait(1);
  expect(wordsInMainFile()).toEqual(['first']);
  write('second');
  wait(1);
  expect(wordsInMainFile()).toEqual(['first', 'second']);
  expect(logBytes()).toBe(grownTo);
});

test('the log is emptied after a quiet minute, counted from the last write', () => {
  const { write, wait, logBytes } = openFile();
  for (const word of ['first', 'second']) {
    write(word);
    wait(LOG_KEPT_SECONDS - 1);
    expect(logBytes()).toBeGreaterThan(0);
  }
  wait(1);
  expect(logBytes()).toBe(0);
});

test('a reader in the way only puts the work off', () => {
  const { path, write, wait, logBytes, wordsInMainFile } = openFile();
  const reader = new Sqlite(path);
  reader.exec('begin; select * from words');
  write('first');
  wait(LOG_KEPT_SECONDS);
  expect(logBytes()).toBeGreaterThan(0);
  reader.close();
  wait(1);
  expect([logBytes(), wordsInMainFile()]).toEqual([0, ['first']]);
});
