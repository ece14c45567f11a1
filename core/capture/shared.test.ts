import { expect, test } from 'vitest';
import { sharedText, textOfLink } from './shared';

const url = 'https://example.org/a?b=1&c=%20#d';

test.each([
  [{ title: 'Tiles', url }, `Tiles ${url}`],
  [{ title: 'Tiles', text: url }, `Tiles ${url}`],
  [{ title: 'Tiles', text: `Tiles ${url}`, url }, `Tiles ${url}`],
  [{ text: `Tiles\r\n\r\n${url}\n` }, `Tiles ${url}`],
  [{ title: ' Tiles\n', text: 'matt,\nwhite', url }, `Tiles matt, white ${url}`],
  [{ title: 'Shopping', text: '- eggs\n- milk\n' }, 'Shopping\n- eggs\n- milk'],
  [{ title: null, text: ' ' }, ''],
])('%j is captured as %j', (shared, text) => {
  expect(sharedText(shared)).toBe(text);
});

test('a link is decoded once, after ? or #, and a careless one loses nothing', () => {
  const text = '50% off & more %20 + 日本 😀';
  for (const start of ['gtdorganizer://capture?', 'https://example.org/capture#']) {
    expect(textOfLink(start + new URLSearchParams({ text, url }))).toBe(`${text} ${url}`);
  }
  expect(textOfLink('/capture?text=100% done #Bathroom')).toBe('100% done #Bathroom');
  expect(textOfLink('/capture')).toBe('');
});
