import { writeWorkbook, type SheetValue } from '@chalkline/domain/exports/workbook';
import {
  commitImport,
  createImport,
  getImport,
  isRunning,
  type ImportRecord,
  type ImportTarget,
} from '@chalkline/domain/imports/imports';
import { setTimeout as sleep } from 'node:timers/promises';
import type { UserClient } from '../../dev/apiClient';

/** An array is the lines of a CSV file. */
type FileContent = string[] | string | Uint8Array;
type Target = ImportTarget | ImportTarget['kind'];

export async function waitForImport(client: UserClient, id: string): Promise<ImportRecord> {
  for (;;) {
    const record = await client.call(getImport, { id });
    if (!isRunning(record)) return record;
    await sleep(5);
  }
}

export async function checkFile(client: UserClient, target: Target, content: FileContent) {
  const file = { name: 'upload.csv', content: Array.isArray(content) ? content.join('\n') : content };
  const { id } = await client.call(createImport, typeof target === 'string' ? { kind: target } : target, {
    file,
  });
  return waitForImport(client, id);
}

export async function commitAndWait(client: UserClient, id: string) {
  await client.call(commitImport, { id });
  return waitForImport(client, id);
}

export async function importFile(client: UserClient, target: Target, content: FileContent) {
  return commitAndWait(client, (await checkFile(client, target, content)).id);
}

export const createXlsx = ([headings, ...rows]: SheetValue[][]) =>
  writeWorkbook([{ name: 'Sheet1', columns: headings.map((title) => ({ title: String(title) })), rows }]);

export const studentHeadings = "Adm No,Student Name,Class,Section,DOB,Father's Name,Father's Mobile";

/** Students in 40 sections, where every two share a father. */
export function createStudentCsv(studentCount: number): string {
  const lines = Array.from({ length: studentCount }, (_, index) => {
    const familyIndex = Math.floor(index / 2);
    const section = `Class ${1 + (index % 10)},${'ABCD'[Math.floor(index / 10) % 4]}`;
    const dob = `${1 + (index % 28)}/${1 + (index % 12)}/2014`;
    return `${1001 + index},Student ${index},${section},${dob},Father ${familyIndex},${9_820_000_000 + familyIndex}`;
  });
  return [studentHeadings, ...lines].join('\n');
}
