import { MINUTE_MS } from '@fanstead/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as deviceListModule from '@/components/devices/DeviceList';
import { createApiClient } from '@/services/apiClient';
import { loadAppServices } from '@/services/appServices';
import { fillField, openTab, pressButton, pressText } from './support/actions';
import { createPhone, startSignedIn, TEST_PASSWORD, type Phone } from './support/phone';
import { backend, createFarm, server } from './support/server';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

let farm: Awaited<ReturnType<typeof createFarm>>;

beforeEach(async () => {
  farm = await createFarm();
  await backend.setPassword(server, farm.admin.id, TEST_PASSWORD);
});

function countRefreshes(phone: Phone) {
  return phone.network.requests.filter((request) => request === 'POST /auth/refresh').length;
}

describe('sign-in screen', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await createPhone();
  });

  async function openSignIn() {
    await phone.startApp();
    await pressText('English');
  }

  async function submitCredentials(email: string, password: string) {
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Sign in');
  }

  test('shows an inline error for a wrong password and keeps the e-mail address', async () => {
    await openSignIn();

    await submitCredentials(farm.admin.email, 'wrong-password');

    expect(await screen.findByRole('alert', { name: 'Wrong e-mail or password.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(farm.admin.email);
  });

  test('signs in to a typed server address and stores the tokens in secure storage only', async () => {
    phone.platform.defaultServerUrl = null;
    await openSignIn();
    await pressButton('Enter server address');
    await fillField('Server address', ` ${new URL(phone.network.url).host}/`);
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByLabelText('Server address')).not.toBeOnTheScreen());

    await submitCredentials(`${farm.admin.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
    const { accessToken, refreshToken } = JSON.parse(phone.platform.secureStorage.items.get('tokens')!);
    const plainStorage = [...phone.platform.storage.items.values()].join();
    expect(plainStorage).not.toContain(accessToken);
    expect(plainStorage).not.toContain(refreshToken);
  });

  test('restarts once for Arabic, even if the phone resets the layout direction', async () => {
    phone.platform.setRtl = () => undefined;
    await openSignIn();

    await pressButton('Language: English');
    await pressText('العربية');

    await waitFor(() => expect(phone.platform.hideSplash).toHaveBeenCalledTimes(2));
    expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
    expect(phone.platform.reloadApp).toHaveBeenCalledTimes(1);
  });
});

describe('running app', () => {
  test('reconnects the socket with a new token after the old one expired', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 20 });
    const phone = await startSignedIn(farm.admin);
    await openTab('Devices');
    phone.network.holdResponses('GET /devices');

    await server.clock.jump(ACCESS_TOKEN_LIFETIME_MS);

    await waitFor(async () => {
      await farm.controller.sendReport(sensor, { tempC: 31.5 });
      expect(screen.getByText('31.5 °C')).toBeOnTheScreen();
    });
    expect(countRefreshes(phone)).toBe(1);
  });

  test('shows "Not permitted" for a 403 response and disables the control', async () => {
    await farm.addDevice({ name: 'Fan 1' }, { on: false });
    await startSignedIn(farm.admin);
    await openTab('Devices');
    await pressText('Fan 1');
    const fanSwitch = await screen.findByRole('switch', { name: 'Fan', disabled: false });
    await server.database
      .updateTable('memberships')
      .set({ role: 'viewer' })
      .where('userId', '=', farm.admin.id)
      .execute();

    fireEvent.press(fanSwitch);

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Fan', disabled: true })).not.toBeChecked();
  });

  test('recovers from a render error with a retry', async () => {
    await farm.addDevice();
    await startSignedIn(farm.admin);
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const renderList = jest.spyOn(deviceListModule, 'DeviceList').mockImplementation(() => {
      throw new Error('Render error');
    });
    await openTab('Devices');
    await screen.findByText(/^This screen could not be shown/);
    renderList.mockRestore();
    logError.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });

  test('signs out and erases the cache when the server revokes the session', async () => {
    const phone = await startSignedIn(farm.admin);
    await phone.waitUntilStored('Main barn');
    const { refreshToken } = JSON.parse(phone.platform.secureStorage.items.get('tokens')!);

    await backend.createApiClient(server).post('/auth/logout', { refreshToken });

    expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(phone.platform.secureStorage.items.size).toBe(0);
    expect([...phone.platform.storage.items.keys()].sort()).toEqual(['clockOffsetMs', 'settings']);
  });
});

describe('session services', () => {
  let phone: Phone;
  let services: Awaited<ReturnType<typeof loadAppServices>>;

  beforeEach(async () => {
    phone = await createPhone();
    services = await loadAppServices(phone.platform);
  });

  async function signIn() {
    await services.session.signIn({ email: farm.admin.email, password: TEST_PASSWORD });
    return createApiClient(services);
  }

  test('one token refresh serves all concurrent requests', async () => {
    const api = await signIn();
    await server.clock.jump(ACCESS_TOKEN_LIFETIME_MS);

    const responses = await Promise.all([api.get('/devices'), api.get('/devices'), api.get('/devices')]);

    expect(responses).toEqual([[], [], []]);
    expect(countRefreshes(phone)).toBe(1);
  });

  test('a lost refresh response does not end the session', async () => {
    const api = await signIn();
    await server.clock.jump(ACCESS_TOKEN_LIFETIME_MS);
    phone.network.dropNextResponse('POST /auth/refresh');

    await expect(api.get('/devices')).rejects.toMatchObject({ code: 'networkError' });

    await expect(api.get('/devices')).resolves.toEqual([]);
  });

  test('a refresh response that arrives after the sign-out stores no tokens', async () => {
    const api = await signIn();
    await server.clock.jump(ACCESS_TOKEN_LIFETIME_MS);
    const releaseRefresh = phone.network.holdResponses('POST /auth/refresh');
    const request = api.get('/devices');
    await waitFor(() => expect(countRefreshes(phone)).toBe(1));

    await services.session.signOut();
    releaseRefresh();

    await expect(request).rejects.toMatchObject({ code: 'canceled' });
    expect(phone.platform.secureStorage.items.size).toBe(0);
  });

  test('a response that arrives after a company switch is not delivered', async () => {
    const otherFarm = await createFarm();
    await otherFarm.addMembership(farm.admin, 'viewer');
    await signIn();
    await services.session.selectCompany(farm.companyId);

    const request = createApiClient(services).get('/devices');
    await services.session.selectCompany(otherFarm.companyId);

    await expect(request).rejects.toMatchObject({ code: 'canceled' });
  });

  test('a change of the server address erases the tokens', async () => {
    await signIn();

    await services.session.changeServerUrl(server.httpUrl);

    expect(createApiClient(services).createImageSource('/plan')).toEqual({
      uri: `${server.httpUrl}/plan`,
      headers: {},
    });
    expect(phone.platform.secureStorage.items.size).toBe(0);
  });

  test('the language that was chosen before the sign-in is saved to the profile', async () => {
    await services.settings.changeLanguage('tr');

    const api = await signIn();

    expect(services.i18n.language).toBe('tr');
    expect(await api.get('/profile')).toMatchObject({ language: 'tr' });
  });

  test("a later sign-in applies the profile's language", async () => {
    await services.settings.changeLanguage('tr');
    await signIn();
    await services.session.signOut();
    await farm.admin.api.patch('/profile', { language: 'de' });

    await signIn();

    expect(services.i18n.language).toBe('de');
  });

  test('a corrupt stored session starts the app signed out', async () => {
    await signIn();
    phone.platform.storage.items.set('session', '{"user":');

    const { store } = await loadAppServices(phone.platform);

    expect(store.getState().session.user).toBeNull();
  });
});
