import { waitFor } from '@testing-library/react-native';
import { offerFile } from '@/services/files/device';
import { launchAndSignIn, pressButton } from '../support/phone/phoneTest';

jest.mock('@/services/files/device', () => ({ offerFile: jest.fn() }));

test('an export hands the bytes of an xlsx file to the share sheet', async () => {
  await launchAndSignIn('admin');
  await pressButton('Sections');

  await pressButton('Export to Excel');

  await waitFor(() => expect(offerFile).toHaveBeenCalled());
  const [fileName, bytes] = jest.mocked(offerFile).mock.calls[0];
  expect(fileName).toMatch(/^Sections .*\.xlsx$/);
  expect(Buffer.from(bytes).includes('xl/worksheets/sheet1.xml')).toBe(true);
});
