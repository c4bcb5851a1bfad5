import { fireEvent, screen } from '@testing-library/react-native';
import { launchAndSignIn, pressButton } from '../support/phone/phoneTest';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));

test('with the camera denied, the desk falls back to typing', async () => {
  await launchAndSignIn('librarian');
  await pressButton('Library desk');
  await screen.findByText('No access to the camera');

  fireEvent(screen.getByLabelText('Barcode or borrower'), 'submitEditing', { nativeEvent: { text: 'T101' } });

  expect(await screen.findByText('Issuing to Kavita Rao')).toBeOnTheScreen();
});
