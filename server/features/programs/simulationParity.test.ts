import { settingsArbitrary, tempArbitrary } from '@fanstead/domain/testing/programArbitraries';
import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createProgramFarm } from '../../testing/programFarm';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

// The readings of two sensors in each cycle. Six silent cycles take both offline.
const readingsArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.tuple(fc.tuple(tempArbitrary, fc.option(tempArbitrary))), weight: 10 },
      fc.constant(new Array(6).fill([null, null])),
    ),
    { minLength: 12, maxLength: 16 },
  )
  .map((phases) => phases.flat());

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Activates the program at 10:00 of the next day, on devices whose state is unknown, as the simulation assumes. */
async function startBarn(settings) {
  const nowMs = server.clock.getTimeMs();
  await server.clock.jump(new Date(nowMs).setUTCHours(24 + 10, 0, 0) - nowMs);
  const farm = await createProgramFarm(server, await createTestFarm(server));
  const sensors = [farm.sensor, await farm.addDevice({ type: 'sensor' }, { tempC: 29 })];
  const fans = await Promise.all([true, false, false].map((speedControl) => farm.addDevice({ speedControl }, {})));
  const valves = [await farm.addDevice({ type: 'sprinkler' }, {}), await farm.addDevice({ type: 'sprinkler' }, {})];
  const program = await farm.addActiveProgram({
    ...settings,
    targetFanIds: fans.map(({ id }) => id),
    sensorIds: sensors.map(({ id }) => id),
    sprinkler: { ...settings.sprinkler, deviceId: valves[0].id, additionalDeviceIds: [valves[1].id] },
  });
  return { farm, program, sensors, outputs: [...fans, ...valves] };
}

/** Devices apply their commands after 1 s. A valve closes by acknowledging the stop at its deadline. */
async function runCycle({ farm: { controller }, sensors, outputs }, tempsC) {
  await server.clock.jump(SECOND_MS);
  await controller.acknowledgeCommands();
  await Promise.all([
    ...outputs.map((device) => controller.sendReport(device, {})),
    ...sensors.map(
      (sensor, index) => tempsC[index] !== null && controller.sendReport(sensor, { tempC: tempsC[index] }),
    ),
  ]);
  await server.clock.jump(MINUTE_MS - SECOND_MS);
}

function findIssuedCommands({ id }) {
  return server.database
    .selectFrom('commands')
    .select(['deviceId', 'action', 'value', 'dispatchAt as ts'])
    .where('issuedBy', '=', id)
    .orderBy('sequenceNumber')
    .execute();
}

it('issues the same commands in the simulation and in the control loop for the same readings', async () => {
  await fc.assert(
    fc.asyncProperty(settingsArbitrary, readingsArbitrary, async (settings, readings) => {
      const barn = await startBarn(settings);
      const { api } = barn.farm.admin;
      for (const tempsC of readings) await runCycle(barn, tempsC);

      const { body } = await api.post(`/programs/${barn.program.id}/test`, { range: '24h' });
      const issuedCommands = await findIssuedCommands(barn.program);
      await api.delete(`/programs/${barn.program.id}`);

      expect(body.commands).toEqual(issuedCommands);
    }),
    { numRuns: 4, endOnFailure: true },
  );
});
