import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { getLaunchOptions } from './chromium';
import { sampleLogins, samplePassword, type SampleLogin } from './sample/logins';
import { startDevServer } from './server';

const usage = `Usage: npm run screenshot -- [--dark] [--height PIXELS] LOGIN:PATH[>LABEL...] ...
Saves each screen of the last \`npm run build:dev\` at phone and desk width, in .build/screenshots.
Each LABEL names a control to press first. Example: 'admin:sections>New section' parent:diary
LOGIN is one of ${Object.keys(sampleLogins).join(', ')}.`;

const viewportWidths = { phone: 360, desk: 1280 };
const settleDelayMs = 400;
const resolvePath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

const { values: options, positionals: targets } = parseArgs({
  allowPositionals: true,
  options: { dark: { type: 'boolean' }, height: { type: 'string', default: '800' } },
});
if (targets.length === 0) {
  console.error(usage);
  process.exit(1);
}

const server = await startDevServer({
  dataDirectory: resolvePath('data'),
  webRoot: resolvePath('../.build/web'),
});
const browser = await chromium.launch(getLaunchOptions());
const pagesByLogin = new Map<string, Page>();

async function openSignedInPage(login: SampleLogin): Promise<Page> {
  const page = await browser.newPage({ colorScheme: options.dark ? 'dark' : 'light' });
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => console.error(error));
  await page.goto(`${server.url}/app/`);
  await page.getByLabel('E-mail address').fill(sampleLogins[login].email);
  await page.getByLabel('Password', { exact: true }).fill(samplePassword);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  pagesByLogin.set(login, page);
  return page;
}

async function waitUntilLoaded(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(settleDelayMs);
  await page.getByText('Loading…').filter({ visible: true }).first().waitFor({ state: 'hidden' });
}

try {
  for (const target of targets) {
    const [location = '', ...labels] = target.split('>');
    const [login = '', screenPath = ''] = location.split(':');
    const page = pagesByLogin.get(login) ?? (await openSignedInPage(login as SampleLogin));
    for (const [widthName, width] of Object.entries(viewportWidths)) {
      await page.setViewportSize({ width, height: Number(options.height) });
      await page.goto(`${server.url}/app/${screenPath}`);
      for (const label of labels) {
        await waitUntilLoaded(page);
        await page
          .getByRole('main')
          .or(page.locator('[aria-modal]'))
          .last()
          .getByLabel(label)
          .first()
          .click();
      }
      await waitUntilLoaded(page);
      const file = resolvePath(
        `../.build/screenshots/${target.replace(/\W+/g, '-')}.${options.dark ? 'dark.' : ''}${widthName}.png`,
      );
      await page.screenshot({ path: file });
      console.log(path.relative('.', file));
    }
  }
} finally {
  await browser.close();
  await server.close();
}
