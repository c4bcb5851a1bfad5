import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rescanDelayMs } from '@chalkline/domain/library/scanning';
import { expect, type Page } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium';
import { getVisibleText, pressButton, test } from '../support/browserTest';
import { scanCodes } from './deskActions';
import { addBookWithCopies } from './fixtures';

const videoPath = path.join(tmpdir(), `chalkline-camera-${process.pid}.mjpeg`);
const launchOptions = getLaunchOptions();
launchOptions.args.push(
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${videoPath}`,
);

test.use({ launchOptions });
test.afterAll(() => rmSync(videoPath, { force: true }));

/** Writes the top left of the printed sheet as the camera's only frame. */
async function writeCameraFrame(sheetPage: Page, sheetHtml: string) {
  await sheetPage.setContent(sheetHtml);
  writeFileSync(
    videoPath,
    await sheetPage.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 320, height: 240 } }),
  );
}

// The `openPage` fixture fails the test on a request to any other host.
test('the camera reads a printed label once, however long it stays in view', async ({
  school,
  signInAs,
  openPage,
}) => {
  const { admissionNo } = await school.enrolStudent();
  const book = await addBookWithCopies(school, []);
  const page = await signInAs(school.admin, `library/books/${book.id}`);
  for (const label of ['Add copies', 'Make barcodes', 'Add copies', 'Print 1 label'])
    await pressButton(page, label);
  const sheetHtml = await page.locator('#printed-document').getAttribute('srcdoc');
  await writeCameraFrame(
    await openPage('about:blank', { viewport: { width: 794, height: 1123 }, deviceScaleFactor: 2 }),
    sheetHtml,
  );

  await page.goto(new URL('/app/library/desk', page.url()).href);
  await scanCodes(page, admissionNo);
  await expect(getVisibleText(page, 'Issuing to Sam Student')).toBeVisible();
  await pressButton(page, 'Scan with the camera');

  await expect(getVisibleText(page, 'Issued: Matilda')).toBeVisible();
  await page.waitForTimeout(rescanDelayMs + 1000);
  await expect(getVisibleText(page, 'Not issued')).toBeHidden();
});
