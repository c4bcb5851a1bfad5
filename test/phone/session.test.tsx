import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { getRegister, listOwnRegisters } from '@chalkline/domain/attendance/registers';
import { addDays } from '@chalkline/domain/dates';
import { listDiary } from '@chalkline/domain/diary';
import { listSections } from '@chalkline/domain/sections';
import { openScreen } from '@/hooks/useNav';
import { request } from '@/services/api/client';
import { sampleLogins } from '../../dev/sample/logins';
import {
  fillField,
  launchAndSignIn,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  setNetworkConnected,
  submitSignIn,
  waitUntilIdle,
} from '../support/phone/phoneTest';

const readStoredTokens = async () => JSON.parse(await getItemAsync('chalkline.tokens'));

test('signing in stores both tokens in the secure store', async () => {
  launchApp();

  await submitSignIn('parent');

  await screen.findByText('Shortcuts');
  expect(await readStoredTokens()).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('signing out removes the tokens from the secure store', async () => {
  await launchAndSignIn('parent', 'Profile');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByText('Welcome to Chalkline');
  expect(await readStoredTokens()).toBeNull();
});

test('signing in with the server unreachable shows the save error and keeps the form', async () => {
  setNetworkConnected(false);
  launchApp();

  await submitSignIn('parent');

  expect(await screen.findByText('Could not save, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(sampleLogins.parent.email);
});

test('the saved timetable opens after a cold start with no connection', async () => {
  await launchAndSignIn('parent');
  await openTab('Timetable');
  await screen.findByText(/^Saturday( · today)?$/);

  setNetworkConnected(false);
  relaunchApp();
  await openTab('Timetable');

  await screen.findByText(/^Saturday( · today)?$/);
  expect(await screen.findByText('Offline – showing saved data')).toBeOnTheScreen();
  expect(screen.getAllByText('Mathematics').length).toBeGreaterThanOrEqual(5);
});

test('a diary draft queued offline survives a cold start and is sent once on reconnection', async () => {
  const title = `Queued on ${Platform.OS}`;
  await launchAndSignIn('teacher');
  const sectionId = (await request(listSections, {})).items[0].id;
  setNetworkConnected(false);
  openScreen('NewDiaryEntry', { sectionId });
  await fillField('Title', title);
  await pressButton('Post');
  await screen.findByText(/will be sent when you are back online/);

  relaunchApp();
  await pressButton('Diary');
  await screen.findByText('Waiting to send');
  setNetworkConnected(true);

  await waitFor(() => expect(screen.queryAllByText('Waiting to send').length).toBe(0));
  const { items } = await request(listDiary, { sectionId });
  expect(items.filter((entry) => entry.title === title)).toHaveLength(1);
});

test('after a cold start with no connection, a saved roster marks another date', async () => {
  await launchAndSignIn('teacher');
  await waitUntilIdle();
  const [{ sectionId, date: today, entries }] = (await request(listOwnRegisters, {})).items;
  // Both platforms share one server, so each takes its own unmarked date.
  const date = addDays(today, Platform.OS === 'ios' ? -60 : -61);
  setNetworkConnected(false);
  relaunchApp();
  await screen.findByText('Shortcuts');

  openScreen('Register', { sectionId, date });
  fireEvent.press(await screen.findByLabelText(`${entries[0].name}: Late`));
  await pressButton('Save');
  await screen.findByText('Waiting to send');
  setNetworkConnected(true);

  await waitFor(() => expect(screen.queryAllByText('Waiting to send').length).toBe(0));
  const register = await request(getRegister, { id: sectionId, date });
  expect(register.entries.filter(({ status }) => status !== 'present')).toMatchObject([
    { name: entries[0].name, status: 'late' },
  ]);
});
