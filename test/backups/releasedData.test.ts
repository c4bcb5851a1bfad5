import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { allows } from '@chalkline/domain/access';
import { login } from '@chalkline/domain/auth';
import { recordLeaving } from '@chalkline/domain/leaving';
import { restoreBackup } from '@chalkline/server/backups/restore';
import { dataPaths } from '@chalkline/server/dataDir';
import { routes } from '@chalkline/server/modules/index';
import { institutionById } from '@chalkline/server/modules/institutions/records';
import { getAuditEntryInScope } from '@chalkline/server/modules/oversight/auditEntries';
import { describe, expect } from 'vitest';
import { UserClient } from '../../dev/apiClient';
import { sampleLogins, samplePassword } from '../../dev/sample/logins';
import { readStoredFigures, recomputeFigures } from '../outcomes/storedFigures';
import { withToken } from '../support/signIn';
import { createTestServer, type TestServer } from '../support/testServer';
import { test as backupTest, readDatabase } from './backupTest';

const fixturesDirectory = 'test/backups/fixtures';

const logInAs = (server: TestServer, email: string) =>
  server.anonymous.call(login, { email, password: samplePassword });

describe.each(readdirSync(fixturesDirectory).filter((name) => name.endsWith('.tar.gz')))(
  '%s',
  (archiveName) => {
    const test = backupTest.extend({
      async server({ directories }, provide) {
        mkdirSync(directories.backup);
        execFileSync('tar', ['-xzf', path.join(fixturesDirectory, archiveName), '-C', directories.backup]);
        const { createdAt } = await restoreBackup(directories.backup, directories.restored);
        const server = await createTestServer({ settings: { DATA_DIR: directories.restored } });
        server.clock.setTime(createdAt);
        await provide(server);
        await server.close();
      },
    });

    test('every row of every table survives the migrations', ({ server, directories }) => {
      readDatabase(directories.backup, (original) => {
        const tables = original.column(
          `SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'migrations'`,
        );
        expect(tables).toEqual(expect.arrayContaining(['marks', 'receipts', 'payslips']));
        // `dailyCollections` replaces the one table that is left out, whose rows were sums of receipts.
        for (const table of tables.filter((name) => name !== 'monthlyCollections')) {
          const columns = original
            .column('SELECT name FROM pragma_table_info(?)', table)
            .map((name) => `"${name}"`);
          const sql = `SELECT ${columns} FROM ${table} ORDER BY ${columns}`;
          expect(server.db.all(sql), table).toEqual(original.all(sql));
        }
      });
      expect(server.db.all('PRAGMA foreign_key_check')).toEqual([]);
      expect(server.db.value('PRAGMA integrity_check')).toBe('ok');
    });

    test('the daily collections add up to the stored receipts', ({ server, directories }) => {
      const expected = readDatabase(directories.backup, (original) =>
        original.all(
          'SELECT institutionId, date, sum(collected) AS amount FROM receipts GROUP BY 1, 2 ORDER BY 1, 2',
        ),
      );

      expect(expected).not.toEqual([]);
      expect(server.db.all('SELECT * FROM dailyCollections ORDER BY institutionId, date')).toEqual(expected);
    });

    test("the students' results hold exactly the marks that count", ({ server: { db } }) => {
      const expected = db.all(
        `SELECT studentId, examId, position, score FROM marks JOIN exams ON id = examId
         WHERE effective ORDER BY 1, 2, 3`,
      );

      expect(expected).not.toEqual([]);
      expect(
        db.all(
          `SELECT studentId, examId, key AS position, value AS score FROM studentResults, json_each(scores)
           ORDER BY 1, 2, 3`,
        ),
      ).toEqual(expected);
    });

    test("each student has their first guardian's phone", ({ server: { db } }) => {
      const expected = db.all(
        `SELECT g.studentId AS id, u.phone AS guardianPhone FROM guardians g JOIN users u ON u.id = g.userId
         WHERE g.id IN (SELECT min(id) FROM guardians GROUP BY studentId) AND u.phone IS NOT NULL ORDER BY 1`,
      );

      expect(expected).not.toEqual([]);
      expect(
        db.all('SELECT id, guardianPhone FROM students WHERE guardianPhone IS NOT NULL ORDER BY 1'),
      ).toEqual(expected);
    });

    test('every upload downloads unchanged', async ({ server, directories }) => {
      const downloadedIds = [];
      for (const { email } of [sampleLogins.admin, sampleLogins.college]) {
        const signIn = await logInAs(server, email);
        for (const { id, url } of server.db.all(
          'SELECT id, url FROM files WHERE institutionId = ?',
          signIn.institution.id,
        )) {
          const { rawPayload } = await server.app.inject({ url, ...withToken(signIn) });
          expect(rawPayload).toEqual(readFileSync(path.join(dataPaths(directories.backup).uploads, id)));
          downloadedIds.push(id);
        }
      }

      expect(downloadedIds).not.toEqual([]);
      expect(downloadedIds.sort()).toEqual(readdirSync(dataPaths(directories.backup).uploads));
    });

    test('each login signs in and reads every route that takes no argument', async ({ server }) => {
      const endpoints = routes
        .map(({ endpoint }) => endpoint)
        .filter(({ method, path, access }) => method === 'GET' && access !== 'public' && !path.includes(':'))
        .filter(({ input }) => input?.safeParse({}).success ?? true);
      const failures = [];
      for (const { email } of Object.values(sampleLogins)) {
        const signIn = await logInAs(server, email);
        for (const { path: url } of endpoints.filter(({ access }) => allows(access, signIn.user))) {
          const { statusCode } = await server.app.inject({ url, ...withToken(signIn) });
          if (statusCode !== 200) failures.push({ email, url, statusCode });
        }
      }

      expect(failures).toEqual([]);
    });

    test('every audit entry reads without ids, JSON or raw dates', ({ server }) => {
      const rawValuePattern =
        /[0-9A-Z]{26}|[{}[\]]|\d{4}-\d\d|[a-z][A-Z]|\b(undefined|null|true|false|NaN)\b/;
      const texts = server.db
        .all('SELECT CAST(id AS TEXT) AS id, institutionId FROM auditTrail WHERE institutionId IS NOT NULL')
        .map(({ id, institutionId }) =>
          getAuditEntryInScope(
            { ...server.core, institution: institutionById(server.core, institutionId) },
            id,
          ),
        )
        .flatMap(({ title, subject, changes }) => [title, subject, ...changes.flatMap(Object.values)]);

      expect(texts).toContain('Payment received');
      expect(texts.filter((text) => text && rawValuePattern.test(text))).toEqual([]);
    });

    test("each exam's stored list of components matches its rows", ({ server: { db } }) => {
      const exams = db.all('SELECT id, components AS "components:json" FROM exams');

      expect(exams).not.toEqual([]);
      for (const { id, components } of exams) {
        const rows = db.all(
          `SELECT name, maxMarks, (SELECT json_group_object(outcomeId, weight) FROM outcomeWeights
                                   WHERE examId = c.examId AND position = c.position) AS "outcomeWeights:json"
           FROM examComponents c WHERE examId = ? ORDER BY position`,
          id,
        );
        expect(components).toEqual(rows);
      }
    });

    test('the students with low attendance are listed', async ({ server }) => {
      const signIn = await logInAs(server, sampleLogins.admin.email);
      const expectedIds = server.db.column(
        `SELECT s.id FROM attendanceTotals t JOIN students s ON s.id = t.studentId
         WHERE s.institutionId = ? AND s.sectionId IS NOT NULL AND 3 * t.absent > t.present + t.late ORDER BY s.id`,
        signIn.institution.id,
      );

      const { items } = (await server.app.inject({ url: '/attendance/low', ...withToken(signIn) })).json();

      expect(expectedIds).not.toEqual([]);
      expect(items.map(({ id }) => id).sort()).toEqual(expectedIds);
    });

    test("a student's leaving gives the outcome figures of a full recomputation", async ({ server }) => {
      const signIn = await logInAs(server, sampleLogins.admin.email);
      const { studentId, sectionId } = server.db.get(
        'SELECT studentId, sectionId FROM studentsBelowTarget JOIN sections ON id = sectionId WHERE institutionId = ?',
        signIn.institution.id,
      );
      const pickSectionRows = ({ sectionOutcomes }) =>
        sectionOutcomes.filter((row) => row.sectionId === sectionId);
      const rowsBefore = pickSectionRows(readStoredFigures(server));

      await new UserClient(server, signIn.user.id).call(recordLeaving, {
        id: studentId,
        reason: 'Moved away',
      });

      const rows = pickSectionRows(readStoredFigures(server));
      expect(rows[0].assessed).toBe(rowsBefore[0].assessed - 1);
      expect(rows).toEqual(pickSectionRows(recomputeFigures(server)));
    });

    test("each section's count of students is right after a student leaves", async ({ server }) => {
      const signIn = await logInAs(server, sampleLogins.admin.email);
      const id = server.db.value(
        'SELECT id FROM students WHERE institutionId = ? AND sectionId IS NOT NULL',
        signIn.institution.id,
      );

      await new UserClient(server, signIn.user.id).call(recordLeaving, { id, reason: 'Moved away' });

      expect(server.db.column('SELECT studentCount FROM sections ORDER BY id')).toEqual(
        server.db.column(
          'SELECT (SELECT count(*) FROM students WHERE sectionId = c.id) FROM sections c ORDER BY id',
        ),
      );
    });

    test('the lists and searches return the stored records', async ({ server }) => {
      const authorization = withToken(await logInAs(server, sampleLogins.admin.email));
      const listItems = async (url: string) =>
        (await server.app.inject({ url, ...authorization })).json().items;

      const [student] = await listItems('/students?q=aanya sharma');

      const studentUrls = [`/students/${student.id}/results`, `/invoices?studentId=${student.id}`];
      const officeUrls = [
        '/payments',
        '/payroll-runs',
        '/books?q=the',
        '/loans',
        '/modules',
        '/audit-entries',
      ];
      for (const url of [...studentUrls, ...officeUrls])
        expect((await listItems(url)).length, url).toBeGreaterThan(0);
    });
  },
);
