import { runInThisContext } from 'node:vm';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/app/App';
import { queryClient } from '@/services/api/queries';
import { hideToast } from '@/services/feedback';
import { endSession, useSession } from '@/services/session';
import { sampleLogins, samplePassword, type SampleLogin } from '../../../dev/sample/logins';

configure({ asyncUtilTimeout: 30_000 });

// jest-expo replaces the global fetch with a stub; Node's own is in the main context.
const nodeFetch = runInThisContext('fetch');
let networkConnected = true;

export function setNetworkConnected(isConnected: boolean) {
  networkConnected = isConnected;
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected });
}

beforeEach(() => {
  // Responses from a real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  globalThis.fetch = (url, init) =>
    networkConnected ? nodeFetch(url, init) : Promise.reject(new TypeError('Network request failed'));
  networkConnected = true;
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale: 1 } });
});

afterEach(async () => {
  await endSession();
  clearMemory();
  await AsyncStorage.clear();
});

function clearMemory() {
  queryClient.clear();
  hideToast();
  onlineManager.setOnline(true);
  useSession.setState({ started: false, profile: null });
}

export const launchApp = () => render(<App />);

/** A cold start: memory is lost, while AsyncStorage and the secure store persist. */
export function relaunchApp() {
  screen.unmount();
  clearMemory();
  launchApp();
}

export const pressButton = async (name: string | RegExp) =>
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
export const openTab = async (name: string) =>
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
export const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function waitUntilIdle() {
  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByText('Loading…').length).toBe(0);
  });
}

export async function submitSignIn(login: SampleLogin) {
  await fillField('E-mail address', sampleLogins[login].email);
  await fillField('Password', samplePassword);
  await pressButton('Sign in');
}

export async function launchAndSignIn(login: SampleLogin) {
  launchApp();
  await submitSignIn(login);
  await screen.findByText('Shortcuts');
}
