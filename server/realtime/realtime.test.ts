import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createBarn } from '../testing/fixtures';
import { createTestFarm } from '../testing/testFarm';
import { startTestServer } from '../testing/testServer';
import { connectTestSocket } from '../testing/testSocket';

let server, farm, client;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
  client = await connectTestSocket(server, farm.admin);
});

it("sends the state of the company's own devices only", async () => {
  const otherFarm = await createTestFarm(server);

  await otherFarm.addDevice({}, { rpm: 500 });
  const fan = await farm.addDevice({}, { rpm: 900 });

  expect(await client.getEvents('deviceState')).toMatchObject([{ deviceId: fan.id, rpm: 900 }]);
});

it('narrows deviceState to the subscribed barn', async () => {
  const barn = await createBarn(server, farm.companyId);
  await client.socket.emitWithAck('subscribe', { barnId: barn.id });

  await farm.addDevice({}, { rpm: 500 });
  await farm.addDevice({ barnId: barn.id }, { rpm: 900 });

  expect(await client.getEvents('deviceState')).toMatchObject([{ rpm: 900 }]);
});

it('widens deviceState again with barnId null', async () => {
  await client.socket.emitWithAck('subscribe', { barnId: (await createBarn(server, farm.companyId)).id });
  await client.socket.emitWithAck('subscribe', { barnId: null });

  await farm.addDevice({}, { rpm: 500 });

  expect(await client.getEvents('deviceState')).toMatchObject([{ rpm: 500 }]);
});

it("sends nothing for a subscription to another company's barn", async () => {
  const otherFarm = await createTestFarm(server);
  await client.socket.emitWithAck('subscribe', { barnId: otherFarm.barn.id });

  await otherFarm.addDevice({}, { rpm: 500 });

  expect(await client.getEvents('deviceState')).toEqual([]);
});

it('refuses a company of which the user is not a member', async () => {
  const { companyId } = await createTestFarm(server);

  await expect(connectTestSocket(server, { ...farm.admin, companyId })).rejects.toMatchObject({
    data: { code: 'notMember' },
  });
});

it('refuses an invalid token', async () => {
  const member = { ...farm.admin, createAccessToken: async () => 'invalid' };

  await expect(connectTestSocket(server, member)).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
});

it('closes the socket when its token expires', async () => {
  await server.clock.jump(15 * 60_000);

  await expect.poll(() => client.socket.connected).toBe(false);
});
