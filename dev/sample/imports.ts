import { setTimeout as sleep } from 'node:timers/promises';
import { createImport, getImport, isRunning } from '@chalkline/domain/imports/imports';
import { createPhoneNumber, type SampleInstitution } from './institution';
import { createFamilyNames, getCyclicItem } from './random';

const pollIntervalMs = 10;

/** Leaves a checked file waiting to be imported. Its last row has an impossible date of birth. */
export async function seedImport({ admin, sections, details }: SampleInstitution): Promise<void> {
  const { className, name } = getCyclicItem(sections, 0);
  const birthYear = details.currentYear - (details.type === 'school' ? 13 : 18);
  const rows = ['14/03', '27/08', '19/11', '31/02'].map((birthday, index) => {
    const { childName, adultName } = createFamilyNames(details.name, 'import', index);
    const dob = `${birthday}/${birthYear}`;
    return [`T-${index + 1}`, childName, className, name, dob, adultName, createPhoneNumber()].join();
  });
  const content = ["Adm No,Student Name,Class,Section,DOB,Father's Name,Father's Mobile", ...rows].join('\n');
  const file = { name: 'Transfer students.csv', content };
  const { id } = await admin.call(createImport, { kind: 'students' }, { file });
  while (isRunning(await admin.call(getImport, { id }))) await sleep(pollIntervalMs);
}
