import type { Program, ProgramRequest } from '@fanstead/domain/schemas/program';
import { MINUTE_MS } from '@fanstead/domain/time';
import { requestBody } from './apiClient';
import type { TestDevice } from './fixtures';
import type { TestFarm } from './testFarm';
import type { TestServer } from './testServer';

interface ProgramFarm extends TestFarm {
  fan: TestDevice;
  sensor: TestDevice;
  /** Creates the draft "Cooling" for `fan` and `sensor`, with the rules 25 °C -> 50 % and 30 °C -> 100 %. */
  addProgram(fields?: Partial<ProgramRequest>): Promise<Program>;
  addTestedProgram(fields?: Partial<ProgramRequest>): Promise<Program>;
  addActiveProgram(fields?: Partial<ProgramRequest>): Promise<Program>;
  /** Reports `tempC`, if given, and moves the clock through one control cycle. */
  runCycle(tempC?: number): Promise<void>;
}

/** Adds a stopped fan and a sensor at 27 °C to `farm`. */
export async function createProgramFarm(server: TestServer, farm: TestFarm): Promise<ProgramFarm> {
  const { api } = farm.admin;
  const fan = await farm.addDevice({ name: 'Fan 1', hardwareId: 'fan' }, { on: false });
  const sensor = await farm.addDevice({ type: 'sensor', name: 'Probe 1' }, { tempC: 27 });
  const rules = [
    { thresholdC: 25, speedPct: 50 },
    { thresholdC: 30, speedPct: 100 },
  ];

  async function addProgram(fields: Partial<ProgramRequest> = {}): Promise<Program> {
    const targetFanIds = fields.targetGroupId ? [] : [fan.id];
    const request = { name: 'Cooling', targetFanIds, sensorIds: [sensor.id], rules, ...fields };
    return requestBody(api, 'POST', '/programs', request);
  }

  async function addTestedProgram(fields?: Partial<ProgramRequest>): Promise<Program> {
    const program = await addProgram(fields);
    await requestBody(api, 'POST', `/programs/${program.id}/test`, { tempC: 27 });
    return program;
  }

  return {
    ...farm,
    fan,
    sensor,
    addProgram,
    addTestedProgram,
    async addActiveProgram(fields) {
      const { id } = await addTestedProgram(fields);
      return requestBody(api, 'POST', `/programs/${id}/activate`);
    },
    async runCycle(tempC) {
      if (tempC !== undefined) await farm.controller.sendReport(sensor, { tempC });
      await server.clock.jump(MINUTE_MS);
    },
  };
}
