import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { sampleLogins } from '../../dev/sample/logins';
import {
  launchAndSignIn,
  launchApp,
  openTab,
  pressButton,
  setNetworkConnected,
  submitSignIn,
} from '../support/phone/phoneTest';

const readStoredTokens = async () => JSON.parse(await getItemAsync('chalkline.tokens'));

test('signing in stores both tokens in the secure store', async () => {
  await launchAndSignIn('parent');

  expect(await readStoredTokens()).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('signing out removes the tokens from the secure store', async () => {
  await launchAndSignIn('parent');

  await openTab('Profile');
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
