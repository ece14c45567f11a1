import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { createEventBus, type EventBus, type ServerEvent } from './eventBus';

const CHANNEL = 'gtd_events';
const LISTENER_NAME = 'gtd-organizer listener';
const HEARTBEAT_MS = 1000;
const RECONNECT_MS = 250;
const QUERY_TIMEOUT_MS = 5000;
// An event takes under 250 bytes, and a notification holds 8,000.
const EVENTS_PER_NOTIFICATION = 30;

const LISTENERS = `select pid from pg_stat_activity
  where datname = current_database() and application_name = '${LISTENER_NAME}'`;

/**
 * A bus that reaches every node on one database, through LISTEN and NOTIFY. Events go out in
 * batches after their commits, since a NOTIFY inside a transaction makes all commits take turns.
 * So a node that dies, or loses its connection, may take events with it; whenever any node's
 * listener goes or comes, every node is told to catch up.
 */
export async function openPostgresBus(
  connection: pg.ClientConfig,
  log: Logger,
): Promise<EventBus & { close(): Promise<void> }> {
  const local = createEventBus(log);
  const closing = new AbortController();
  const unsent: ServerEvent[] = [];
  let client: pg.Client | undefined;
  let sending: Promise<void> | undefined;
  let knownListeners: string | undefined;

  async function listen() {
    const next = new pg.Client({ ...connection, query_timeout: QUERY_TIMEOUT_MS });
    // The next heartbeat notices a broken connection.
    next.on('error', () => undefined);
    try {
      await next.connect();
      const { rows } = await next.query<{ pid: number }>('select pg_backend_pid() as pid');
      next.on('notification', ({ processId, payload }) => {
        if (processId !== rows[0]?.pid) receive(payload);
      });
      await next.query(`listen ${CHANNEL}; set application_name = '${LISTENER_NAME}'`);
    } catch (error) {
      void next.end();
      throw error;
    }
    client = next;
  }

  function receive(payload = '[]') {
    try {
      const events: ServerEvent[] = JSON.parse(payload);
      events.forEach(local.publish);
    } catch (err) {
      log.warn({ err }, 'A notification could not be read');
    }
  }

  async function send() {
    while (client && unsent.length > 0) {
      const batch = JSON.stringify(unsent.splice(0, EVENTS_PER_NOTIFICATION));
      await client.query('select pg_notify($1, $2)', [CHANNEL, batch]).catch(disconnect);
    }
    sending = undefined;
  }

  function flush() {
    if (client && unsent.length > 0) sending ??= send();
  }

  function disconnect(err: unknown) {
    if (client) log.warn({ err }, 'Lost the database listener; reconnecting');
    void client?.end();
    client = undefined;
  }

  async function heartbeat() {
    if (!client) {
      await listen();
      log.info('The database listener is back');
      knownListeners = '';
      unsent.push({ type: 'resync' });
      flush();
    }
    await sending;
    const found = await client?.query<{ pid: number }>(LISTENERS);
    const listeners = found?.rows
      .map(({ pid }) => pid)
      .sort()
      .join();
    if (listeners === undefined || listeners === knownListeners) return;
    if (knownListeners !== undefined) local.publish({ type: 'resync' });
    knownListeners = listeners;
  }

  async function keepListening() {
    const { signal } = closing;
    while (!signal.aborted) {
      await heartbeat().catch(disconnect);
      await sleep(client ? HEARTBEAT_MS : RECONNECT_MS, null, { signal }).catch(() => undefined);
    }
  }

  await listen();
  const listening = keepListening();
  return {
    subscribe: local.subscribe,
    publish(event) {
      local.publish(event);
      // While cut off, only reminders are worth keeping: catching up stands in for the rest.
      if (client || event.type === 'reminder') unsent.push(event);
      flush();
    },
    async close() {
      closing.abort();
      await listening;
      await sending;
      await client?.end();
    },
  };
}
