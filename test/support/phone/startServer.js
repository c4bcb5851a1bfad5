import { fork } from 'node:child_process';

/** Jest's global setup: one real server on the sample trust, shared by all phone tests. */
export default async function startServer() {
  const serverProcess = fork('test/support/phone/serverProcess.ts', { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}`)),
    );
  });
}
