import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { describeEachDatabase } from '../testing/eachDatabase';
import { statement, wanted } from './statements';

const insertWords = statement((rows) => sql`insert into words ${rows}`);
const selectWords = statement(
  (keys) => sql`select word from ${wanted(keys)} cross join words where word = column1`,
);

describeEachDatabase('A kept statement', (open) => {
  test("neither sees another caller's open transaction nor is undone with it", async () => {
    const { db } = (await open()).services;
    await sql`create table words (word text)`.execute(db);
    const both = [['undone'], ['kept']];
    let outside;
    const undone = db.transaction().execute(async (trx) => {
      await insertWords(trx, [['undone']]);
      expect(await selectWords(trx, both)).toEqual([{ word: 'undone' }]);
      outside = Promise.all([selectWords(db, [['undone']]), insertWords(db, [['kept']])]);
      await nextTurn();
      throw new Error('Changed my mind.');
    });
    await expect(undone).rejects.toThrow('Changed my mind.');
    expect(await outside).toEqual([[], []]);
    expect(await selectWords(db, both)).toEqual([{ word: 'kept' }]);
  });
});
