import { expect } from '@playwright/test';
import type { TestServer } from '../support/testServer';

export const waitForPushToken = (server: TestServer) =>
  expect.poll(() => server.db.number('SELECT count(pushToken) FROM sessions')).toBe(1);
