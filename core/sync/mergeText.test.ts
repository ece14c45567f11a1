import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeText } from './mergeText';
import { originOf, textBefore } from './textOrigin';

const text = (lines: string) => lines.replaceAll('|', '\n');

describe('two edits of one text', () => {
  test.each([
    ['a tick and a new last line', '[ ] a|[ ] b', '[x] a|[ ] b', '[ ] a|[ ] b|c', '[x] a|[ ] b|c'],
    ['a tick of the only line and a new one', '[ ] a', '[x] a', '[ ] a|[ ] b', '[x] a|[ ] b'],
    ['neighbouring lines', 'a|b', 'a1|b', 'a|b2', 'a1|b2'],
    ['lines added at one place', 'a', 'a|b', 'a|c', 'a|b|c'],
    ['first words on both', '', 'b', 'c', 'b|c'],
    ['typing on the empty last line', 'a|', 'a|b', 'a|c', 'a|b|c'],
    ['the same line added twice', 'a', 'a|b|c', 'a|b|d', 'a|b|c|d'],
    ['the same tick twice', '[ ] a|b', '[x] a|b', 'new|[x] a|b', 'new|[x] a|b'],
    ['a removal beside a change', 'a|b|c', 'a|c', 'a|b|c2', 'a|c2'],
    ['everything removed, and a line added', 'a', '', 'a|b', 'b'],
    ['two passages', 'a', 'a||p||q', 'a||r||s', 'a||p||q||r||s'],
    ['other line ends', 'a\r|b', 'a1|b', 'a\r|b\r|c', 'a1|b|c'],
    [
      'a line removed above one that both tick',
      '[ ] milk|[ ] eggs',
      '[x] eggs|[ ] jam',
      '[ ] milk|[x] eggs',
      '[x] eggs|[ ] jam',
    ],
  ])('merge without a clash: %s', (_, base, older, newer, merged) => {
    const both = { kept: text(merged), other: text(merged) };
    expect(mergeText(text(base), text(older), text(newer))).toEqual(both);
  });

  test('the newer wins a line that both changed, and the rest still merges', () => {
    expect(mergeText(text('a|b|c'), text('a1|old|c'), text('a|new|c|d'))).toEqual({
      kept: text('a1|new|c|d'),
      other: text('a1|old|c|d'),
    });
  });

  const fate = fc.record({
    line: fc.constantFrom('kept', 'kept', 'changed', 'removed'),
    addsAfter: fc.constantFrom(0, 0, 1, 2),
  });
  const fates = fc.array(fc.tuple(fate, fate), { maxLength: 12 });
  const line = (n: number) => String.fromCharCode(97 + n).repeat(12);
  const edited = (rows, side: number) =>
    rows.flatMap((row, n) => [
      ...{ kept: [line(n)], changed: [`${line(n)} ${side}`], removed: [] }[row[side].line],
      ...Array.from({ length: row[side].addsAfter }, (_, k) => `${side}.${n}.${k}`),
    ]);
  const merged = (rows) => {
    const [base, older, newer] = [rows.map((_, n) => line(n)), edited(rows, 0), edited(rows, 1)];
    const { kept, other } = mergeText(base.join('\n'), older.join('\n'), newer.join('\n'))!;
    return { base, older, newer, kept: kept.split('\n'), other: other.split('\n') };
  };

  test('no line is doubled, made up or out of order, and none that a side wrote is lost', () => {
    const holds = fc.property(fates, (rows) => {
      const { base, older, newer, kept, other } = merged(rows);
      expect(new Set(kept).size).toBe(kept.length);
      expect([...older, ...newer, '']).toEqual(expect.arrayContaining([...kept, ...other]));
      for (const [side, result] of [
        [newer, kept],
        [older, other],
      ]) {
        const written = side.filter((one) => !base.includes(one));
        expect(result.filter((one) => written.includes(one))).toEqual(written);
      }
    });
    fc.assert(holds, { numRuns: 500 });
  });

  test('what one side alone did to a line always stands, with no clash', () => {
    const apart = fates.map((rows) =>
      rows.map(([a, b]) => (a.line === 'kept' ? [a, b] : [a, { ...b, line: 'kept' }])),
    );
    const holds = fc.property(apart, (rows) => {
      const { base, older, newer, kept, other } = merged(rows);
      const untouched = base.filter((one) => older.includes(one) && newer.includes(one));
      const written = [...older, ...newer].filter((one) => !base.includes(one));
      expect(kept.filter(Boolean).sort()).toEqual([...untouched, ...written].sort());
      expect(other).toEqual(kept);
    });
    fc.assert(holds, { numRuns: 500 });
  });

  test('the longest texts merge, unless they are shuffled past comparing', () => {
    const lines = Array.from({ length: 16_000 }, (_, n) => String(n));
    const base = lines.join('\n');
    const rewritten = lines.map((one) => `-${one}`).join('\n');
    expect(mergeText(base, rewritten, `${base}\nend`)?.kept).toBe(`${rewritten}\nend`);
    expect(mergeText(base, lines.toReversed().join('\n'), `${base}\nend`)).toBeUndefined();
  });
});

describe('the origin of a text', () => {
  test('gives back exactly the text that it grew from', () => {
    const any = fc.string({
      unit: fc.constantFrom('a', 'b', '\n', '\r', '😀', '😁'),
      maxLength: 30,
    });
    const holds = fc.property(any, any, (before, after) => {
      expect(textBefore(after, JSON.parse(JSON.stringify(originOf(before, after))))).toBe(before);
    });
    fc.assert(holds, { numRuns: 500 });
  });

  test('is as small as the edit', () => {
    const long = 'word '.repeat(10_000);
    expect(originOf(`[ ] a\n${long}\n${long}`, `[x] a\n${long}\n${long}more`)).toEqual([
      [1, 1, ' '],
      [100_007, 4, ''],
    ]);
  });
});
