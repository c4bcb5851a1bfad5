import { runInThisContext } from 'node:vm';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { Dimensions } from 'react-native';
import { login as loginEndpoint } from '@chalkline/domain/auth';
import { App } from '@/app/App';
import { navigationRef, openScreen } from '@/hooks/useNav';
import { signIn } from '@/services/api/auth';
import { callOf, send } from '@/services/api/http';
import { queryClient } from '@/services/api/queries';
import { hideToast } from '@/services/feedback';
import { endSession, useSession } from '@/services/session';
import { createScriptedPushGateway } from '../../../dev/app/scriptedPushGateway';
import { sampleLogins, samplePassword, type SampleLogin } from '../../../dev/sample/logins';
import type { EndpointCaller } from '../screenExamples';

configure({ asyncUtilTimeout: 30_000 });
// A pending garbage collection timer would keep jest from exiting.
queryClient.setDefaultOptions({ queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity } });

// jest-expo replaces the global fetch with a stub; Node's own is in the main context.
const nodeFetch = runInThisContext('fetch');
let networkConnected = true;

// Forms are built and encoded by the same code as on a phone.
globalThis.FormData = jest
  .requireActual('expo/src/winter/FormData')
  .installFormDataPatch(jest.requireActual('react-native/Libraries/Network/FormData').default);

globalThis.fetch = async (url, init) => {
  if (!networkConnected) throw new TypeError('Network request failed');
  if (!(init?.body instanceof FormData)) return nodeFetch(url, init);
  const { body, boundary } = await convertFormDataAsync(init.body);
  const headers = { ...init.headers, 'content-type': `multipart/form-data; boundary=${boundary}` };
  return nodeFetch(url, { ...init, body, headers });
};

export function setNetworkConnected(isConnected: boolean) {
  networkConnected = isConnected;
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected });
}

beforeEach(() => {
  // Responses from a real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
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

export const pushGateway = createScriptedPushGateway(null);
export const launchApp = () => render(<App pushGateway={pushGateway} />);

/** A cold start: memory is lost, while AsyncStorage and the secure store persist. */
export function relaunchApp() {
  screen.unmount();
  clearMemory();
  launchApp();
}

export const pressButton = async (label: string | RegExp) =>
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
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

const getCredentials = (login: SampleLogin) => ({
  email: sampleLogins[login].email,
  password: samplePassword,
});

/** Launches the app with a stored sign-in, and waits until Home or `screenName` has loaded. */
export async function launchAndSignIn(login: SampleLogin, screenName?: string, params?: object) {
  await signIn(loginEndpoint, getCredentials(login));
  launchApp();
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screenName) await act(async () => openScreen(screenName, params));
  await waitUntilIdle();
}

const signInsByLogin = {};

/** Calls the server outside the app's session. */
export const callEndpointAs: EndpointCaller = async (login, endpoint, input) => {
  signInsByLogin[login] ??= await send(callOf(loginEndpoint, getCredentials(login)));
  const headers = { authorization: `Bearer ${signInsByLogin[login].accessToken}` };
  return send({ ...callOf(endpoint, input), headers });
};
