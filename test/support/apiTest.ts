import { test as baseTest } from 'vitest';
import { createSchool, type School } from './school';
import { createTestServer, type TestServer } from './testServer';

/** Vitest's `test` with a fresh `server` and `school` for each test. */
export const test = baseTest.extend<{ server: TestServer; school: School }>({
  async server({}, provide) {
    const server = await createTestServer();
    await provide(server);
    await server.close();
  },
  school: async ({ server }, provide) => provide(await createSchool(server)),
});
