import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressText } from './support/actions';
import { createPhone, startSignedIn, TEST_PASSWORD, type Phone } from './support/phone';
import { backend, createFarm, server } from './support/server';

let farm: Awaited<ReturnType<typeof createFarm>>;

beforeEach(async () => {
  farm = await createFarm({ name: 'River Farm' });
});

async function inviteUser(email = `${randomUUID()}@example.com`) {
  await farm.admin.api.post('/invitations', { email, role: 'operator' });
  return backend.getMailedCode(server, email);
}

function openLink(phone: Phone, kind: string, code: string, serverUrl = phone.network.url) {
  phone.openLink(`fanstead://${kind}?code=${code}&server=${encodeURIComponent(serverUrl)}`);
}

async function startSignedOut() {
  const phone = await createPhone();
  await phone.startApp();
  await pressButton('English');
  return phone;
}

async function startOnProfileRow(label: string, user = farm.admin) {
  const phone = await startSignedIn(user);
  await pressButton('Profile');
  await pressButton(label);
  return phone;
}

async function expectDashboard(companyName: string) {
  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.getByText(companyName)).toBeOnTheScreen();
}

async function getSignInStatus(password: string) {
  return (await backend.createApiClient(server).post('/auth/login', { email: farm.admin.email, password })).status;
}

describe('invitation', () => {
  test('a link takes a new user from the first run to the dashboard', async () => {
    const phone = await createPhone();
    phone.platform.defaultServerUrl = null;
    await phone.startApp();

    openLink(phone, 'invitation', await inviteUser());
    await pressButton('Connect');
    await fillField('Your name', 'New user');
    await fillField('New password', 'new-password');
    await pressButton('Accept invitation');

    await expectDashboard('River Farm');
  });

  test('a typed code takes an existing user to the sign-in with the address filled in', async () => {
    const { email } = (await createFarm()).admin;
    const code = await inviteUser(email);
    await startSignedOut();

    await pressButton('I have an invitation code');
    await fillField('Code from the e-mail', ` ${code.toLowerCase()} `);
    await pressButton('Next');
    await pressButton('Accept invitation');

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
  });

  test('a link opens the new company for a signed-in user', async () => {
    const user = (await createFarm()).admin;
    const phone = await startSignedIn(user);

    openLink(phone, 'invitation', await inviteUser(user.email));
    await pressButton('Accept invitation');

    await expectDashboard('River Farm');
  });

  test('a link with an unknown code shows an inline error', async () => {
    openLink(await startSignedOut(), 'invitation', 'AAAABBBBCCCCDDDD');

    expect(await screen.findByText('This code is wrong, has expired or was already used.')).toBeOnTheScreen();
  });

  test('a declined link to another server address keeps the address and the session', async () => {
    const phone = await startSignedIn(farm.admin);

    openLink(phone, 'invitation', await inviteUser(), server.httpUrl);
    await pressButton('Cancel');

    await expectDashboard('River Farm');
    expect(phone.platform.storage.items.get('settings')).not.toContain(server.httpUrl);
  });

  test('a confirmed link to another server address signs out and opens the invitation', async () => {
    const phone = await startSignedIn(farm.admin);

    openLink(phone, 'invitation', await inviteUser(), server.httpUrl);
    await pressButton('Connect');

    expect(await screen.findByText('Create your account to join.')).toBeOnTheScreen();
    expect(phone.platform.secureStorage.items.size).toBe(0);
  });
});

describe('password', () => {
  test('is reset with a typed code', async () => {
    await startSignedOut();
    await fillField('E-mail', farm.admin.email);
    await pressButton('Forgot password?');
    await pressButton('Send link');

    await fillField('New password', 'new-password');
    await fillField('Code from the e-mail', await backend.getMailedCode(server, farm.admin.email));
    await pressButton('Save and sign in');

    await expectDashboard('River Farm');
  });

  test('is reset with a link while signed in', async () => {
    const phone = await startSignedIn(farm.admin);
    await backend.createApiClient(server).post('/auth/reset', { email: farm.admin.email });

    openLink(phone, 'reset', await backend.getMailedCode(server, farm.admin.email));
    await fillField('New password', 'new-password');
    await pressButton('Save and sign in');

    await expectDashboard('River Farm');
    expect(await getSignInStatus('new-password')).toBe(200);
  });

  test('is changed in Profile after a wrong current password is corrected', async () => {
    await startOnProfileRow('Change password');
    await fillField('Current password', 'wrong');
    await fillField('New password', 'new-password');
    await pressButton('Save');
    await screen.findByText('The current password is wrong.');

    await fillField('Current password', TEST_PASSWORD);
    await pressButton('Save');

    await screen.findByText('Password changed');
    expect(await getSignInStatus('new-password')).toBe(200);
  });
});

