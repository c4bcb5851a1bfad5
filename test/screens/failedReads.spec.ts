import { expect, type Page } from '@playwright/test';
import { getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';

/** Answers requests for `pathname` with a 500 until `page.unrouteAll` is called. */
const failRequests = (page: Page, pathname: string) =>
  page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ status: 500, json: { code: 'server_error', message: 'The server failed.' } }),
  );

test('a record that does not exist offers no Retry', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'students/missing');

  await expect(getVisibleText(page, 'Not found')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
});

test('offline, a screen without data does not claim to show saved data', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin);
  await getButton(page, 'Admissions').waitFor();
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );

  await pressButton(page, 'Admissions');

  await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
});

test("a picker's options can be requested again after a failure", async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'admissions');
  await failRequests(page, '/sections');
  await pressButton(page, 'New application');
  await getVisibleText(page, 'The server failed.').waitFor();
  await page.unrouteAll();

  await pressButton(page, 'Retry loading Class');

  await expect(getField(page, 'Class')).toContainText('Class 5');
});

test('Home keeps its shortcuts when it fails to load', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin, 'profile');
  await failRequests(page, '/home');

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getVisibleText(page, 'Could not load')).toBeVisible();
  await expect(getButton(page, 'Admissions')).toBeVisible();
});
