import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { login, requestCode, verifyCode } from '@chalkline/domain/auth';
import { saveMarks } from '@chalkline/domain/exams/marks';
import { createPayment, listPayments } from '@chalkline/domain/fees/payments';
import { uploadFile } from '@chalkline/domain/files';
import { dataPaths } from '@chalkline/server/dataDir';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startSmsServer } from '../../dev/standIns/smsServer';
import { createMark } from '../exams/fixtures';
import { logInOverHttp, type HttpClient } from '../support/httpClient';
import { startReleaseServer } from '../support/releaseServer';
import { testPassword } from '../support/school';
import { createReleaseData } from './releaseData';

// Starting the release server takes seconds, so these tests share one, and the last one stops it.
const smsTexts: string[] = [];
const pollOptions = { timeout: 30_000 };
let data: Awaited<ReturnType<typeof createReleaseData>>;
let smsServer: Awaited<ReturnType<typeof startSmsServer>>;
let server: Awaited<ReturnType<typeof startReleaseServer>>;
let admin: HttpClient;

beforeAll(async () => {
  data = await createReleaseData(1);
  smsServer = await startSmsServer(({ text }) => smsTexts.push(text));
  server = await startReleaseServer({ DATA_DIR: data.dataDirectory, ...smsServer.settings });
  admin = await logInOverHttp(server.url, data.adminEmail);
});

afterAll(async () => {
  await server.stop('SIGKILL');
  await Promise.all([smsServer.close(), data.remove()]);
});

const getLog = () => server.logLines.join('\n');
const createCashPayment = (amount = 100) => ({
  studentId: data.studentIds[0],
  amount,
  method: 'cash' as const,
});
const getReceiptNumber = ({ receiptNo }: { receiptNo: string }) => Number(/\d+$/.exec(receiptNo)[0]);

/** A file size limit of zero makes the kernel refuse the server's writes, and needs no privileges. */
async function withFullDisk<Result>(action: () => Promise<Result>): Promise<Result> {
  const setLimit = (limit: string) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${limit}:`]);
  setLimit('0');
  return action().finally(() => setLimit('unlimited'));
}

test('a nightly backup that fell due while the server was down is taken at start', async () => {
  await expect.poll(getLog, pollOptions).toContain('Backup written');
});

describe.runIf(process.platform === 'linux')('with a full disk', () => {
  test('a payment is refused with the cause', async () => {
    const { status, body } = await withFullDisk(() => admin.send(createPayment, createCashPayment()));

    expect({ status, ...body }).toMatchObject({
      status: 507,
      code: 'disk_full',
      message: expect.stringContaining('nothing was saved'),
    });
  });

  test('the refused payment takes the next receipt number once there is space', async () => {
    const options = { headers: { 'idempotency-key': 'refused-once' } };
    const previous = await admin.call(createPayment, createCashPayment());
    await withFullDisk(() => admin.send(createPayment, createCashPayment(), options));

    const payment = await admin.call(createPayment, createCashPayment(), options);

    expect(getReceiptNumber(payment)).toBe(getReceiptNumber(previous) + 1);
  });

  test('reads still succeed', async () => {
    const expected = await admin.call(listPayments, {});

    expect(await withFullDisk(() => admin.call(listPayments, {}))).toEqual(expected);
  });

  test('an upload is refused and leaves no file', async () => {
    const file = { name: 'work.txt', content: 'Question 1' };

    const { status } = await withFullDisk(() => admin.send(uploadFile, {}, { file }));

    expect(status).toBe(507);
    expect(readdirSync(dataPaths(data.dataDirectory).uploads)).toEqual([]);
  });

  test('neither failed nor successful requests log a password, code, token, mark or amount', async () => {
    const { phone } = data.parent;
    await admin.call(requestCode, { phone });
    await expect.poll(() => smsTexts, pollOptions).toHaveLength(1);
    const [code] = /\d{6}/.exec(smsTexts[0]);
    const [amount, score] = [73_914_628, 41.37];
    const sendRequests = async () => [
      await admin.send(login, { email: data.adminEmail, password: testPassword }),
      await admin.send(verifyCode, { phone, code }),
      await admin.send(createPayment, createCashPayment(amount)),
      await admin.send(saveMarks, {
        id: data.examId,
        marks: [createMark({ id: data.studentIds[0] }, score)],
      }),
    ];

    const responses = [...(await withFullDisk(sendRequests)), ...(await sendRequests())];

    expect(responses.map(({ status }) => status)).toEqual([507, 507, 507, 507, 200, 200, 200, 200]);
    await expect.poll(getLog, pollOptions).toContain(saveMarks.path);
    const loggedText = getLog().replace(/"(time|pid)":\d+/g, '');
    const jwtPrefix = 'eyJ';
    for (const secret of [testPassword, code, jwtPrefix, amount, score])
      expect(loggedText).not.toContain(String(secret));
  });
});

test('SIGTERM answers a request in flight, then exits', async () => {
  const pendingRequest = request(`${server.url}/payments`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${admin.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(getLog, pollOptions).toContain('Shutting down');
  const [response] = await once(pendingRequest.end(JSON.stringify(createCashPayment())), 'response');

  expect(await json(response)).toMatchObject({ status: 'success' });
  expect(await exitCode).toBe(0);
  expect(getLog()).not.toContain('Shutdown timed out');
});
