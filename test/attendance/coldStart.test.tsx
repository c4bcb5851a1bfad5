import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getRegister, listOwnRegisters } from '@chalkline/domain/attendance/registers';
import { addDays } from '@chalkline/domain/dates';
import { openScreen } from '@/hooks/useNav';
import { request } from '@/services/api/client';
import {
  launchAndSignIn,
  pressButton,
  relaunchApp,
  setNetworkConnected,
  waitUntilIdle,
} from '../support/phone/phoneTest';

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
