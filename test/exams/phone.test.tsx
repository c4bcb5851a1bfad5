import { fireEvent, screen } from '@testing-library/react-native';
import { launchAndSignIn, pressButton } from '../support/phone/phoneTest';

test('the Absent button fills the focused cell, because a number pad has no A', async () => {
  await launchAndSignIn('teacher');
  await pressButton(/^Mark Class test/);
  fireEvent(await screen.findByLabelText('Aanya Sharma, Part A'), 'focus', {});

  await pressButton('Absent');

  expect(screen.getByLabelText('Aanya Sharma, Part A')).toHaveDisplayValue('A');
});

test("a module's Markdown renders with native components", async () => {
  await launchAndSignIn('student');
  await pressButton(/modules? to complete/);

  await pressButton(/^How to revise/);

  expect(await screen.findByText('Summarise your notes')).toBeOnTheScreen();
});
