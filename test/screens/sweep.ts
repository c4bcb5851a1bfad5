import { login as logIn } from '@chalkline/domain/auth';
import { toRequest, type Endpoint } from '@chalkline/domain/endpoint';
import type { Page, Request } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { sampleLogins, samplePassword, type SampleLogin } from '../../dev/sample/logins';
import { HttpClient } from '../support/httpClient';
import { resolveScreenExamples } from '../support/screenExamples';

// The app's package is CommonJS, whose named exports Playwright's module loader cannot import.
const { screenList } = requireTypeScript('../../navigators/screens/index.ts', import.meta.url);

export interface Visit {
  name: string;
  title: string;
  login: SampleLogin;
  /** The URL path and query. */
  url: string;
}

/** Every registered screen, once for each of its examples on the sample trust at `serverUrl`. */
export async function listVisits(serverUrl: string): Promise<Visit[]> {
  const clientsByLogin = new Map<SampleLogin, HttpClient>();
  const examples = await resolveScreenExamples(async (login, endpoint, input) => {
    if (!clientsByLogin.has(login)) {
      const credentials = { email: sampleLogins[login].email, password: samplePassword };
      const { accessToken } = await new HttpClient(serverUrl).call(logIn, credentials);
      clientsByLogin.set(login, new HttpClient(serverUrl, accessToken));
    }
    return clientsByLogin.get(login).call(endpoint, input);
  });
  return screenList.flatMap(({ name, title, path }) => {
    if (!examples[name]?.length) throw new Error(`Screen ${name} has no example in screenExamples.ts`);
    const route = { method: 'GET', path: `/app/${path}` } as Endpoint;
    return examples[name].map(({ login, params }) => ({
      name,
      title,
      login,
      url: toRequest(route, params).url,
    }));
  });
}

export const waitForPaint = (page: Page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/** Opens screens through the History API, which is much faster than reloading the app. */
export function createNavigator(page: Page) {
  const pendingRequests = new Set<Request>();
  let requestCount = 0;
  page.on('request', (request) => {
    if (request.resourceType() !== 'fetch' || request.url().includes('/dev/push/')) return;
    pendingRequests.add(request);
    requestCount++;
  });
  page.on('response', (response) => pendingRequests.delete(response.request()));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  /** Resolves once two frames pass with no spinner and no API request. */
  async function waitUntilIdle() {
    for (;;) {
      await page.getByText('Loading…').filter({ visible: true }).first().waitFor({ state: 'hidden' });
      const idleRequestCount = pendingRequests.size === 0 ? requestCount : undefined;
      await waitForPaint(page);
      if (idleRequestCount === requestCount) return;
    }
  }

  const pushUrl = (url: string) =>
    page.evaluate((nextUrl) => {
      history.pushState(null, '', nextUrl);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);

  return { pushUrl, waitUntilIdle };
}
