import { createApplication } from '@chalkline/domain/admissions';
import { forgotPassword, requestCode, verifyCode } from '@chalkline/domain/auth';
import { getHome } from '@chalkline/domain/home';
import { sendMessage } from '@chalkline/domain/messages/messages';
import { hours, minutes } from '@chalkline/server/time';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { requestSmsCode, withToken } from '../support/signIn';
import { createTestServer } from '../support/testServer';

const phone = '+919876543210';

test('a code signs in a number typed without its country code', async ({ server, school }) => {
  await school.enrolStudent({ guardianPhone: phone });
  const code = await requestSmsCode(server, '098765 43210');

  const signIn = await server.anonymous.call(verifyCode, { phone: '98765-43210', code });

  expect(signIn).toMatchObject({ role: 'parent', students: [{ name: 'Sam Student' }] });
});

test('a code works once', async ({ server, school }) => {
  await school.addStaff({ phone });
  const code = await requestSmsCode(server, phone);
  await server.anonymous.call(verifyCode, { phone, code });

  expect((await server.anonymous.send(verifyCode, { phone, code })).status).toBe(401);
});

test('a code expires after five minutes', async ({ server, school }) => {
  await school.addStaff({ phone });
  const code = await requestSmsCode(server, phone);
  server.clock.advanceBy(minutes(5));

  expect((await server.anonymous.send(verifyCode, { phone, code })).status).toBe(401);
});

test.for([
  { wrongAttemptCount: 4, expectedStatus: 200 },
  { wrongAttemptCount: 5, expectedStatus: 401 },
])(
  'after $wrongAttemptCount wrong attempts the right code returns $expectedStatus',
  async ({ wrongAttemptCount, expectedStatus }, { server, school }) => {
    await school.addStaff({ phone });
    const code = await requestSmsCode(server, phone);
    for (let attempt = 0; attempt < wrongAttemptCount; attempt++)
      await server.anonymous.send(verifyCode, { phone, code: 'wrong' });

    expect((await server.anonymous.send(verifyCode, { phone, code })).status).toBe(expectedStatus);
  },
);

test('the sixth code request in an hour is refused', async ({ server }) => {
  for (let attempt = 0; attempt < 5; attempt++) await server.anonymous.call(requestCode, { phone });

  expect((await server.anonymous.send(requestCode, { phone })).status).toBe(429);
});

test('an unknown number gets the usual reply and no SMS', async ({ server }) => {
  expect(await server.anonymous.call(requestCode, { phone })).toEqual({ sentBy: 'sms' });
  expect((await server.getSentMessages()).sms).toEqual([]);
});

test('a code is not stored in clear', async ({ server, school }) => {
  await school.addStaff({ phone });
  const code = await requestSmsCode(server, phone);

  const storedRows = [server.db.all('SELECT * FROM outbox'), server.db.all('SELECT * FROM signInCodes')];

  expect(JSON.stringify(storedRows)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("an applicant's guardian signs in without a role", async ({ server, school }) => {
  await school.admin.call(createApplication, {
    applicantName: 'Riya',
    className: 'Class 5',
    guardianPhone: phone,
  });

  const signIn = await server.anonymous.call(verifyCode, {
    phone,
    code: await requestSmsCode(server, phone),
  });

  expect(signIn.role).toBeNull();
  expect(await server.anonymous.send(getHome, {}, withToken(signIn))).toMatchObject({
    status: 403,
    body: { message: 'Account not yet linked to an institution' },
  });
});

test('without SMS, a mailed code opens only the users of that address', async () => {
  const server = await createTestServer({ parts: { sms: undefined } });
  onTestFinished(() => server.close());
  const school = await createSchool(server);
  const { user } = await school.addStaff({ phone });
  await school.enrolStudent({ guardianPhone: phone });
  await server.anonymous.call(requestCode, { phone });
  const mail = (await server.getSentMessages()).email.find(
    ({ to, subject }) => to === user.email && subject.includes('code'),
  );

  const signIn = await server.anonymous.call(verifyCode, { phone, code: mail.text.slice(0, 6) });

  expect(signIn.profiles).toMatchObject([{ userId: user.id }]);
});

test('a code is six digits, and differs between requests', async ({ server, school }) => {
  await school.addStaff({ phone });
  const codes = [];
  for (let index = 0; index < 3; index++) codes.push(await requestSmsCode(server, phone));
  expect(codes.join()).toMatch(/^\d{6},\d{6},\d{6}$/);
  expect(new Set(codes).size).toBeGreaterThan(1);
});

test('a number can request codes again after an hour', async ({ server }) => {
  for (let attempt = 0; attempt < 5; attempt++) await server.anonymous.call(requestCode, { phone });
  server.clock.advanceBy(hours(1));
  expect((await server.anonymous.send(requestCode, { phone })).status).toBe(200);
});

test("a number without a country code is read with each of the trust's countries", async ({
  server,
  school,
}) => {
  const kenyanSchool = await createSchool(server, { country: 'KE' });
  const { user } = await kenyanSchool.addStaff({ phone: '0712 345678' });
  const code = await requestSmsCode(server, '0712345678');

  expect(school.institution.country).toBe('IN');
  expect((await server.anonymous.call(verifyCode, { phone: '0712345678', code })).user).toMatchObject({
    id: user.id,
    phone: '+254712345678',
  });
});

test('a code does not wait for the messages queued before it', async ({ server, school }) => {
  await school.addStaff({ phone });
  const { sms } = await server.getSentMessages();
  let releaseNotice;
  const sendSms = vi
    .spyOn(server.core.sms, 'send')
    .mockImplementationOnce(() => new Promise((resolve) => (releaseNotice = resolve)));
  await school.admin.call(sendMessage, { audience: ['staff'], body: 'Meeting', channels: ['sms'] });
  await expect.poll(() => sendSms.mock.calls.length).toBe(1);

  try {
    await server.anonymous.call(requestCode, { phone });
    await expect.poll(() => sms.at(-1).purpose).toBe('code');
  } finally {
    releaseNotice();
  }
});

test.for([requestCode, forgotPassword])('$path is 409 with neither SMS nor e-mail', async (endpoint) => {
  const server = await createTestServer({ parts: { sms: undefined, email: undefined } });
  onTestFinished(() => server.close());
  expect((await server.anonymous.send(endpoint, { phone, email: 'a@example.test' })).status).toBe(409);
});