describe('Profile', () => {
  test('saves the name and the temperature unit', async () => {
    await startOnProfileRow('Your name');

    await fillField('Your name', 'Night shift');
    await pressButton('Save');
    await pressButton('Temperature unit');
    await pressText('Fahrenheit (°F)');

    await waitFor(async () =>
      expect((await farm.admin.api.get('/profile')).body).toMatchObject({ displayName: 'Night shift', tempUnit: 'F' }),
    );
  });

  test("saves the company's name and timezone", async () => {
    await startOnProfileRow('Company details');

    await fillField('Company name', 'Lake Farm');
    await pressButton('Time zone');
    await fillField('Search', 'İstanbul');
    await pressText('Europe/Istanbul');
    await pressButton('Save');

    await screen.findByText('Lake Farm');
    expect((await farm.admin.api.get('/company')).body.timezone).toBe('Europe/Istanbul');
  });

  test("opens the company picker with each company's role and active alarm count", async () => {
    const otherFarm = await createFarm({ name: 'Lake Farm' });
    await otherFarm.addMembership(farm.admin, 'viewer');
    await startSignedIn(farm.admin);
    await pressText('River Farm');
    await pressButton('Profile');
    await otherFarm.addDevice({}, { on: false, fault: 'overload' });
    await server.clock.jump(10_000);

    await pressButton('Switch company');

    await screen.findByText('1 alarm');
    expect(screen.getByRole('button', { name: /Lake Farm/ })).toHaveTextContent(/Viewer.*1 alarm/);
    expect(screen.getByRole('button', { name: /River Farm/ })).toHaveTextContent(/Admin.*No alarms/);
  });

  test('keeps alarm mail on for the last recipient', async () => {
    await startSignedIn(farm.admin);
    await pressButton('Profile');

    fireEvent.press(await screen.findByRole('switch', { name: 'Alarm e-mails' }));

    expect(await screen.findByText('At least one person must receive alarm e-mails.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Alarm e-mails' })).toBeChecked();
  });

  test('signs out after a confirmation', async () => {
    const phone = await startOnProfileRow('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(phone.network.requests).toContain('POST /auth/logout'));
  });
});

describe('Users', () => {
  test('sends, resends and cancels an invitation', async () => {
    await startOnProfileRow('Users');

    await pressButton('Invite user');
    await fillField('E-mail', 'Vet@example.com');
    await pressButton('Send invitation');
    await pressButton('Resend');
    await waitFor(async () => expect(await backend.getMails(server, 'vet@example.com')).toHaveLength(2));
    await pressButton('Cancel invitation');
    await screen.findByText('Cancel this invitation?');
    await pressButton('Cancel invitation');

    await waitFor(async () => expect((await farm.admin.api.get('/invitations')).body).toEqual([]));
  });

  test("changes a member's role and then removes the member", async () => {
    const member = await farm.addMember('viewer');
    await startOnProfileRow('Users');

    await pressButton('Edit Test viewer');
    await pressText('Operator');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Invite user' });
    expect(await screen.findByText('Operator')).toBeOnTheScreen();
    await pressButton('Edit Test viewer');
    await pressButton('Remove user');
    await screen.findByText('Remove Test viewer?');
    await pressButton('Remove user');

    await screen.findByRole('button', { name: 'Invite user' });
    await waitFor(() => expect(screen.queryByText(member.email)).not.toBeOnTheScreen());
  });

  test('shows "Not permitted" as soon as another admin demotes the user', async () => {
    const user = await farm.addMember('admin');
    await startOnProfileRow('Users', user);
    await screen.findByText(farm.admin.email);

    await farm.admin.api.patch(`/members/${user.id}`, { role: 'viewer' });

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });

  test("a removal closes the company in the member's open app and erases its cache", async () => {
    const user = await farm.addMember('viewer');
    const phone = await startSignedIn(user);
    await phone.waitUntilStored('Main barn');

    await farm.admin.api.delete(`/members/${user.id}`);

    expect(await screen.findByText('You are not in any company')).toBeOnTheScreen();
    expect(screen.getByText('You are no longer a member of this company.')).toBeOnTheScreen();
    await waitFor(() => expect([...phone.platform.storage.items.values()].join()).not.toContain('Main barn'));
  });
});
