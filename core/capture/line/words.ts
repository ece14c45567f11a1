/** One word of a typed line. `start` and `end` leave out the punctuation around it. */
export interface Word {
  /** In lower case. A quoted word has none, nor has the exam called SAT, so that nothing matches it. */
  text: string;
  typed: string;
  start: number;
  end: number;
  /** The punctuation that follows it. */
  closing: string;
}

const UNREAD = '"';
const OPENS_QUOTE = /^[([]?["“„«]/;
const CLOSES_QUOTE = /["”“»][^\p{L}\d]*$/u;
const CLOSING = ',.;:!?)]…';

/** Splits a line at its spaces. A link or an e-mail address is so one word, and never a date or a name. */
export function wordsOf(line: string): Word[] {
  const words: Word[] = [];
  let quoted = false;
  for (const { 0: piece, index } of line.matchAll(/\S+/g)) {
    const opens: boolean = !quoted && OPENS_QUOTE.test(piece);
    const from = /^[([]./.test(piece) ? 1 : 0;
    let to = piece.length;
    while (to > from + 1 && CLOSING.includes(piece.charAt(to - 1))) to--;
    const typed = piece.slice(from, to);
    const text = quoted || opens || typed === 'SAT' ? UNREAD : typed.toLowerCase();
    words.push({ text, typed, start: index + from, end: index + to, closing: piece.slice(to) });
    quoted = (quoted || opens) && !CLOSES_QUOTE.test(piece.slice(opens ? from + 1 : 0));
  }
  return words;
}

/** A line without some stretches of it, and without the commas and brackets that only they needed. */
export function without(line: string, stretches: readonly { start: number; end: number }[]) {
  let rest = line;
  for (const { start, end } of [...stretches].sort((a, b) => b.start - a.start)) {
    let left = rest.slice(0, start).trimEnd();
    let right = rest.slice(end).trimStart();
    if (/^(?:\(\)|\[\])$/.test(left.slice(-1) + right.charAt(0))) {
      left = left.slice(0, -1).trimEnd();
      right = right.slice(1).trimStart();
    }
    const closes = right === '' || /^[,.;:!?)\]…]+(?:\s|$)/.test(right);
    if (closes || /^[-–—] /.test(right)) left = left.replace(/(?:[,;:]| [-–—])$/, '');
    if (left === '') rest = right.replace(/^(?:[,.;:!?]+|[-–—])(?:\s+|$)/, '');
    else rest = left + (closes || /[([]$/.test(left) ? '' : ' ') + right;
  }
  return rest.trim();
}
