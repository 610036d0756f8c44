import { formatTimestamp } from '@fanstead/domain/time';
import { requestBody } from '../apiClient';
import { createBarn, createCompany, createCredential, createDevice, createMember } from '../fixtures';
import type { TestMember } from '../fixtures';
import { createImageForm } from '../testPlans';
import type { TestServer } from '../testServer';

const WHITE_8_BY_8_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWP4jwMwDC0JALoev0GybL49AAAAAElFTkSuQmCC',
  'base64',
);

export function createPlanUpload(): FormData {
  return createImageForm(WHITE_8_BY_8_PNG);
}

function postRecord(admin: TestMember, path: string, body: unknown): Promise<{ id: string }> {
  return requestBody(admin.api, 'POST', path, body);
}

/** Creates a company with a member of each role and a record of each kind. */
export async function createPopulatedCompany(server: TestServer) {
  const { id: companyId } = await createCompany(server);
  const [admin, operator, viewer, barn, emptyBarn, controller] = await Promise.all([
    createMember(server, companyId, 'admin'),
    createMember(server, companyId, 'operator'),
    createMember(server, companyId, 'viewer'),
    createBarn(server, companyId),
    createBarn(server, companyId),
    createCredential(server, companyId),
  ]);
  const [device, sensor, sprinkler, secondSprinkler] = await Promise.all([
    createDevice(server, barn),
    createDevice(server, barn, { type: 'sensor' }),
    createDevice(server, barn, { type: 'sprinkler' }),
    createDevice(server, barn, { type: 'sprinkler' }),
  ]);
  const rules = [{ thresholdC: 25, speedPct: 50 }];
  const raisedAt = formatTimestamp(server.clock.getTimeMs());
  const params = JSON.stringify({ barnName: barn.name, subjectName: device.name });
  const [floor, group, program, command, invitation, alarm] = await Promise.all([
    postRecord(admin, `/floors/${barn.floorId}/plan`, createPlanUpload()),
    postRecord(admin, '/groups', { barnId: barn.id, name: 'Group', fanIds: [device.id] }),
    postRecord(admin, '/programs', { name: 'Program', targetFanIds: [device.id], sensorIds: [sensor.id], rules }),
    postRecord(admin, `/devices/${device.id}/commands`, { action: 'on' }),
    postRecord(admin, '/invitations', { email: 'invited@example.com', role: 'viewer' }),
    server.database
      .insertInto('alarms')
      .values({ companyId, barnId: barn.id, deviceId: device.id, kind: 'offline', params, raisedAt })
      .returning('id')
      .executeTakeFirstOrThrow(),
    // A barn's only floor cannot be deleted.
    server.database.insertInto('floors').values({ companyId, barnId: barn.id, label: '2' }).execute(),
  ]);
  const devices = { device, sensor, sprinkler, secondSprinkler };
  return {
    companyId,
    members: { admin, operator, viewer },
    records: {
      ...devices,
      member: viewer,
      barn,
      emptyBarn,
      floor,
      controller,
      group,
      program,
      command,
      invitation,
      alarm,
    },
  };
}
