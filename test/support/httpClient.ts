import { login } from '@chalkline/domain/auth';
import { toRequest, type Endpoint, type Input, type Reply } from '@chalkline/domain/endpoint';
import type { RequestOptions } from '../../dev/apiClient';
import { testPassword } from './school';

/** Like ApiClient, but over a socket, for a server in another process. */
export class HttpClient {
  constructor(
    readonly url: string,
    readonly accessToken = '',
  ) {}

  async send<E extends Endpoint>(endpoint: E, input: Input<E>, { headers, file }: RequestOptions = {}) {
    const { url, body } = toRequest(endpoint, input);
    const formData = file && new FormData();
    formData?.append('file', new Blob([file.content]), file.name);
    const response = await fetch(this.url + url, {
      method: endpoint.method,
      headers: {
        authorization: `Bearer ${this.accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: formData ?? (body && JSON.stringify(body)),
    });
    return { status: response.status, body: await response.json() };
  }

  async call<E extends Endpoint>(endpoint: E, input: Input<E>, options?: RequestOptions): Promise<Reply<E>> {
    const { status, body } = await this.send(endpoint, input, options);
    if (status >= 300) throw new Error(`${endpoint.path} returned ${status}: ${body.message}`);
    return body;
  }
}

export async function logInOverHttp(url: string, email: string): Promise<HttpClient> {
  const { accessToken } = await new HttpClient(url).call(login, { email, password: testPassword });
  return new HttpClient(url, accessToken);
}
