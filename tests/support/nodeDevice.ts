import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { createRecord, updateRecord, type Edit, type Patch } from '@gtd/core/records/edits';
import { allLive, getLive } from '@gtd/core/records/reader';
import type { Entity, FieldsInput } from '@gtd/core/records/types';
import type { Tokens } from '@gtd/core/wire/accounts';
import axios from 'axios';
import { WebSocket } from 'ws';
import { createBackendClient, type BackendClient } from '@/services/api/backendClient';
import type { TokenPair } from '@/services/api/http';
import type { Socket } from '@/services/api/streamSocket';
import { systemClock } from '@/services/sync/clock';
import type { SyncEngine, SyncEvent } from '@/services/sync/contract';
import { openSyncEngine } from '@/services/sync/engine';
import { MemoryStore } from './memoryStore';

export const PASSWORD = 'correct horse battery';

const overHttp = axios.getAdapter('http');

export interface DeviceOptions {
  /** Signs in to this account; without it, a new one is made. */
  email?: string;
  password?: string;
  storage?: MemoryStore;
  /** Where calls go, if not straight to the backend: a proxy, say. */
  via?: string;
  /** Starts with no network. */
  offline?: boolean;
}

/** The app's real client and sync engine under Node, over a test backend's own certificate. */
export class NodeDevice {
  engine!: SyncEngine;
  session!: Tokens;
  tokens: TokenPair | null = null;
  storage: MemoryStore;
  readonly deviceId = randomUUID();
  readonly client: BackendClient;
  readonly events: SyncEvent[] = [];
  /** Each HTTP call that left the device, as "POST /sync/push". */
  readonly calls: string[] = [];
  clockAheadMs = 0;
  /** Makes the engine's timers run this many times faster. */
  haste = 1;
  socketsBlocked = false;
  /** While set, a captive portal answers every call with its own page. */
  behindPortal = false;
  socket: WebSocket | undefined;
  private online = true;
  private readonly agent = new Agent({ keepAlive: true, rejectUnauthorized: false });

  private constructor(
    readonly url: string,
    { via = url, storage = new MemoryStore() }: DeviceOptions,
  ) {
    this.storage = storage;
    this.client = createBackendClient({
      baseUrl: via,
      tokens: { read: () => this.tokens, write: async (pair) => void (this.tokens = pair) },
      http: {
        httpsAgent: this.agent,
        proxy: false,
        maxRedirects: 0,
        adapter: (config) => {
          if (!this.online) return Promise.reject(new Error('There is no network.'));
          this.calls.push(`${config.method?.toUpperCase()} ${config.url}`);
          if (!this.behindPortal) return overHttp(config);
          const page = { status: 200, statusText: 'OK', data: '<html>Hotel Wi-Fi</html>' };
          return Promise.resolve({ ...page, headers: {}, config });
        },
      },
      openSocket: (address) => {
        if (!this.online || this.socketsBlocked) throw new Error('No socket can be opened.');
        this.socket = new WebSocket(address, { rejectUnauthorized: false });
        return this.socket as unknown as Socket;
      },
    });
  }

  /** Signs in, or up, and starts syncing. */
  static async start(url: string, options: DeviceOptions = {}) {
    const device = new NodeDevice(url, options);
    const { email, password = PASSWORD } = options;
    device.session = await (email
      ? device.client.signIn({ email, password })
      : device.client.signUp({ email: `${randomUUID()}@example.com`, password, timezone: 'UTC' }));
    device.tokens = device.session;
    device.online = !options.offline;
    await device.open();
    return device;
  }

  get email() {
    return this.session.user.email;
  }

  goOffline() {
    this.setOnline(false);
  }

  goOnline() {
    this.setOnline(true);
  }

  /** Stops the app and starts it again. A kill keeps only what is on disk at this moment. */
  async restart({ killed = false } = {}) {
    if (killed) this.storage = this.storage.copy();
    await this.engine.close();
    await this.open();
  }

  async close() {
    await this.engine.close();
    this.agent.destroy();
  }

  save(...edits: Edit[]) {
    return this.engine.save(edits);
  }

  async create<E extends Entity>(entity: E, fields: FieldsInput<E>) {
    const id = randomUUID();
    await this.save(createRecord(entity, id, fields));
    return id;
  }

  editItem(id: string, fields: Patch<'item'>, basedOn?: number) {
    return this.save(updateRecord('item', id, fields, basedOn));
  }

  item(id: string) {
    return getLive(this.engine.records, 'item', id);
  }

  all<E extends Entity>(entity: E) {
    return allLive(this.engine.records, entity);
  }

  /** Resolves at the first change of records or status after which `holds` is true. */
  until(holds: () => unknown, timeoutMs = 20_000) {
    return new Promise<void>((resolve, reject) => {
      const check = () => holds() && finish(resolve);
      const stops = [this.engine.subscribe(check), this.engine.records.subscribe(check)];
      const timer = setTimeout(() => {
        const status = JSON.stringify(this.engine.status());
        finish(() => reject(new Error(`Never true: ${holds}\nStatus: ${status}`)));
      }, timeoutMs);
      function finish(outcome: () => void) {
        for (const stop of stops) stop();
        clearTimeout(timer);
        outcome();
      }
      check();
    });
  }

  /** Resolves once the Outbox is empty and the first sync is over, on a working link. */
  inStep() {
    return this.until(() => {
      const { link, pending, firstSyncCount } = this.engine.status();
      return (
        link === (this.socketsBlocked ? 'polling' : 'live') && !pending && firstSyncCount === null
      );
    });
  }

  private setOnline(online: boolean) {
    this.online = online;
    this.engine.setConditions({ online, foreground: true });
  }

  private async open() {
    this.engine = await openSyncEngine({
      storage: this.storage,
      client: this.client,
      backendUrl: this.url,
      user: this.session.user,
      deviceId: this.deviceId,
      newId: randomUUID,
      clock: {
        ...systemClock,
        now: () => new Date(Date.now() + this.clockAheadMs),
        after: (ms, task) => systemClock.after(ms / this.haste, task),
      },
    });
    this.engine.subscribe((event) => event.type !== 'status' && this.events.push(event));
    this.setOnline(this.online);
  }
}
