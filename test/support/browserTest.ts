import { fileURLToPath } from 'node:url';
import { routes } from '@chalkline/server/modules/index';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
  type Request,
} from '@playwright/test';
import type { UserClient } from '../../dev/apiClient';
import { addRandomDelays } from './randomDelays';
import { createSchool, setTestPassword, testPassword, type School } from './school';
import { createTestServer, type TestServer, type TestServerOptions } from './testServer';

export const webRoot = fileURLToPath(new URL('../../.build/web', import.meta.url));
export const deskViewport = { width: 1280, height: 800 };

const versionedPaths = routes
  .filter(({ endpoint }) => endpoint.method === 'PUT' && 'version' in (endpoint.input?.shape ?? {}))
  .map(({ endpoint }) => new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`));

const isMissingVersion = (request: Request) =>
  request.method() === 'PUT' &&
  versionedPaths.some((path) => path.test(new URL(request.url()).pathname)) &&
  request.postDataJSON().version === undefined;

interface Fixtures {
  serverOptions: TestServerOptions;
  requireVersion: boolean;
  server: TestServer;
  school: School;
  /** A page in its own browser context. The test fails on an uncaught error, a request that leaves loopback or a PUT without `version`. */
  openPage(url: string, contextOptions?: BrowserContextOptions): Promise<Page>;
  /** Opens /app/`path` in a new page, and signs in through the screen. */
  signInAs(client: UserClient, path?: string, contextOptions?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  requireVersion: [true, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await createTestServer({ webRoot, ...serverOptions });
    await server.listen();
    await provide(server);
    await server.close();
  },

  school: async ({ server }, provide) => provide(await createSchool(server)),

  async openPage({ browser, requireVersion }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (url, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1')
          errors.push(`External request: ${request.url()}`);
        if (requireVersion && isMissingVersion(request)) errors.push(`PUT without version: ${request.url()}`);
      });
      if (process.env.TEST_DELAY_MS)
        await context.addInitScript(addRandomDelays, Number(process.env.TEST_DELAY_MS));
      const page = await context.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  async signInAs({ server, openPage }, provide) {
    await provide(async ({ user }, path = '', contextOptions) => {
      await setTestPassword(server, user.email);
      const page = await openPage(`${server.settings.PUBLIC_URL}/app/${path}`, contextOptions);
      await signInWithPassword(page, user.email, testPassword);
      return page;
    });
  },
});

/** The topmost dialog, or else the focused screen. A dialog has `aria-modal` at once, and its role a render later. */
export const getActiveView = (page: Page): Locator =>
  page.getByRole('main').or(page.locator('[aria-modal]')).last();

export const getButton = (page: Page, name: string | RegExp) =>
  getActiveView(page).getByRole('button', { name, exact: true }).first();
export const getField = (page: Page, label: string) => getActiveView(page).getByLabel(label, { exact: true });

/** Ignores the screens that stay mounted, hidden, lower in a stack. */
export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export const getPrintedDocument = (page: Page) => page.frameLocator('#printed-document').locator('body');

/** Waits while the button is busy: it ignores a press then, and may be about to open a dialog with a button of the same name. */
export const pressButton = (page: Page, name: string | RegExp) =>
  getButton(page, name).and(page.locator(':not([aria-busy="true"])')).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Fills inputs, and selects picker options by their text, keyed by field label. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = getField(page, label);
    const isSelect = await field.evaluate((element) => element.tagName === 'SELECT');
    await (isSelect ? field.selectOption({ label: value }) : field.fill(value));
  }
}

export async function signInWithPassword(page: Page, email: string, password: string) {
  await fillFields(page, { 'E-mail address': email, Password: password });
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
