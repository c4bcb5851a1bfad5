import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

type Environment = Record<string, string>;

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Runs an npm script as an operator would, and returns its standard output. */
export async function runScript(script: string, args: string[], environment: Environment): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    env: { ...process.env, ...environment },
  });
  return stdout;
}

/** Starts the release entry in its own process, and resolves once it listens. */
export async function startReleaseServer(environment: Environment) {
  // Through a shell, as npm runs it: a signal reaches the server only if the script replaces that shell.
  const child = spawn(JSON.parse(readFileSync('package.json', 'utf8')).scripts.start, {
    shell: true,
    env: { ...process.env, PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(([exitCode]) => reject(new Error(`The release server exited with code ${exitCode}`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }
  return { url, pid: child.pid, logLines, stop };
}
