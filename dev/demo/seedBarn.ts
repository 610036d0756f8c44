import type { Barn, Floor } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import type { Program } from '@fanstead/domain/schemas/program';
import { requestBody, type ApiClient } from '@fanstead/server/testing/apiClient';
import { createDeviceRequest, createPlanForm, createProgramRequest, findDeviceIds } from './demoRequests';
import type { DemoBarn } from './demoTypes';

const TEST_TEMP_C = 27;

interface SeededBarn {
  barnId: string;
  devices: Device[];
}

async function seedFloors(api: ApiClient, demoBarn: DemoBarn, barn: Barn): Promise<Floor[]> {
  const floors: Floor[] = [];
  for (const [index, { label, planSvg }] of demoBarn.floors.entries()) {
    // A barn is created with its first floor.
    const existingFloor = barn.floors[index];
    const floor = existingFloor
      ? await requestBody<Floor>(api, 'PATCH', `/floors/${existingFloor.id}`, { label })
      : await requestBody<Floor>(api, 'POST', `/barns/${barn.id}/floors`, { label });
    if (planSvg) await requestBody(api, 'POST', `/floors/${floor.id}/plan`, await createPlanForm(planSvg));
    floors.push(floor);
  }
  return floors;
}

/** Creates the barn with its floors, plans and devices. */
export async function seedBarn(api: ApiClient, demoBarn: DemoBarn): Promise<SeededBarn> {
  const barn = await requestBody<Barn>(api, 'POST', '/barns', { name: demoBarn.name, species: demoBarn.species });
  const floors = await seedFloors(api, demoBarn, barn);
  const devices: Device[] = [];
  for (const device of demoBarn.devices) {
    devices.push(await requestBody(api, 'POST', '/devices', createDeviceRequest(device, { id: barn.id, floors })));
  }
  return { barnId: barn.id, devices };
}

async function advanceProgramState(api: ApiClient, programId: string, state: Program['state']): Promise<void> {
  if (state === 'draft') return;
  await requestBody(api, 'POST', `/programs/${programId}/test`, { tempC: TEST_TEMP_C });
  if (state === 'testing') return;
  await requestBody(api, 'POST', `/programs/${programId}/activate`);
  if (state === 'inactive') await requestBody(api, 'POST', `/programs/${programId}/deactivate`);
}

/** Creates the groups and programs. A program's test passes only after its sensors have reported. */
export async function seedAutomation(
  api: ApiClient,
  demoBarn: DemoBarn,
  { barnId, devices }: SeededBarn,
): Promise<void> {
  for (const demoGroup of demoBarn.groups) {
    const fanIds = findDeviceIds(demoGroup.fans, devices);
    const group = await requestBody<FanGroup>(api, 'POST', '/groups', { barnId, name: demoGroup.name, fanIds });
    for (const demoProgram of demoBarn.programs.filter((program) => program.group === demoGroup)) {
      const request = createProgramRequest(demoProgram, group.id, devices);
      const program = await requestBody<Program>(api, 'POST', '/programs', request);
      await advanceProgramState(api, program.id, demoProgram.state);
    }
  }
}
