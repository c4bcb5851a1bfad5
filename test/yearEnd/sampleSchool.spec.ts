import { getMonthlyRegister } from '@chalkline/domain/attendance/registers';
import { login } from '@chalkline/domain/auth';
import { toRequest, type Endpoint } from '@chalkline/domain/endpoint';
import { getReceipt, listPayments } from '@chalkline/domain/fees/payments';
import { getHome } from '@chalkline/domain/home';
import { getDeskSummary } from '@chalkline/domain/library/desk';
import { listClassAttainment, listSectionAttainment } from '@chalkline/domain/outcomes/attainment';
import { listReportCards } from '@chalkline/domain/results/results';
import { listSections } from '@chalkline/domain/sections';
import { expect, type APIRequestContext } from '@playwright/test';
import { sampleLogins, samplePassword } from '../../dev/sample/logins';
import { startDevServer } from '../../dev/server';
import {
  getActiveView,
  getButton,
  getPrintedDocument,
  getVisibleText,
  pressButton,
  signInWithPassword,
  test as browserTest,
  webRoot,
} from '../support/browserTest';

const test = browserTest.extend<{ sampleUrl: string }>({
  sampleUrl: [
    async ({}, provide, testInfo) => {
      const server = await startDevServer({ dataDirectory: testInfo.outputPath('data'), webRoot });
      await provide(server.url);
      await server.close();
    },
    { timeout: 120_000 },
  ],
});

/** The year that was current at sign-in, and a function that reads its figures. */
async function createFigureReader(request: APIRequestContext, baseUrl: string) {
  async function callApi(endpoint: Endpoint, input: object, headers = {}) {
    const { url, body } = toRequest(endpoint, input);
    return (
      await request.fetch(baseUrl + url, {
        method: endpoint.method,
        data: body,
        headers,
        failOnStatusCode: true,
      })
    ).json();
  }
  const { accessToken, institution } = await callApi(login, {
    email: sampleLogins.admin.email,
    password: samplePassword,
  });
  const read = (endpoint: Endpoint, input = {}) =>
    callApi(endpoint, input, { authorization: `Bearer ${accessToken}` });
  const year = institution.currentYear;
  const sections = (await read(listSections, { year })).items;
  const payments = (await read(listPayments, { limit: 20 })).items.filter(({ receiptNo }) => receiptNo);
  const readFigures = () =>
    Promise.all([
      ...sections.flatMap(({ id }) =>
        [getMonthlyRegister, listReportCards, listSectionAttainment].map((endpoint) =>
          read(endpoint, { id }),
        ),
      ),
      ...payments.map(({ id }) => read(getReceipt, { id })),
      read(listClassAttainment, { year }),
      read(getDeskSummary),
      read(getHome).then(({ fees }) => fees),
    ]);
  return { year, readFigures };
}

test("the sample school goes through year end, and last year's figures are unchanged", async ({
  sampleUrl,
  request,
  openPage,
}) => {
  const { year, readFigures } = await createFigureReader(request, sampleUrl);
  const expectedFigures = await readFigures();
  const studentPage = await openPage(`${sampleUrl}/app/results`);
  await signInWithPassword(studentPage, sampleLogins.student.email, samplePassword);
  await pressButton(studentPage, 'Report card');
  await expect(getPrintedDocument(studentPage)).toContainText('Attendance');
  const expectedReportCard = await getPrintedDocument(studentPage).textContent();

  const page = await openPage(`${sampleUrl}/app/year-end`);
  await signInWithPassword(page, sampleLogins.admin.email, samplePassword);
  await pressButton(page, 'Copy sections');
  await pressButton(page, 'Class 6 A, 30 undecided, Undecided');
  for (const destination of ['Keep back in Class 6 A', 'Keep back in Class 6 A', 'Leave']) {
    await pressButton(page, /Moving up$/);
    await pressButton(page, destination);
  }
  await expect(getVisibleText(page, '27 moving up · 2 kept back · 1 leaving')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, `Begin ${year + 1}`)).toBeDisabled();
  for (const label of ['6 B', '7 A', '7 B', '8 A', '8 B']) {
    await pressButton(page, new RegExp(`^Class ${label}, .*Undecided$`));
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Copy fee heads');
  await expect(getVisibleText(page, /fee heads copied$/)).toBeVisible();
  await pressButton(page, 'Copy timetables');
  await expect(getButton(page, `Class 7 A, ${year + 1}, Has a timetable, 27 students`)).toBeVisible();
  await pressButton(page, `Begin ${year + 1}`);
  await pressButton(page, 'Begin the year');

  await expect(getActiveView(page)).toContainText(`${year + 1} began on`);
  await expect(getVisibleText(page, '112 moving up · 2 kept back · 72 graduating · 1 leaving')).toBeVisible();
  expect(await readFigures()).toEqual(expectedFigures);
  await studentPage.reload();
  await pressButton(studentPage, 'Report card');
  await expect(getPrintedDocument(studentPage)).toHaveText(expectedReportCard);
});
