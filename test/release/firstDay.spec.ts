import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { startSmsServer } from '../../dev/standIns/smsServer';
import { startSmtpServer } from '../../dev/standIns/smtpServer';
import {
  test as browserTest,
  fillFields,
  getVisibleText,
  openTab,
  pressButton,
  webRoot,
} from '../support/browserTest';
import { findFreePort, runScript, startReleaseServer } from '../support/releaseServer';
import { testPassword } from '../support/school';

const linkPattern = /http\S+token=\w+/;

const test = browserTest.extend({
  async release({}, provide) {
    const inbox = [];
    const smtpServer = await startSmtpServer((mail) => inbox.push(mail));
    const smsServer = await startSmsServer((sms) => inbox.push(sms));
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-release-'));
    const environment = {
      DATA_DIR: dataDirectory,
      // CI runs this test a second time, with WEB_DIR set to the release export.
      WEB_DIR: process.env.WEB_DIR ?? webRoot,
      PORT: String(await findFreePort()),
      ...smtpServer.settings,
      ...smsServer.settings,
    };
    const output = await runScript(
      'create-trust',
      ['--trust', 'Hill Trust', '--name', 'Tara', '--email', 'tara@example.test'],
      environment,
    );
    const server = await startReleaseServer(environment);

    async function waitForMessage(recipient: string, pattern: RegExp) {
      const findMatch = () =>
        inbox.findLast(({ to, text }) => to === recipient && pattern.test(text))?.text.match(pattern)[0];
      await expect.poll(findMatch).toBeDefined();
      return findMatch();
    }
    await provide({ url: server.url, trustLink: output.match(linkPattern)[0], waitForMessage });

    await server.stop('SIGKILL');
    await Promise.all([smtpServer.close(), smsServer.close()]);
    rmSync(dataDirectory, { recursive: true });
  },
});

async function submitForm(
  page: Page,
  valuesByLabel: Record<string, string>,
  submitLabel: string,
  expectedText: string,
) {
  await fillFields(page, valuesByLabel);
  await pressButton(page, submitLabel);
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

async function pressFromHome(page: Page, ...labels: string[]) {
  await openTab(page, 'Home');
  for (const label of labels) await pressButton(page, label);
}

test('the release goes from create-trust to a parent reading the timetable and diary', async ({
  release,
  openPage,
}) => {
  test.slow();
  async function acceptInvite(link: string) {
    const page = await openPage(link);
    await submitForm(page, { 'New password': testPassword }, 'Set password', 'Shortcuts');
    return page;
  }

  const trustPage = await acceptInvite(release.trustLink);
  await pressButton(trustPage, 'Create your first institution');
  await submitForm(
    trustPage,
    {
      'Institution name': 'Hill School',
      "Administrator's name": 'Asha',
      "Administrator's e-mail": 'asha@example.test',
    },
    'Create and invite',
    'Administrators',
  );

  const adminPage = await acceptInvite(await release.waitForMessage('asha@example.test', linkPattern));
  await pressFromHome(adminPage, 'Sections', 'New section');
  await submitForm(adminPage, { Class: 'Class 5', 'Section name': 'A' }, 'Save', 'Section saved');
  await pressFromHome(adminPage, 'Curriculum', 'New course');
  await submitForm(adminPage, { Title: 'Science', Code: 'SCI5' }, 'Save', 'Course saved');
  await pressFromHome(adminPage, 'People', 'Add staff');
  await submitForm(
    adminPage,
    { 'Full name': 'Tina', 'E-mail address': 'tina@example.test' },
    'Save',
    'Account created',
  );
  await pressFromHome(adminPage, 'Admissions', 'New application');
  await submitForm(
    adminPage,
    { "Applicant's name": 'Riya', Class: 'Class 5', "Guardian's phone": '9876543210' },
    'Save',
    'Application saved',
  );
  await pressButton(adminPage, 'Accept');
  await pressButton(adminPage, 'Enrol');
  await submitForm(
    adminPage,
    { Section: 'Class 5 A', 'Date of birth': '2015-03-25' },
    'Enrol and invite',
    'Student enrolled',
  );
  await openTab(adminPage, 'Timetable');
  await pressButton(adminPage, 'Add lesson');
  await submitForm(
    adminPage,
    { Section: 'Class 5 A', Day: 'Monday', Period: 'Period 1', Course: 'Science (SCI5)', Teacher: 'Tina' },
    'Save',
    'Timetable saved',
  );

  const teacherPage = await acceptInvite(await release.waitForMessage('tina@example.test', linkPattern));
  await pressFromHome(teacherPage, 'Diary', 'New entry');
  await submitForm(teacherPage, { Section: 'Class 5 A', Title: 'Bring a leaf' }, 'Post', 'Entry posted');

  const parentPage = await openPage(release.url);
  await parentPage.getByRole('radio', { name: 'Phone' }).click();
  await submitForm(parentPage, { 'Phone number': '98765 43210' }, 'Send code', 'Six-digit code');
  await submitForm(
    parentPage,
    { 'Six-digit code': await release.waitForMessage('+919876543210', /^\d{6}/) },
    'Sign in',
    'Shortcuts',
  );
  await pressButton(parentPage, 'Diary');
  await expect(getVisibleText(parentPage, 'Bring a leaf')).toBeVisible();
  await openTab(parentPage, 'Timetable');
  await expect(getVisibleText(parentPage, 'Science')).toBeVisible();
});
