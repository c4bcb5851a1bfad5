import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fillField, launchAndSignIn, pressButton } from '../support/phone/phoneTest';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'print.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((...segments) => ({
    uri: segments.at(-1),
    bytes: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  })),
}));

test('a parent pays in the WebView and shares the receipt as a PDF', async () => {
  await launchAndSignIn('parent');
  await pressButton(/^Fee due/);
  await screen.findByText('Billed');
  await pressButton('Pay');
  await fillField('Amount', '200');
  await pressButton('Continue to payment');

  const { props: webView } = await screen.findByLabelText('Payment page');
  const redirect = await fetch(`${webView.source.uri}/succeed`, { method: 'POST', redirect: 'manual' });
  act(() =>
    expect(webView.onShouldStartLoadWithRequest({ url: redirect.headers.get('location') })).toBe(false),
  );

  await pressButton('Download receipt');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^Receipt R-\d+\.pdf$/), expect.anything()),
  );
  expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain('₹200');
});
