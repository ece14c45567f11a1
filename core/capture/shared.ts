import { isBlank, linesOf, tidyLine } from './lines';

/** What another app sends. Apps fill these as they please, often with one thing twice. */
export interface Shared {
  title?: string | null;
  text?: string | null;
  url?: string | null;
}

const LONE_LINK = /^https?:\/\/\S+$/i;

const linesIn = (text?: string | null) => linesOf(text ?? '').filter((line) => !isBlank(line));

/** A share as the capture field's text. A page is one line with its link; a list keeps its lines. */
export function sharedText({ title, text, url }: Shared): string {
  const lines = linesIn(text);
  const [name = '', link = ''] = [title, url].map((part) => tidyLine(linesIn(part).join(' ')));
  const isPage = link !== '' || lines.filter((line) => LONE_LINK.test(line.trim())).length === 1;
  const body =
    isPage && (link || lines.length <= 2) ? lines.map(tidyLine).join(' ') : (text ?? '').trim();
  const parts = [body.includes(name) ? '' : name, body, body.includes(link) ? '' : link];
  return parts.filter(Boolean).join(linesOf(body).length > 1 ? '\n' : ' ');
}

/** The text of a capture link, from `title`, `text` and `url` after its ? or its #. */
export function textOfLink(link: string): string {
  const values = new URLSearchParams(/[?#](.*)/.exec(link)?.[1] ?? '');
  return sharedText({
    title: values.get('title'),
    text: values.get('text'),
    url: values.get('url'),
  });
}
