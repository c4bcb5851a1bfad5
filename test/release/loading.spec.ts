import { createBook } from '@chalkline/domain/library/books';
import { expect } from '@playwright/test';
import { getVisibleText, pressButton, test } from '../support/browserTest';

test('Retry reloads the page when the server no longer has a chunk', async ({ school, signInAs }) => {
  const page = await signInAs(school.admin);
  const chunkPattern = '**/StudentsScreen-*.js';
  await page.route(chunkPattern, (route) => route.fulfill({ status: 404 }));
  await page.reload();
  await pressButton(page, 'Students');
  page.on('request', (request) => request.isNavigationRequest() && page.unroute(chunkPattern));

  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'No students yet')).toBeVisible();
});

test('a list that was scrolled reloads only its first page when it is opened again', async ({
  school,
  signInAs,
}) => {
  for (let index = 10; index < 50; index++)
    await school.admin.call(createBook, { title: `Book ${index}`, author: 'An Author' });
  const page = await signInAs(school.admin, 'library');
  await getVisibleText(page, 'Book 10').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getVisibleText(page, 'Book 49')).toBeVisible({ timeout: 300 });
  }).toPass();
  await pressButton(page, 'Back');
  await school.admin.call(createBook, { title: 'Book 09', author: 'An Author' });
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await pressButton(page, 'Library');

  await expect(getVisibleText(page, 'Book 09')).toBeVisible();
  expect(requestedPaths.filter((path) => path === '/books')).toHaveLength(1);
});
