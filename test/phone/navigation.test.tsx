import { Picker } from '@react-native-picker/picker';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { listExams } from '@chalkline/domain/exams/exams';
import { listInbox } from '@chalkline/domain/messages/messages';
import { navigationRef } from '@/hooks/useNav';
import { request } from '@/services/api/client';
import {
  fillField,
  launchAndSignIn,
  openTab,
  pressButton,
  pushGateway,
  relaunchApp,
} from '../support/phone/phoneTest';

const isIos = Platform.OS === 'ios';
const getScreenName = () => navigationRef.getCurrentRoute().name;

/** Calls the handlers newest first, as Android does, unless a Modal takes the press. */
const backHandlers = new Set<() => boolean>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});
async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => {
    if (modal) void modal.props.onRequestClose();
    else [...backHandlers].reverse().some((handler) => handler());
  });
}

const pressBack = () => (isIos ? pressButton('Back') : pressHardwareBack());
const closeSheet = () => (isIos ? pressButton('Close') : pressHardwareBack());

async function openLeaveSheet() {
  await launchAndSignIn('teacher', 'Leave');
  await pressButton('Ask for leave');
  await screen.findByLabelText('Reason');
}

describe('going back', () => {
  test('leaves a form with no changes at once', async () => {
    await launchAndSignIn('teacher', 'NewDiaryEntry');

    await pressBack();

    expect(getScreenName()).toBe('Home');
  });

  test('asks before leaving a form with typed text', async () => {
    await launchAndSignIn('teacher', 'NewDiaryEntry');
    await fillField('Title', 'Fractions');

    await pressBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(getScreenName()).toBe('NewDiaryEntry');
  });

  test('closes a sheet after its changes are discarded, and stays on the screen', async () => {
    await openLeaveSheet();
    await fillField('Reason', 'A wedding');

    await closeSheet();
    await screen.findByText('Discard your changes?');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(isIos ? 1 : 2);
    await pressButton('Discard');

    await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
    expect(getScreenName()).toBe('Leave');
  });
});

describe('a push', () => {
  const openPush = (messageId) =>
    pushGateway.emitOpen({ title: 'New message', body: '', data: { messageId } });

  test('that launches the app opens its message and marks it read', async () => {
    await launchAndSignIn('student');
    // Both platforms share one server, so each takes its own end of the list.
    const message = (await request(listInbox, { filter: 'unread' })).items.at(isIos ? 0 : -1);

    relaunchApp();
    openPush(message.id);

    expect(await screen.findByText('Read')).toBeOnTheScreen();
    expect(screen.getByText(message.body)).toBeOnTheScreen();
  });

  test('hides an open sheet, which keeps its text for the return', async () => {
    await openLeaveSheet();
    await fillField('Reason', 'A wedding');
    const [message] = (await request(listInbox, {})).items;

    await act(async () => openPush(message.id));

    expect(getScreenName()).toBe('Message');
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
    await openTab('Home');
    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('A wedding');
  });
});

test('a chalkline:// link launches the app at its screen', async () => {
  await launchAndSignIn('parent');
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('chalkline://app/fees');

  relaunchApp();

  expect(await screen.findByText('Amount due')).toBeOnTheScreen();
});

describe('the payment WebView', () => {
  async function openCheckout() {
    await launchAndSignIn('parent', 'Fees');
    await pressButton('Pay');
    await fillField('Amount', '200');
    await pressButton('Continue to payment');
    return (await screen.findByLabelText('Payment page')).props;
  }

  test("shows the receipt instead of loading the gateway's return URL", async () => {
    const webView = await openCheckout();
    const redirect = await fetch(`${webView.source.uri}/succeed`, { method: 'POST', redirect: 'manual' });

    act(() =>
      expect(webView.onShouldStartLoadWithRequest({ url: redirect.headers.get('location') })).toBe(false),
    );

    expect(await screen.findByText('Payment received')).toBeOnTheScreen();
  });

  test('hands a UPI link to the payment app', async () => {
    const webView = await openCheckout();

    expect(webView.onShouldStartLoadWithRequest({ url: 'upi://pay?am=200' })).toBe(false);

    expect(Linking.openURL).toHaveBeenCalledWith('upi://pay?am=200');
  });

  test("asks before going back, then shows the payment's status", async () => {
    await openCheckout();

    await pressBack();
    await pressButton('Leave');

    expect(await screen.findByText('Waiting for the bank')).toBeOnTheScreen();
  });

  test("shows the payment's status when the system ends the page's process", async () => {
    const webView = await openCheckout();

    act(() => (isIos ? webView.onContentProcessDidTerminate() : webView.onRenderProcessGone()));

    expect(await screen.findByText('Waiting for the bank')).toBeOnTheScreen();
  });
});

describe('native inputs', () => {
  test('the date picker keeps a day that is picked just after midnight', async () => {
    await launchAndSignIn('teacher', 'NewDiaryEntry');
    const pickedDate = new Date(2031, 2, 1, 0, 5);

    await pressButton('Due date');
    if (isIos) {
      fireEvent(
        await waitFor(() => screen.UNSAFE_getByType('DateTimePicker')),
        'valueChange',
        {},
        pickedDate,
      );
      await pressButton('Done');
    } else act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, pickedDate));

    expect(await screen.findByLabelText('Due date: 1 Mar 2031')).toBeOnTheScreen();
  });

  test('a picker takes only the final choice', async () => {
    await launchAndSignIn('admin', 'NewMessage');
    const pickValue = async (value) =>
      fireEvent(await waitFor(() => screen.UNSAFE_getByType(Picker)), 'valueChange', value);

    if (isIos) {
      await pressButton('Add a class or group');
      await pickValue('all');
    }
    await pickValue('staff');
    if (isIos) await pressButton('Done');

    expect(await screen.findByLabelText('Remove All staff')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText('Remove Everyone').length).toBe(0);
  });

  test('the Absent button fills the focused mark, because a number pad has no A', async () => {
    await launchAndSignIn('teacher');
    const [exam] = (await request(listExams, { view: 'toMark' })).items;
    await pressButton(new RegExp(`^Mark ${exam.name}`));
    const [cell] = await screen.findAllByLabelText(new RegExp(`, ${exam.components[0].name}$`));
    fireEvent(cell, 'focus', {});

    await pressButton('Absent');

    expect(cell).toHaveDisplayValue('A');
  });

  test('with the camera denied, the library desk falls back to typing', async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
    await launchAndSignIn('librarian', 'LibraryDesk');
    await screen.findByText('No access to the camera');

    fireEvent(screen.getByLabelText('Barcode or borrower'), 'submitEditing', {
      nativeEvent: { text: 'T101' },
    });

    expect(await screen.findByText('Issuing to Kavita Rao')).toBeOnTheScreen();
  });

  test('the library desk takes a code from the camera', async () => {
    await launchAndSignIn('librarian', 'LibraryDesk');

    fireEvent(await waitFor(() => screen.UNSAFE_getByType('CameraView')), 'barcodeScanned', { data: 'T101' });

    expect(await screen.findByText('Issuing to Kavita Rao')).toBeOnTheScreen();
  });

  test('the camera turns off on another tab', async () => {
    await launchAndSignIn('librarian', 'LibraryDesk');
    await waitFor(() => screen.UNSAFE_getByType('CameraView'));

    await openTab('Profile');

    expect(screen.UNSAFE_queryAllByType('CameraView').length).toBe(0);
  });
});
