import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { loadAppServices } from '@/services/appServices';
import { startNetwork, type Network } from './network';
import { backend, server } from './server';
import { createTestPlatform, type TestPlatform } from './testPlatform';

export const TEST_PASSWORD = 'test-password';

export interface Phone {
  platform: TestPlatform;
  network: Network;
  /** Starts the app, or restarts it with the stored data. Resolves when the splash screen is hidden. */
  startApp(): Promise<void>;
  setAirplaneMode(isEnabled: boolean): void;
  openLink(url: string): void;
  /** Waits until the app's storage contains `text`. Cache writes are throttled. */
  waitUntilStored(text: string): Promise<void>;
  /** Waits until the server has answered a command request for `device`. */
  waitUntilCommandSent(device: { id: string }): Promise<void>;
}

const networks: Network[] = [];

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The network and timers update the app at any moment, as on a phone, so updates cannot be confined to act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(() => Promise.all(networks.splice(0).map((network) => network.close())));

/** Creates a phone on which the app is installed and has never been started. */
export async function createPhone(): Promise<Phone> {
  const network = await startNetwork(server.httpUrl);
  const platform = createTestPlatform(network.url);
  let startCount = 0;

  function renderApp() {
    if (startCount > 0) screen.unmount();
    startCount += 1;
    platform.state.isRtl = platform.state.isRtlAtNextStart;
    render(<App platform={platform} />);
  }

  networks.push(network);
  platform.reloadApp.mockImplementation(async () => renderApp());
  return {
    platform,
    network,
    async startApp() {
      renderApp();
      await waitFor(() => expect(platform.hideSplash).toHaveBeenCalledTimes(startCount));
    },
    setAirplaneMode(isEnabled) {
      network.setReachable(!isEnabled);
      platform.state.isConnected = !isEnabled;
      platform.events.emit('network', !isEnabled);
    },
    openLink: (url) => void platform.events.emit('link', url),
    waitUntilStored: (text) => waitFor(() => expect([...platform.storage.items.values()].join()).toContain(text)),
    waitUntilCommandSent: ({ id }) => waitFor(() => expect(network.requests).toContain(`POST /devices/${id}/commands`)),
  };
}

/** Starts the app as `user`, on the dashboard and online, or on the company picker for a user of several companies. */
export async function startSignedIn(user: { id: string; email: string }): Promise<Phone> {
  const phone = await createPhone();
  await backend.setPassword(server, user.id, TEST_PASSWORD);
  const { session, store } = await loadAppServices({ ...phone.platform, reloadApp: async () => {} });
  await session.signIn({ email: user.email, password: TEST_PASSWORD });
  await phone.startApp();
  if (store.getState().session.activeCompanyId !== null) {
    // The app refreshes the memberships each time its socket connects.
    await waitFor(() => expect(phone.network.requests).toContain('GET /memberships'));
  }
  return phone;
}
