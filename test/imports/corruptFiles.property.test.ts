import { createImport } from '@chalkline/domain/imports/imports';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/apiClient';
import { test } from '../support/apiTest';
import { createXlsx, studentHeadings, waitForImport } from './support';

const linesByKind = {
  students: [studentHeadings, '1,Asha Rao,5,A,25/03/2014,Ravi Rao,9876543210'],
  staff: [
    'Staff no,Name,Phone,E-mail,DOJ,Basic,HRA',
    'E1,Meera Nair,9876543211,m@example.org,1-Jun-21,30000,500',
  ],
  books: ['Title,Author,ISBN,Barcode,Copies,Price', 'Gitanjali,Tagore,306406152,B1,1,150.50'],
  dues: ['Adm No,Name,Balance,Due date', '1,Asha Rao,1250,2026-08-01'],
};
type Kind = keyof typeof linesByKind;

const runCount = 20;
const kindArbitrary = fc.constantFrom(...(Object.keys(linesByKind) as Kind[]));
const createWorkbook = (kind: Kind) => createXlsx(linesByKind[kind].map((line) => line.split(',')));

const fragmentArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 4 }),
  fc
    .constantFrom('"', ',', ';', '\n', '\r', '<', '>', '&', '-', '.', 'E+308', '99999999999999999999', '٣')
    .map((text) => strToU8(text)),
);
const editsArbitrary = fc.array(
  fc.record({ offset: fc.nat(), deletedCount: fc.nat(6), inserted: fragmentArbitrary }),
  { minLength: 1, maxLength: 4 },
);

function applyEdits(original: Uint8Array, edits): Uint8Array {
  const bytes = [...original];
  for (const { offset, deletedCount, inserted } of edits)
    bytes.splice(offset % (bytes.length + 1), deletedCount, ...inserted);
  return Uint8Array.from(bytes);
}

async function expectPreviewOrRefusal(client: UserClient, kind: Kind, content: Uint8Array) {
  const { status, body } = await client.send(createImport, { kind }, { file: { name: 'upload', content } });
  expect([200, 422]).toContain(status);
  if (status !== 200) return;
  const record = await waitForImport(client, body.id);
  if (record.status === 'ready') return;
  expect(record.problems).toEqual([
    expect.objectContaining({ message: expect.not.stringContaining('Something went wrong') }),
  ]);
}

test('arbitrary bytes give a preview or a refusal that names its cause', ({ school: { admin } }) =>
  fc.assert(
    fc.asyncProperty(kindArbitrary, fc.uint8Array({ maxLength: 200, size: 'max' }), (kind, content) =>
      expectPreviewOrRefusal(admin, kind, content),
    ),
    { numRuns: runCount },
  ));

test('a corrupted CSV file gives a preview or a refusal that names its cause', ({ school: { admin } }) =>
  fc.assert(
    fc.asyncProperty(kindArbitrary, editsArbitrary, (kind, edits) =>
      expectPreviewOrRefusal(admin, kind, applyEdits(strToU8(linesByKind[kind].join('\n')), edits)),
    ),
    { numRuns: runCount },
  ));

test('a corrupted archive gives a preview or a refusal that names its cause', ({ school: { admin } }) =>
  fc.assert(
    fc.asyncProperty(kindArbitrary, editsArbitrary, async (kind, edits) =>
      expectPreviewOrRefusal(admin, kind, applyEdits(await createWorkbook(kind), edits)),
    ),
    { numRuns: runCount },
  ));

test('a corrupted worksheet gives a preview or a refusal that names its cause', ({ school: { admin } }) =>
  fc.assert(
    fc.asyncProperty(kindArbitrary, editsArbitrary, async (kind, edits) => {
      const entries = unzipSync(await createWorkbook(kind));
      const sheetPath = 'xl/worksheets/sheet1.xml';
      const content = zipSync({ ...entries, [sheetPath]: applyEdits(entries[sheetPath], edits) });
      await expectPreviewOrRefusal(admin, kind, content);
    }),
    { numRuns: runCount },
  ));
