import { expect } from '@playwright/test';
import { addPublishedExam, createMark } from '../exams/fixtures';
import { getActiveView, getButton, getPrintedDocument, pressButton, test } from '../support/browserTest';

test('offline, a parent prints a report card from the saved results', async ({ school, signInAs }) => {
  const student = await school.enrolStudent({ name: 'Sam <b>Student</b>' });
  await addPublishedExam(school, [createMark(student, 41)]);
  const page = await signInAs(student.parent, 'results');
  await expect(getButton(page, /^Mathematics: 82%/)).toBeVisible();
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await pressButton(page, 'Results');
  await pressButton(page, 'Report card');

  await expect(getPrintedDocument(page)).toContainText(
    /Test School.*Sam <b>Student<\/b>.*82%\s*A\s*Unit test:\s*Written 41 \/ 50\s*41 \/ 50/s,
  );
});

test("a published exam shows a parent their child's marks and total", async ({ school, signInAs }) => {
  const student = await school.enrolStudent();
  const components = ['Written', 'Oral', 'Project'].map((name) => ({ name, maxMarks: 50 }));
  const marks = [
    createMark(student, 41),
    createMark(student, 30.5, 'Oral'),
    createMark(student, null, 'Project'),
  ];
  const { id } = await addPublishedExam(school, marks, { components });

  const page = await signInAs(student.parent, `exams/${id}`);

  await expect(getActiveView(page)).toContainText(
    /Written\s*41 \/ 50\s*Oral\s*30\.5 \/ 50\s*Project\s*Absent\s*Total\s*71\.5 \/ 100/,
  );
});
