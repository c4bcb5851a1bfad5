import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { isLoopback } from '@chalkline/server/settings';
import { createMetroProxy } from './metroProxy';
import { sampleLogins, sampleParentPhone, samplePassword } from './sample/logins';
import { startDevServer } from './server';

const host = process.env.HOST || '127.0.0.1';
const port = Number(process.env.PORT || 3000);
const metroPort = process.env.METRO_PORT || String(port + 1);

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

console.log('Starting Chalkline. The first run creates the sample trust in dev/data.');
const server = await startDevServer({
  dataDirectory: fileURLToPath(new URL('data', import.meta.url)),
  host,
  publicHost: host === '0.0.0.0' ? findLanAddress() : host,
  port,
  plugin: createMetroProxy(metroPort),
  log: console.log,
});

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
const metro = spawn(
  process.execPath,
  [expoCli, 'start', '--port', metroPort, isLoopback(host) ? '--localhost' : '--lan'],
  {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    // Without a TTY on stdin, Expo does not clear the terminal, which shows the logins and codes.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      SERVER_URL: server.url,
    },
  },
);
metro.once('exit', (exitCode) => void server.close().then(() => process.exit(exitCode)));
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => metro.kill());

const loginLines = Object.values(sampleLogins).map(
  ({ email, description }) => `  ${email.padEnd(26)}${description}`,
);
const expoGoLine = isLoopback(host) ? '' : `Expo Go:   exp://${new URL(server.url).hostname}:${metroPort}\n`;
console.log(`
Chalkline: ${server.url}/app/
${expoGoLine}
Test logins, all with the password ${samplePassword}
${loginLines.join('\n')}

The parent's phone is ${sampleParentPhone}. Codes, SMS and e-mail are printed here.
`);
