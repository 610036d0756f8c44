import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createMember } from '../../testing/fixtures';
import { createAccount } from '../../testing/testAccounts';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';
import { findMembers } from './membershipRepository';

let server, admin, operator;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  admin = await createAccount(server);
  operator = await createMember(server, admin.companyId, 'operator');
});

function changeRole(caller, member, role) {
  return caller.api.patch(`/members/${member.id}`, { role });
}

function demoteMember(caller, member) {
  return changeRole(caller, member, 'viewer');
}

function removeMember(caller, member) {
  return caller.api.delete(`/members/${member.id}`);
}

function disableAlarmMail(member) {
  return member.api.patch('/membership', { alarmMailEnabled: false });
}

async function getMemberships(member) {
  return (await member.api.get('/memberships')).body;
}

describe('members', () => {
  it('lists the members in name order', async () => {
    const common = { companyId: admin.companyId, alarmMailEnabled: true };

    expect((await admin.api.get('/members')).body).toEqual([
      { ...common, userId: admin.id, email: admin.email, displayName: 'Test admin', role: 'admin' },
      { ...common, userId: operator.id, email: operator.email, displayName: 'Test operator', role: 'operator' },
    ]);
  });

  it("applies a new role to the member's next request", async () => {
    await changeRole(admin, operator, 'admin');

    expect((await operator.api.get('/members')).status).toBe(200);
  });

  it("sends a role change to the member's open app", async () => {
    const operatorSocket = await connectTestSocket(server, operator);

    await demoteMember(admin, operator);

    expect(await operatorSocket.getEvents('recordsChanged')).toContainEqual({ collections: ['memberships'] });
  });

  it("ends a removed member's access but keeps the account signed in", async () => {
    await removeMember(admin, operator);

    expect(await operator.api.get('/company')).toMatchObject({ status: 403, body: { code: 'notMember' } });
    expect(await getMemberships(operator)).toEqual([]);
  });

  it("closes a removed member's socket and refuses its reconnection", async () => {
    const { socket } = await connectTestSocket(server, operator);

    await removeMember(admin, operator);

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectTestSocket(server, operator)).rejects.toMatchObject({ data: { code: 'notMember' } });
  });
});

describe.each([
  ['demotion', demoteMember],
  ['removal', removeMember],
])('%s', (_name, revokeRole) => {
  async function getAdminIds() {
    const members = await findMembers(server.database, admin.companyId);
    return members.filter(({ role }) => role === 'admin').map(({ userId }) => userId);
  }

  it('is refused for the last admin', async () => {
    expect(await revokeRole(admin, admin)).toMatchObject({ status: 409, body: { code: 'lastAdmin' } });
    expect(await getAdminIds()).toEqual([admin.id]);
  });

  it('of the caller is accepted when another admin remains', async () => {
    await changeRole(admin, operator, 'admin');

    await revokeRole(admin, admin);

    expect(await getAdminIds()).toEqual([operator.id]);
  });

  it('of two admins by each other at once leaves one admin', async () => {
    const secondAdmin = await createMember(server, admin.companyId, 'admin');

    const responses = await Promise.all([revokeRole(admin, secondAdmin), revokeRole(secondAdmin, admin)]);

    expect(responses.filter(({ status }) => status === 403)).toHaveLength(1);
    expect(await getAdminIds()).toHaveLength(1);
  });

  it('of the last alarm recipient turns alarm mail on for the admins', async () => {
    await disableAlarmMail(admin);

    await revokeRole(admin, operator);

    expect(await getMemberships(admin)).toMatchObject([{ alarmMailEnabled: true }]);
  });

  it("of one of two alarm recipients keeps the admin's alarm mail off", async () => {
    await createMember(server, admin.companyId, 'operator');
    await disableAlarmMail(admin);

    await revokeRole(admin, operator);

    expect(await getMemberships(admin)).toMatchObject([{ alarmMailEnabled: false }]);
  });
});

describe('alarm mail setting', () => {
  it('cannot be turned off by the last recipient, even if the company has viewers', async () => {
    await createMember(server, admin.companyId, 'viewer');
    await disableAlarmMail(operator);

    expect(await disableAlarmMail(admin)).toMatchObject({ status: 409, body: { code: 'lastAlarmRecipient' } });
    expect(await getMemberships(admin)).toMatchObject([{ alarmMailEnabled: true }]);
  });

  it('stays on for one of two recipients who turn it off at once', async () => {
    const responses = await Promise.all([disableAlarmMail(admin), disableAlarmMail(operator)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('company', () => {
  it('counts its own uncleared alarms, acknowledged or not', async () => {
    const time = '2027-07-05T09:00:00.000Z';
    const alarm = { companyId: admin.companyId, barnId: randomUUID(), params: '{}', raisedAt: time };
    await server.database
      .insertInto('alarms')
      .values([
        { ...alarm, kind: 'lowTemp' },
        { ...alarm, kind: 'heatStress', ackAt: time },
        { ...alarm, kind: 'heatStress', clearedAt: time },
        { ...alarm, kind: 'lowTemp', companyId: (await createAccount(server)).companyId },
      ])
      .execute();

    expect(await getMemberships(admin)).toMatchObject([{ activeAlarmCount: 2 }]);
  });

  it("applies a new name and timezone to every member's open app", async () => {
    const operatorSocket = await connectTestSocket(server, operator);

    await admin.api.patch('/company', { name: 'River Farm', timezone: 'Asia/Kathmandu' });

    expect(await operatorSocket.getEvents('recordsChanged')).toEqual([{ collections: ['memberships'] }]);
    expect(await getMemberships(operator)).toMatchObject([{ companyName: 'River Farm', timezone: 'Asia/Kathmandu' }]);
  });

  it.each(['Europe/Atlantis', 'europe/berlin', '+03:00', 'IST', ''])('refuses the timezone "%s"', async (timezone) => {
    expect((await admin.api.patch('/company', { timezone })).body.message).toBe(
      'timezone: must be an IANA timezone name such as Europe/Istanbul',
    );
  });
});
