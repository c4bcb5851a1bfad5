import { adaptersFor } from '@chalkline/server/adapters/index';
import { buildServer } from '@chalkline/server/app';
import { openData } from '@chalkline/server/dataDir';
import { readSettings } from '@chalkline/server/settings';
import type { FastifyPluginAsync } from 'fastify';
import { ensureSampleData } from './sample/index';
import { startGatewayServer } from './standIns/gatewayServer';
import { createPushRelay } from './standIns/pushRelay';
import { startSmsServer } from './standIns/smsServer';
import { startSmtpServer } from './standIns/smtpServer';

interface DevServerOptions {
  dataDirectory: string;
  host?: string;
  /** The host name in links. Defaults to `host`. */
  publicHost?: string;
  port?: number;
  /** The directory of an exported browser build. */
  webRoot?: string;
  plugin?: FastifyPluginAsync;
  /** Receives a line for each e-mail and SMS that the server sends. */
  log?(line: string): void;
}

/** Starts the real server on the sample trust, with its real adapters pointed at local stand-ins. */
export async function startDevServer(options: DevServerOptions) {
  const { dataDirectory, host = '127.0.0.1', publicHost = host, port = 0, webRoot, plugin, log } = options;
  await ensureSampleData(dataDirectory);

  const standIns = [
    await startSmtpServer(({ to, subject, text }) => log?.(`\nE-mail to ${to}: ${subject}\n${text}\n`)),
    await startSmsServer(({ to, text }) => log?.(`\nSMS to ${to}: ${text}\n`)),
    await startGatewayServer(publicHost),
  ];
  const standInSettings = Object.fromEntries(standIns.flatMap((standIn) => Object.entries(standIn.settings)));
  const settings = readSettings({ DATA_DIR: dataDirectory, LOG_LEVEL: 'warn', ...standInSettings });

  const db = openData(dataDirectory);
  const pushRelay = createPushRelay();
  const parts = { db, clock: Date, settings, ...adaptersFor(settings), push: pushRelay.sender };
  const { app } = await buildServer(parts, webRoot);
  await app.register(pushRelay.registerRoutes);
  if (plugin) await app.register(plugin);
  const address = await app.listen({ host, port });
  // Set after validation, which rejects plain HTTP on a LAN address.
  settings.PUBLIC_URL = `http://${publicHost}:${new URL(address).port}`;

  async function close() {
    app.server.closeAllConnections();
    await app.close();
    await Promise.all(standIns.map((standIn) => standIn.close()));
    db.close();
  }
  return { url: settings.PUBLIC_URL, close };
}
