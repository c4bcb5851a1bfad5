import { login, requestCode } from '@chalkline/domain/auth';
import type { UserClient } from '../../dev/apiClient';
import { setTestPassword, testPassword } from './school';
import type { TestServer } from './testServer';

export const withToken = ({ accessToken }: { accessToken: string }) => ({
  headers: { authorization: `Bearer ${accessToken}` },
});

export const extractLinkToken = (text: string) => /token=(\w+)$/.exec(text.trim())[1];

export async function logIn(server: TestServer, { user: { email } }: UserClient) {
  await setTestPassword(server, email);
  return server.anonymous.call(login, { email, password: testPassword });
}

export async function requestSmsCode(server: TestServer, phone: string): Promise<string> {
  await server.anonymous.call(requestCode, { phone });
  const { sms } = await server.getSentMessages();
  return sms.findLast(({ purpose }) => purpose === 'code').values.code;
}

export async function getMailedToken(server: TestServer, address: string): Promise<string> {
  const { email } = await server.getSentMessages();
  return extractLinkToken(email.findLast(({ to }) => to === address).text);
}
