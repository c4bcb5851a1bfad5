import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { saveMarks } from '@chalkline/domain/exams/marks';
import { createPayment } from '@chalkline/domain/fees/payments';
import { commitImport, createImport, getImport, isRunning } from '@chalkline/domain/imports/imports';
import { sendMessage } from '@chalkline/domain/messages/messages';
import type { Db } from '@chalkline/server/db/db';
import { createMark } from '../../exams/fixtures';
import type { KillableServer } from './KillableServer';

export interface Workload {
  /** Makes change number `sequence`, counted from 1, and resolves once the server has acknowledged it. */
  write(sequence: number): Promise<unknown>;
  /** Asserts that the first `acknowledgedCount` changes are stored, and that the next is whole or absent. */
  verify(db: Db, acknowledgedCount: number): void;
}

function assertStoredCount(name: string, storedCount: number, acknowledgedCount: number) {
  assert(
    storedCount === acknowledgedCount || storedCount === acknowledgedCount + 1,
    `${acknowledgedCount} ${name} were acknowledged, but ${storedCount} are stored`,
  );
}

/** Payment number n is of n minor units, so each receipt's amount must equal its number. */
export function createPaymentWorkload(server: KillableServer, studentIds: string[]): Workload {
  const acknowledgedReceiptNos: string[] = [];
  return {
    async write(sequence) {
      const studentId = studentIds[sequence % studentIds.length];
      const { receiptNo } = await server.call(createPayment, { studentId, amount: sequence, method: 'cash' });
      acknowledgedReceiptNos.push(receiptNo);
    },
    verify(db, acknowledgedCount) {
      const receipts = db.all('SELECT number, amount, receiptNo FROM receipts ORDER BY number');
      assertStoredCount('payments', receipts.length, acknowledgedCount);
      receipts.forEach(({ number, amount, receiptNo }, index) => {
        assert.equal(number, index + 1, 'A receipt number was skipped');
        assert.equal(amount, number, 'A payment was lost or repeated');
        if (index < acknowledgedCount) assert.equal(receiptNo, acknowledgedReceiptNos[index]);
      });
      assert.equal(
        db.number('SELECT sum(paid) FROM invoices'),
        db.number('SELECT sum(amount) FROM receipts'),
      );
      assert.equal(
        db.number(`SELECT count(*) FROM auditTrail WHERE action = 'payment.received'`),
        receipts.length,
      );
    },
  };
}

/** Each save gives every student the same new score. */
export function createMarkWorkload(server: KillableServer, examId: string, studentIds: string[]): Workload {
  const getScore = (sequence: number) => (sequence % 5000) / 100;
  const getSheet = (sequence: number) => (sequence ? studentIds.map(() => getScore(sequence)).join() : '');
  return {
    write: (sequence) =>
      server.call(saveMarks, {
        id: examId,
        marks: studentIds.map((id) => createMark({ id }, getScore(sequence))),
      }),
    verify(db, acknowledgedCount) {
      const storedSheet = db.column('SELECT score FROM marks WHERE examId = ?', examId).join();
      assert(
        [getSheet(acknowledgedCount), getSheet(acknowledgedCount + 1)].includes(storedSheet),
        `After save ${acknowledgedCount} the scores are ${storedSheet}`,
      );
    },
  };
}

export function createImportWorkload(server: KillableServer): Workload {
  const rowCount = 200;

  async function waitForStatus(id: string, expectedStatus: string) {
    let record = await server.call(getImport, { id });
    for (; isRunning(record); record = await server.call(getImport, { id })) await sleep(20);
    assert.deepEqual(
      [record.status, record.created],
      [expectedStatus, rowCount],
      JSON.stringify(record.problems[0]),
    );
  }

  return {
    async write(sequence) {
      const rows = Array.from({ length: rowCount }, (_, index) => {
        const serial = sequence * rowCount + index;
        return `K${serial},Imported Student,Class ${10 + sequence},A,2015-03-25,${9_200_000_000 + serial}`;
      });
      const content = ["Adm No,Student Name,Class,Section,DOB,Father's Mobile", ...rows].join('\n');
      const { id } = await server.call(createImport, { kind: 'students' }, { name: 'students.csv', content });
      await waitForStatus(id, 'ready');
      await server.call(commitImport, { id });
      server.emit('commitStarted');
      await waitForStatus(id, 'done');
    },
    verify(db, acknowledgedCount) {
      const doneCount = db.number(`SELECT count(*) FROM imports WHERE status = 'done'`);
      assertStoredCount('imports', doneCount, acknowledgedCount);
      assert.equal(
        db.number(`SELECT count(*) FROM students WHERE admissionNo LIKE 'K%'`),
        doneCount * rowCount,
      );
    },
  };
}

export const getMessageBody = (sequence: number) => `Notice ${sequence}`;

export const createMessageWorkload = (server: KillableServer, userId: string): Workload => ({
  async write(sequence) {
    // Stays under the rate limit for sending.
    await sleep(200);
    await server.call(sendMessage, {
      audience: [`user:${userId}`],
      body: getMessageBody(sequence),
      channels: ['sms'],
    });
  },
  verify: (db, acknowledgedCount) =>
    assertStoredCount('messages', db.number('SELECT count(senderId) FROM messages'), acknowledgedCount),
});
