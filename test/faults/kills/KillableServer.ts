import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import type { RequestOptions } from '../../../dev/apiClient';
import { logInOverHttp, type HttpClient } from '../../support/httpClient';
import { startReleaseServer } from '../../support/releaseServer';

/** The release server, with a client that repeats an unanswered request after the restart, as the app does. */
export class KillableServer extends EventEmitter {
  /** Requests that a kill left unanswered, by route. */
  readonly interruptedCounts: Record<string, number> = {};
  private process?: Awaited<ReturnType<typeof startReleaseServer>>;
  private client?: HttpClient;

  constructor(
    private readonly environment: Record<string, string>,
    private readonly adminEmail: string,
  ) {
    super();
  }

  /** `verify` runs on the recovered data, before any waiting request is repeated. */
  async start(verify: () => void) {
    this.process = await startReleaseServer(this.environment);
    verify();
    this.client = await logInOverHttp(this.process.url, this.adminEmail);
    this.emit('ready');
  }

  async kill() {
    this.client = undefined;
    await this.process?.stop('SIGKILL');
  }

  async call<E extends Endpoint>(
    endpoint: E,
    input: Input<E>,
    file?: RequestOptions['file'],
  ): Promise<Reply<E>> {
    const options = { file, headers: { 'idempotency-key': randomUUID() } };
    for (;;) {
      if (!this.client) await once(this, 'ready');
      const { client } = this;
      try {
        return await client.call(endpoint, input, options);
      } catch (error) {
        const wasKilled = client !== this.client && error instanceof TypeError;
        if (!wasKilled) throw error;
        const route = `interrupted ${endpoint.method} ${endpoint.path}`;
        this.interruptedCounts[route] = (this.interruptedCounts[route] ?? 0) + 1;
      }
    }
  }
}
