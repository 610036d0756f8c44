import { indexById } from '@fanstead/domain/collections';
import { evaluateProgram } from '@fanstead/domain/programs/evaluateProgram';
import { INITIAL_CYCLE_STATE } from '@fanstead/domain/programs/fanSpeed';
import { TEST_HISTORY_MS } from '@fanstead/domain/programs/historyTest';
import { calculateProgramInput } from '@fanstead/domain/programs/programInput';
import {
  getProgramDevices,
  requireUnclaimedDevices,
  resolveReferences,
  type DeviceReference,
} from '@fanstead/domain/programs/programReferences';
import { applyTestResult, assertActivatable } from '@fanstead/domain/programs/programState';
import { runProgramTest } from '@fanstead/domain/programs/programTest';
import type { Program } from '@fanstead/domain/schemas/program';
import type { ProgramTestRequest, ProgramTestResult } from '@fanstead/domain/schemas/programTest';
import type { FakeCompany } from './fakeCompany';
import { sendCommand } from './fakeDevices';
import { listReadings } from './fakeHistory';

function getReferences(company: FakeCompany, program: Program): DeviceReference[] {
  const fanIds = program.targetGroupId ? company.groups.get(program.targetGroupId).fanIds : program.targetFanIds;
  return resolveReferences(program, fanIds, indexById(company.devices.list()));
}

function saveProgram(company: FakeCompany, program: Program): Program {
  company.publishEvent('programState', company.programs.save(program));
  return program;
}

export function testProgram(company: FakeCompany, program: Program, request: ProgramTestRequest): ProgramTestResult {
  const nowMs = company.clock.getTimeMs();
  const readings = listReadings(company, program.sensorIds, nowMs - TEST_HISTORY_MS).flatMap(
    ({ deviceId, ts, tempC }) => (tempC === null ? [] : { deviceId, timeMs: Date.parse(ts), tempC }),
  );
  const references = getReferences(company, program);
  const result = runProgramTest(program, request, { references, readings, timezone: company.timezone, nowMs });
  saveProgram(company, applyTestResult(program, result.passed, nowMs));
  return result;
}

export function runControlCycle(company: FakeCompany, program: Program): Program {
  const { timezone, cycleStatesByProgramId } = company;
  const nowMs = company.clock.getTimeMs();
  const { sensors, fans, valves } = getProgramDevices(getReferences(company, program));
  const inputC = calculateProgramInput(sensors, nowMs);
  const cycleState = cycleStatesByProgramId.get(program.id) ?? INITIAL_CYCLE_STATE;
  const decision = evaluateProgram(program, { fans, valves, inputC, cycleState, timezone, nowMs });
  cycleStatesByProgramId.set(program.id, decision.cycleState);
  for (const { device, request } of decision.commands) {
    sendCommand(company, device.id, { request, source: 'program', issuer: program });
  }
  return saveProgram(company, { ...program, evaluation: decision.evaluation });
}

export function activateProgram(company: FakeCompany, program: Program): Program {
  assertActivatable(program);
  for (const device of requireUnclaimedDevices(program.id, getReferences(company, program))) {
    company.devices.save({ ...device, activeProgram: { id: program.id, name: program.name } });
  }
  return runControlCycle(company, { ...program, state: 'active' });
}

export function deactivateProgram(company: FakeCompany, program: Program): Program {
  if (program.state !== 'active') return program;
  company.cycleStatesByProgramId.delete(program.id);
  for (const device of company.devices.list().filter(({ activeProgram }) => activeProgram?.id === program.id)) {
    company.devices.save({ ...device, activeProgram: null });
    if (device.type === 'sprinkler' && device.reported?.on) {
      sendCommand(company, device.id, { request: { action: 'off' }, source: 'program', issuer: program });
    }
  }
  return saveProgram(company, { ...program, state: 'inactive', evaluation: null });
}

export function listActivePrograms(company: FakeCompany): Program[] {
  return company.programs.list().filter(({ state }) => state === 'active');
}
