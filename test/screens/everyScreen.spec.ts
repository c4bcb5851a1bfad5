import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { sampleLogins, samplePassword } from '../../dev/sample/logins';
import { startDevServer } from '../../dev/server';
import { deskViewport, signInWithPassword, test as browserTest, webRoot } from '../support/browserTest';
import { findAxeViolations, findButtonsOverTitle, findOverflowingText, injectAxe } from './checks';
import { createNavigator, listVisits, type Visit } from './sweep';

const test = browserTest.extend<object, { sample: { url: string; visits: Visit[] } }>({
  sample: [
    async ({}, provide) => {
      const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-screens-'));
      const server = await startDevServer({ dataDirectory: path.join(temporaryDirectory, 'data'), webRoot });
      await provide({ url: server.url, visits: await listVisits(server.url) });
      await server.close();
      rmSync(temporaryDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const sweeps = [
  { login: 'admin', layout: 'phone' },
  { login: 'admin', layout: 'desk', contextOptions: { viewport: deskViewport } },
  { login: 'teacher', layout: 'phone' },
  { login: 'parent', layout: 'phone' },
  { login: 'student', layout: 'phone' },
  { login: 'trust', layout: 'phone' },
];

for (const { login, layout, contextOptions } of sweeps) {
  test(`every ${login} screen loads, fits a ${layout} and passes axe in both themes`, async ({
    sample,
    openPage,
  }) => {
    test.slow();
    const page = await openPage(`${sample.url}/app/`, contextOptions);
    await injectAxe(page);
    await signInWithPassword(page, sampleLogins[login].email, samplePassword);
    const { pushUrl, waitUntilIdle } = createNavigator(page);

    for (const { name, title, url } of sample.visits.filter((visit) => visit.login === login)) {
      await pushUrl(url);
      await expect(page).toHaveTitle(`${name === 'Checkout' ? 'Payment' : title} · Chalkline`);
      await waitUntilIdle();

      const errorState = page
        .getByText(/^(Could not load|Something went wrong|Not (found|allowed)$)/)
        .filter({ visible: true });
      expect.soft(await errorState.count(), `${name}: error state`).toBe(0);
      // A measured layout settles one render after the data arrives.
      await expect.soft.poll(() => findOverflowingText(page), `${name}: overflow`).toEqual([]);
      await expect.soft.poll(() => findButtonsOverTitle(page), `${name}: header`).toEqual([]);
      expect.soft(await findAxeViolations(page), `${name}: axe`).toEqual([]);
    }
  });
}

for (const screenPath of ['', 'set-password?token=unused']) {
  test(`signed out, /app/${screenPath} passes axe in both themes`, async ({ sample, openPage }) => {
    const page = await openPage(`${sample.url}/app/${screenPath}`);
    await page.getByRole('heading').first().waitFor();
    await injectAxe(page);

    expect(await findAxeViolations(page)).toEqual([]);
  });
}
