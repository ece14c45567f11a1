/** One line of a pasted list, without its marker. */
export interface ListEntry {
  text: string;
  /** Its checkbox was ticked where it came from. */
  ticked: boolean;
}

// These can be nothing but markers. Word copies its bullets as private-use characters, and its
// second level as "o" and a tab.
const BULLET = /^(?:[•◦▪▫‣⁃∙·・●○■□◆◇▶►➢➤→\uf0a7\uf0b7\uf0d8\uf0fc]|o\t|[-–—*+](?=\s|$))/;
const CHECKBOX = /^\s*(?:\[ ?\](?!\()|[☐⬜]|(\[[xX]\](?!\()|[☑☒✓✔✅]))\ufe0f?/;

// These may be text, as in "-v flag", "24. Dezember", "v. important" or "(A) Call".
const TOUCHING_DASH = /^(?:[-–](?=\p{L})|\*(?=\p{L}[^*]*$))/u;
const NUMBER = /^(?:\d{1,3}[.)．、]|\(\d{1,2}\))(?=[\s\p{L}]|$)/u;
const OUTLINE = /^\d{1,2}(?:\.\d)+\.?(?=\t)/;
const LETTER = /^(?:\(?(?:[a-zA-Z]|[ivx]{2,4})\)(?=\s)|(?:[a-zA-Z]|[ivx]{2,4})\.(?=\s))/;

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii'.split(' ');

/** What a line's marker says of itself, and what one that bears it out would say. */
interface Marker {
  length: number;
  is: string[];
  /** Null if it needs no other line. */
  borneOutBy: string[] | null;
  /** Its number, which is borne out too if it is the line's place among the marked ones. */
  number?: number;
}

/** Takes off each line's checkbox and bullet, and its number or letter if another line counts on. */
export function readList(lines: readonly string[]): ListEntry[] {
  const marked = lines
    .map((line) => line.trimStart())
    .map((line) => [line, markerOf(line)] as const);
  const counts = new Map<string, number>();
  for (const [, marker] of marked) {
    for (const key of marker?.is ?? []) counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const markers = marked.flatMap(([, marker]) => marker ?? []);

  function isBorneOut(marker: Marker) {
    const { is, borneOutBy, number = 0 } = marker;
    if (!borneOutBy || (markers.length > 1 && markers[number - 1] === marker)) return true;
    return borneOutBy.some((key) => (counts.get(key) ?? 0) > (is.includes(key) ? 1 : 0));
  }

  return marked.map(([line, marker]) => {
    const rest = line.slice(marker?.length);
    const text = marker && (CHECKBOX.test(rest) || isBorneOut(marker)) ? rest : line;
    const [box = '', tick] = CHECKBOX.exec(text) ?? [];
    return { text: text.slice(box.length), ticked: tick !== undefined };
  });
}

function markerOf(line: string): Marker | null {
  const bullet = BULLET.exec(line)?.[0];
  if (bullet) return { length: bullet.length, is: [bullet], borneOutBy: null };

  const dash = TOUCHING_DASH.exec(line)?.[0];
  const isFlag = /^-[a-zA-Z](?:\s|$)/.test(line);
  if (dash) return isFlag ? null : { length: 1, is: [dash], borneOutBy: [dash] };

  const outline = OUTLINE.exec(line)?.[0];
  if (outline) {
    const parent = `#. ${parseInt(outline, 10)}`;
    return { length: outline.length, is: [parent], borneOutBy: [parent] };
  }

  const number = NUMBER.exec(line)?.[0];
  if (number) return numberMarker(number, line.slice(number.length));
  const letter = LETTER.exec(line)?.[0];
  return letter ? letterMarker(letter, line.slice(letter.length)) : null;
}

// A day of the month, as German and its neighbours write it.
const MONTH_FOLLOWS =
  /^\s*(?:jan(?:uary?)?|feb(?:ruary?)?|märz|march|april|ma[iy]|jun[ie]|jul[iy]|aug(?:ust)?|sept?(?:ember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)\b/i;

function numberMarker(marker: string, rest: string): Marker {
  const value = Number(marker.replace(/\D/g, ''));
  const at = (place: number) => `${marker.replace(/\d+/, '#')} ${place}`;
  // One line may have been taken out of the list, and Markdown may number every line 1.
  const near = [value - 2, value - 1, value + 1, value + 2, ...(value === 1 ? [1] : [])];
  const isDate = marker.endsWith('.') && MONTH_FOLLOWS.test(rest);
  const own = isDate ? { is: [] } : { is: [at(value)], number: value };
  return { length: marker.length, ...own, borneOutBy: near.map(at) };
}

function letterMarker(marker: string, rest: string): Marker | null {
  // "J. Smith" and "K. Jones" are names, however well they count.
  if (/^[A-Z]\.$/.test(marker) && !rest.startsWith('\t')) return null;
  const letters = marker.replace(/[().]/g, '');
  const shape = marker.replace(letters, '#');
  const places = [
    ...(letters.length === 1 ? [letters.charCodeAt(0)] : []),
    ...(ROMAN.includes(letters) ? [ROMAN.indexOf(letters)] : []),
  ];
  const at = (place: number) => `${shape} letter ${place}`;
  const near = places.flatMap((place) => [place - 1, place + 1]);
  return { length: marker.length, is: places.map(at), borneOutBy: near.map(at) };
}
