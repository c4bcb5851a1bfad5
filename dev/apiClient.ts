import { toRequest, type Endpoint, type ErrorBody, type Input, type Reply } from '@chalkline/domain/endpoint';
import type { User } from '@chalkline/domain/users';
import type { Server } from '@chalkline/server/app';
import { startSession } from '@chalkline/server/modules/auth/sessions';
import { userById } from '@chalkline/server/modules/users/records';

export interface RequestOptions {
  headers?: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file?: { name: string; content: string | Uint8Array };
}

/** Calls endpoints in process, through the same routes, validation and access checks as HTTP. */
export class ApiClient {
  constructor(protected readonly server: Server) {}

  protected getAuthHeaders(): Record<string, string> {
    return {};
  }

  /** Resolves with the response, whatever its status. */
  async send<E extends Endpoint>(endpoint: E, input: Input<E>, { headers, file }: RequestOptions = {}) {
    const { url, body } = toRequest(endpoint, input);
    const formData = new FormData();
    if (file) formData.append('file', new Blob([Buffer.from(file.content)]), file.name);
    const response = await this.server.app.inject({
      method: endpoint.method,
      url,
      payload: file ? formData : body,
      headers: { ...this.getAuthHeaders(), ...headers },
    });
    const isJson = String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: (isJson ? response.json() : response.rawPayload) as Reply<E> & ErrorBody,
    };
  }

  /** Resolves with the reply, and rejects unless the status is 2xx. */
  async call<E extends Endpoint>(endpoint: E, input: Input<E>, options?: RequestOptions): Promise<Reply<E>> {
    const { status, body } = await this.send(endpoint, input, options);
    if (status >= 300)
      throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}

/** An ApiClient signed in as one user. Its access token is always fresh, however far the clock moves. */
export class UserClient extends ApiClient {
  readonly user: User;
  private sessionId?: string;

  constructor(server: Server, userId: string) {
    super(server);
    this.user = userById(server.core, userId);
  }

  protected override getAuthHeaders() {
    const { core } = this.server;
    const { id, role, email, phone } = this.user;
    this.sessionId ??= core.tokens.verify(
      'access',
      startSession(core, email ?? phone ?? '', '', id).accessToken,
    ).sid;
    return { authorization: `Bearer ${core.tokens.sign('access', { sid: this.sessionId, sub: id, role })}` };
  }
}
