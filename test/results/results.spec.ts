import { expect } from '@playwright/test';
import { addPublishedExam, createMark } from '../exams/fixtures';
import { getButton, getPrintedDocument, pressButton, test } from '../support/browserTest';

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
    /Test School.*Sam <b>Student<\/b>.*Written 41 \/ 50.*82%\s*A/s,
  );
});
