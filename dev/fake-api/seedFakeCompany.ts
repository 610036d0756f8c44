import { randomUUID } from 'node:crypto';
import { applyTestResult, createDraft } from '@fanstead/domain/programs/programState';
import type { Floor } from '@fanstead/domain/schemas/barn';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import { programRequestSchema } from '@fanstead/domain/schemas/program';
import { createDeviceSnapshot } from '@fanstead/domain/testing/createDeviceSnapshot';
import { formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import { createLiveModel } from '../demo/demoModel';
import { createDeviceRequest, createProgramRequest, findDeviceIds, renderPlanImage } from '../demo/demoRequests';
import type { DemoBarn, DemoCompany, DemoProgram } from '../demo/demoTypes';
import { createBarnSimulation } from '../simulator/barnSimulation';
import { createTable, listByBarn, type FakeBarn, type FakeCompany } from './fakeCompany';
import { advanceDevices } from './fakeDevices';
import { savePlan } from './fakePlans';
import { activateProgram } from './fakePrograms';

async function seedFloors(company: FakeCompany, { id: barnId, demoBarn }: FakeBarn): Promise<Floor[]> {
  for (const { label, planSvg } of demoBarn.floors) {
    const floor = company.floors.save({ id: randomUUID(), barnId, label, planImageUrl: null, widthPx: 0, heightPx: 0 });
    if (planSvg !== undefined) await savePlan(company, floor, await renderPlanImage(planSvg));
  }
  return listByBarn(company.floors, barnId);
}

function seedProgram(company: FakeCompany, demoProgram: DemoProgram, { id, companyId, barnId }: FanGroup): void {
  const { state } = demoProgram;
  const request = createProgramRequest(demoProgram, id, listByBarn(company.devices, barnId));
  const draft = createDraft(programRequestSchema.parse(request), { id: randomUUID(), companyId, barnId, version: 1 });
  const program = company.programs.save({
    ...applyTestResult(draft, state !== 'draft', company.clock.getTimeMs()),
    state,
  });
  if (state === 'active') activateProgram(company, program);
}

async function seedBarn(company: FakeCompany, demoBarn: DemoBarn): Promise<void> {
  const { name, species } = demoBarn;
  const companyId = company.id;
  const simulation = createBarnSimulation(createLiveModel(demoBarn, Date.now()));
  const thresholds = { thiThreshold: null, lowTempThresholdC: null };
  const barn = company.barns.save({ id: randomUUID(), companyId, name, species, ...thresholds, demoBarn, simulation });
  const floors = await seedFloors(company, barn);

  // The offline fan's alarm counts from its creation.
  const createdAt = formatTimestamp(company.clock.getTimeMs() - HOUR_MS);
  const devices = demoBarn.devices.map((device) => {
    const request = createDeviceRequest(device, { id: barn.id, floors });
    return company.devices.save(
      createDeviceSnapshot({ ...request, id: randomUUID(), companyId, controllerId: null, createdAt }),
    );
  });
  advanceDevices(company);

  for (const demoGroup of demoBarn.groups) {
    const fanIds = findDeviceIds(demoGroup.fans, devices);
    const group = company.groups.save({ id: randomUUID(), companyId, barnId: barn.id, name: demoGroup.name, fanIds });
    for (const program of demoBarn.programs) if (program.group === demoGroup) seedProgram(company, program, group);
  }
}

export async function seedFakeCompany(
  demoCompany: DemoCompany,
  dependencies: Pick<FakeCompany, 'id' | 'clock' | 'publishEvent'>,
): Promise<FakeCompany> {
  const company: FakeCompany = {
    ...demoCompany,
    ...dependencies,
    barns: createTable('barn'),
    floors: createTable('floor'),
    devices: createTable('device'),
    commands: createTable('command'),
    groups: createTable('group'),
    programs: createTable('program'),
    alarms: createTable('alarm'),
    alarmDelays: [],
    plansByFloorId: new Map(),
    cycleStatesByProgramId: new Map(),
  };
  for (const barn of demoCompany.barns) await seedBarn(company, barn);
  return company;
}
