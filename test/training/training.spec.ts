import { expect } from '@playwright/test';
import { addOutcome, addPublishedExam, createComponent, createMark, enrolStudents } from '../exams/fixtures';
import {
  fillFields,
  getActiveView,
  getButton,
  getVisibleText,
  pressButton,
  test,
} from '../support/browserTest';

test('a module assigned from an outcome reaches the student below target as inert text', async ({
  server,
  school,
  signInAs,
}) => {
  const bodyMd = [
    '**Halves**',
    '<script>document.body.remove()</script>',
    '[Run](javascript:alert(1))',
    `![Pie](${server.settings.PUBLIC_URL}/pie.png)`,
  ].join('\n\n');
  const [below, reached] = await enrolStudents(school, 2);
  const outcome = await addOutcome(school);
  await addPublishedExam(school, [createMark(below, 20), createMark(reached, 45)], {
    components: [createComponent(outcome.id)],
  });

  const teacherPage = await signInAs(school.teacher);
  await pressButton(teacherPage, '1 class flagged on outcomes');
  await pressButton(teacherPage, /^Mathematics/);
  await pressButton(teacherPage, /^Assign module/);
  await fillFields(teacherPage, { Title: 'Fraction practice', Text: bodyMd });
  await pressButton(teacherPage, 'Assign to 1 student');
  await expect(getVisibleText(teacherPage, 'Module posted')).toBeVisible();

  const page = await signInAs(below.client);
  await pressButton(page, '1 module to complete');
  await getButton(page, /^Fraction practice/).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, /^Fraction practice/);

  await expect(getActiveView(page).getByText('Offline – showing saved data')).toBeVisible();
  await expect(getVisibleText(page, 'Halves')).toBeVisible();
  await expect(getVisibleText(page, '<script>document.body.remove()</script>')).toBeVisible();
  await expect(getActiveView(page).getByRole('link')).toHaveText(['Picture: Pie']);
});
