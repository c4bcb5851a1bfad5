import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataPaths } from '@chalkline/server/dataDir';
import { Db } from '@chalkline/server/db/db';
import { getSeededFraction } from '../../../dev/sample/random';
import { startSmsServer } from '../../../dev/standIns/smsServer';
import { createReleaseData } from '../releaseData';
import { KillableServer } from './KillableServer';
import {
  createImportWorkload,
  createMarkWorkload,
  createMessageWorkload,
  createPaymentWorkload,
  getMessageBody,
} from './workloads';

const deliveryTimeoutMs = 30_000;

/** Kills the release server `killCount` times under load. Rejects at the first lost, repeated or partial change. */
export async function runKills(killCount: number, { serverIndex = 0, onRecovery = () => {} } = {}) {
  const seed = `${process.env.TEST_SEED ?? 2026} ${serverIndex}`;
  const { dataDirectory, adminEmail, studentIds, parent, examId, remove } = await createReleaseData(10);
  const smsTexts: string[] = [];
  const smsServer = await startSmsServer(({ text }) => smsTexts.push(text));
  const server = new KillableServer({ DATA_DIR: dataDirectory, ...smsServer.settings }, adminEmail);
  const workloads = Object.entries({
    payments: createPaymentWorkload(server, studentIds),
    markSheets: createMarkWorkload(server, examId, studentIds),
    imports: createImportWorkload(server),
    messages: createMessageWorkload(server, parent.id),
  });
  const acknowledged = { payments: 0, markSheets: 0, imports: 0, messages: 0 };
  const interruptedImportIds = new Set<string>();
  let isFinished = false;

  function verifyData() {
    const db = new Db(dataPaths(dataDirectory).database, { readonly: true });
    try {
      // One snapshot, because the server resumes an interrupted import meanwhile.
      db.connection.exec('BEGIN');
      for (const [name, workload] of workloads) workload.verify(db, acknowledged[name]);
      for (const id of db.column(`SELECT id FROM imports WHERE status = 'importing'`))
        interruptedImportIds.add(id);
      if (isFinished) assert.equal(db.connection.pragma('integrity_check', { simple: true }), 'ok');
    } finally {
      db.close();
    }
  }

  async function writeUntilFinished([name, workload]: (typeof workloads)[number]) {
    while (!isFinished) {
      await workload.write(acknowledged[name] + 1);
      acknowledged[name] += 1;
      await sleep(20 * getSeededFraction(seed, name, acknowledged[name]));
    }
  }

  async function killRepeatedly() {
    for (let killNumber = 1; killNumber <= killCount; killNumber++) {
      // An import's commit is brief, so every third kill waits for one to begin.
      const targetsCommit = killNumber % 3 === 0;
      if (targetsCommit) await once(server, 'commitStarted');
      await sleep((targetsCommit ? 150 : 400) * getSeededFraction(seed, killNumber));
      await server.kill();
      if (isFinished) return;
      await server.start(verifyData);
      onRecovery();
    }
    isFinished = true;
  }

  async function waitForDeliveries() {
    const expectedTexts = Array.from({ length: acknowledged.messages }, (_, index) =>
      getMessageBody(index + 1),
    );
    const deadline = Date.now() + deliveryTimeoutMs;
    while (new Set(smsTexts).size < expectedTexts.length && Date.now() < deadline) await sleep(50);
    assert.deepEqual(new Set(smsTexts), new Set(expectedTexts));
  }

  try {
    await server.start(verifyData);
    await Promise.all([killRepeatedly(), ...workloads.map(writeUntilFinished)]);
    await waitForDeliveries();
    verifyData();
    return {
      killCount,
      ...acknowledged,
      ...server.interruptedCounts,
      interruptedImportCount: interruptedImportIds.size,
      repeatedSmsCount: smsTexts.length - acknowledged.messages,
    };
  } finally {
    isFinished = true;
    await server.kill();
    await Promise.all([smsServer.close(), remove()]);
  }
}
