import { startGatewayServer, type GatewayServer } from '../../dev/standIns/gatewayServer';
import { test as apiTest } from '../support/apiTest';
import { createTestServer, type TestServer } from '../support/testServer';
import { createDebtor } from './support';

interface Fixtures {
  gateway: GatewayServer;
  server: TestServer;
  debtor: Awaited<ReturnType<typeof createDebtor>>;
}

/** The API `test`, with the server's real gateway adapter pointed at the stand-in. */
export const test = apiTest.extend<Fixtures>({
  async gateway({}, provide) {
    const gateway = await startGatewayServer();
    await provide(gateway);
    await gateway.close();
  },
  async server({ gateway }, provide) {
    const server = await createTestServer({ settings: { ...gateway.settings, LOG_LEVEL: 'silent' } });
    await provide(server);
    await server.close();
  },
  debtor: async ({ school }, provide) => provide(await createDebtor(school)),
});
