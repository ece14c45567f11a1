import { NEXT_PAGE_HEADER, type Page, type PullQuery } from '@gtd/core/wire/sync';
import type { CallLimits, Http } from './http';
import { pageSchema, readReply } from './replies';

/**
 * Gives the function that pulls a page. When more follow, it asks for the next before it parses
 * this one, so that the network and the device work at the same time. That reply is used only by a
 * pull with the very same query and signal, to which it is just a reply that took a while.
 */
export function pullAhead(http: Http) {
  let ahead: (PullQuery & CallLimits & { reply: ReturnType<Http> }) | undefined;

  return async (query: PullQuery, limits: CallLimits = {}): Promise<Page> => {
    const ask = (params: PullQuery) => http('/sync/pull', { params, ...limits });
    const early = ahead;
    ahead = undefined;
    const isSame =
      early && !query.limit && early.cursor === query.cursor && early.mark === query.mark;
    const reply = await (isSame && early.signal === limits.signal ? early.reply : ask(query));

    const [cursor, mark] = String(reply.headers[NEXT_PAGE_HEADER] ?? '').split(' ');
    if (cursor && !query.limit) {
      ahead = { cursor, mark, signal: limits.signal, reply: ask({ cursor, mark }) };
      ahead.reply.catch(() => {});
      // Lets the request leave before the parsing takes the thread.
      await new Promise((resolve) => setTimeout(resolve));
    }
    return readReply(pageSchema, reply);
  };
}
