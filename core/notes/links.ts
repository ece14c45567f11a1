import { LinkifyIt } from 'linkify-it';
import { findPhoneNumbers } from './phoneNumbers';

/** Something in a text that can be opened. Its `url` is always http, https, mailto or tel. */
export interface Link {
  kind: 'web' | 'mail' | 'phone';
  text: string;
  url: string;
}

const finder = new LinkifyIt({ fuzzyLink: true })
  .tlds(['app', 'dev', 'email', 'online'], true)
  .add('ftp:', null)
  .add('//', null);

/** Most lines fail this, which spares every row of a list the full search. */
const MAY_HOLD_LINK = /\S\.\S|:\/\/|\d\d/;

/** Without `https://`, "notes.md" and "backup.sh" are files, though both endings are countries too. */
const SURELY_A_SITE = /^www\.|\/|\.(com|org|net|edu|gov|io|de|uk|eu|fr|nl|ca|au|ch)$/i;

/** The web links, e-mail addresses and phone numbers in some texts, each once. It stops at `most`. */
export function findLinks(texts: readonly (string | null)[], most = Infinity): Link[] {
  const links = new Map<string, Link>();
  for (const [line] of texts.join('\n').matchAll(/.+/g)) {
    for (const link of MAY_HOLD_LINK.test(line) ? linksIn(line) : []) {
      if (links.set(link.url, link).size >= most) return [...links.values()];
    }
  }
  return [...links.values()];
}

function linksIn(text: string): Link[] {
  const links: Link[] = [];
  let from = 0;
  const addPhoneNumbersUpTo = (end: number) => {
    for (const { written, dialled } of findPhoneNumbers(text.slice(from, end))) {
      links.push({ kind: 'phone', text: written, url: `tel:${dialled}` });
    }
  };

  for (const { schema, raw, url, index, lastIndex } of finder.match(text) ?? []) {
    addPhoneNumbersUpTo(index);
    from = lastIndex;
    if (schema === 'mailto:') links.push(mailLink(url.slice(schema.length)));
    else if (schema) links.push(webLink(schema + raw.slice(schema.length)));
    else if (SURELY_A_SITE.test(raw)) links.push(webLink(`https://${raw}`));
  }
  addPhoneNumbersUpTo(text.length);
  return links;
}

const mailLink = (text: string): Link => ({ kind: 'mail', text, url: `mailto:${text}` });

const webLink = (url: string): Link => ({
  kind: 'web',
  text: url.replace(/^https?:\/\/(www\.)?|\/$/gi, ''),
  url,
});
