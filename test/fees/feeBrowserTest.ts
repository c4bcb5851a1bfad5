import { startGatewayServer, type GatewayServer } from '../../dev/standIns/gatewayServer';
import { test as browserTest } from '../support/browserTest';

/** The browser `test`, with the server's real gateway adapter pointed at the stand-in. */
export const test = browserTest.extend<{ gateway: GatewayServer }>({
  async gateway({}, provide) {
    const gateway = await startGatewayServer();
    await provide(gateway);
    await gateway.close();
  },
  serverOptions: ({ gateway }, provide) => provide({ settings: gateway.settings }),
});
