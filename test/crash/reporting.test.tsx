import * as firebase from '@react-native-firebase/crashlytics';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { ScreenContext } from '@/contexts/screen';
import { createCrashlyticsReporter } from '@/services/crash/crashlytics';
import { startCrashReporting } from '@/services/crash/reporting';
import { useSession } from '@/services/session';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const figures = /47\.5|51234|30096/;
const thrownValues = {
  'a message': new Error('Score 47.5, fee 51234, net pay 30096.77'),
  'a multi-line message': new Error(
    'Bad row\n    at fee (address at index.android.bundle:1:51234)\npay@30096:1',
  ),
  'a name, a cause and a property': Object.assign(new Error('Failed', { cause: 47.5 }), {
    name: 'Fee51234',
    pay: 30096,
  }),
  'a string': 'Net pay 30096.77',
  'an object': { stack: 'fee 51234', message: 'score 47.5' },
};

const nativeHandler = jest.fn();
let rejectionTracker;

function Thrower({ value }) {
  throw value;
}

const throwersBySource = {
  exception: (value) => ErrorUtils.getGlobalHandler()(value, true),
  rejection: (value) => rejectionTracker.onUnhandled(1, value),
  render: (value) => render(<Thrower value={value} />, { wrapper: CrashBoundary }),
};

const serializeError = (error) => JSON.stringify(error, ['name', ...Object.getOwnPropertyNames(error)]);

beforeAll(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (rejectionTracker = options) };
  ErrorUtils.setGlobalHandler(nativeHandler);
  Constants.expoConfig.extra.hasFirebase = true;
  startCrashReporting(createCrashlyticsReporter());
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

beforeEach(() => jest.clearAllMocks());

describe.each(Object.entries(throwersBySource))('an unhandled %s', (source, throwValue) => {
  test.each(Object.entries(thrownValues))('is reported without the figures in %s', (_, value) => {
    throwValue(value);

    expect(firebase.recordError).toHaveBeenCalledTimes(1);
    const [, error] = firebase.recordError.mock.lastCall;
    expect(error.message).toBe(`Unhandled Error (${source})`);
    expect(serializeError(error)).not.toMatch(figures);
  });
});

test("React Native's own handler gets the sanitized error", () => {
  throwersBySource.exception(thrownValues['a message']);

  expect(nativeHandler).toHaveBeenCalledWith(new Error('Unhandled Error (exception)'), true);
});

test('the reporter gets the user id, and loses it at sign-out', () => {
  useSession.setState({ profile: { user: { id: 'user-1', name: 'Asha' } } });
  useSession.setState({ profile: null });

  expect(firebase.setUserId.mock.calls.map(([, userId]) => userId)).toEqual(['user-1', '']);
});

test('"Try again" renders the screen again', () => {
  throwersBySource.render('failure');
  screen.rerender(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('"Go back" leaves a crashed screen', () => {
  const goBack = jest.fn();
  render(
    <ScreenContext value={{ title: 'Fees', focused: true, goBack }}>
      <CrashBoundary>
        <Thrower value="failure" />
      </CrashBoundary>
    </ScreenContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));

  expect(goBack).toHaveBeenCalledTimes(1);
});
