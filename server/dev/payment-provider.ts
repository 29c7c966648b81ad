import { networkInterfaces } from 'node:os';
import { startFakeProvider, type FakeProvider } from '../test/purchases/fake-provider.ts';

const PROVIDER_PORT_OFFSET = 10;

function findLocalNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
}

/** Starts the fake provider beside the API. When the API is on the local network, so are the links. */
export function startDevPaymentProvider(apiHost: string, apiPort: number): Promise<FakeProvider> {
  const isOnLocalNetwork = apiHost === '0.0.0.0';
  return startFakeProvider({
    host: isOnLocalNetwork ? apiHost : undefined,
    port: apiPort + PROVIDER_PORT_OFFSET,
    checkoutHostname: isOnLocalNetwork ? findLocalNetworkAddress() : undefined,
    getNotifyUrl: () => `http://${isOnLocalNetwork ? '127.0.0.1' : apiHost}:${apiPort}/purchases/notify`,
  });
}
