import { setPassword } from '@chalkline/domain/auth';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { runScript } from '../support/releaseServer';
import { testPassword } from '../support/school';
import { extractLinkToken } from '../support/signIn';

test('password-link prints a link that sets the password', async ({ server, school }) => {
  const { email } = school.teacher.user;
  const output = await runScript('password-link', ['--email', email], { DATA_DIR: server.settings.DATA_DIR });

  const signIn = await server.anonymous.call(setPassword, {
    token: extractLinkToken(output),
    password: testPassword,
  });
  expect(signIn.user.email).toBe(email);
});
