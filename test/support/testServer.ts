import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { adaptersFor } from '@chalkline/server/adapters/index';
import type { Push, Sms } from '@chalkline/server/adapters/senders';
import { buildServer } from '@chalkline/server/app';
import type { Parts } from '@chalkline/server/context';
import { dataPaths, openData } from '@chalkline/server/dataDir';
import { readSettings } from '@chalkline/server/settings';
import { ApiClient } from '../../dev/apiClient';
import { ManualClock } from '../../dev/clock';
import { createPushRelay } from '../../dev/standIns/pushRelay';
import type { ReceivedMail } from '../../dev/standIns/smtpServer';
import { checkSerializedReplies } from './checkSerializedReplies';

/** Wednesday 1 July 2026, 10:00 in Asia/Kolkata. */
export const startInstant = '2026-07-01T04:30:00.000Z';

export interface TestServerOptions {
  /** Environment settings. A service that they configure uses its real adapter. */
  settings?: Record<string, string>;
  /** Overrides, such as `{ sms: undefined }` for a server without SMS. */
  parts?: Partial<Parts>;
  webRoot?: string;
  /** Delivers pushes to the app's local gateway instead of recording them. */
  relayPush?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

let migratedDatabase: Buffer | undefined;

/** Runs the migrations once for each process, and starts later databases from a copy of the result. */
function openTestData(dataDirectory: string) {
  const databaseFile = dataPaths(dataDirectory).database;
  const isNew = !existsSync(databaseFile);
  if (isNew && migratedDatabase) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(databaseFile, migratedDatabase);
  }
  const db = openData(dataDirectory);
  if (isNew) migratedDatabase ??= db.connection.serialize();
  // Durability is tested on the release server, in test/faults.
  db.connection.pragma('synchronous = OFF');
  return db;
}

/** The real server on a temporary SQLite file, with a manual clock. E-mail, SMS and push are recorded. */
export async function createTestServer(options: TestServerOptions = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-test-'));
  const settings = readSettings({ DATA_DIR: dataDirectory, LOG_LEVEL: 'error', ...options.settings });
  const clock = new ManualClock(startInstant);
  const db = openTestData(settings.DATA_DIR);
  const sent = { email: [] as ReceivedMail[], sms: [] as Sms[], push: [] as Push[] };
  const createRecorder = <Message>(messages: Message[]) => ({
    send: async (message: Message) => void messages.push(message),
  });
  const adapters = adaptersFor(settings);
  const pushRelay = options.relayPush ? createPushRelay() : undefined;
  const parts = {
    db,
    clock,
    settings,
    email: adapters.email ?? createRecorder(sent.email),
    sms: adapters.sms ?? createRecorder(sent.sms),
    push: pushRelay?.sender ?? createRecorder(sent.push),
    gateway: adapters.gateway,
    ...options.parts,
  };
  const server = await buildServer(parts, options.webRoot);
  checkSerializedReplies(server.app);
  if (pushRelay) await server.app.register(pushRelay.registerRoutes);

  return {
    ...server,
    db,
    clock,
    settings,
    anonymous: new ApiClient(server),
    /** Flushes the outbox and returns everything recorded so far. */
    async getSentMessages() {
      await server.outbox.flush();
      return sent;
    },
    async listen() {
      settings.PUBLIC_URL = await server.app.listen({ host: '127.0.0.1', port: 0 });
      return settings.PUBLIC_URL;
    },
    async close() {
      const closing = server.app.close();
      server.app.server.closeAllConnections();
      await closing;
      db.close();
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
