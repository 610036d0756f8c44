import { sortByName } from '@fanstead/domain/names';
import type { Controller, ControllerCredential, ControllerRequest } from '@fanstead/domain/schemas/controller';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import { hashSecret } from '../../secrets';
import { changeRecords } from '../changeRecords';
import { repeatLockStops } from '../commands/service';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { generatePassword, generateUsername } from './credentials';
import { deleteControllerRow, findControllerRows, insertControllerRow, updateControllerRow } from './repository';
import type { ControllerRow } from './repository';

function deriveController({ config, controllerConnections }: ServerContext, row: ControllerRow): Controller {
  const { passwordHash, ...record } = row;
  return {
    ...record,
    ...controllerConnections.getStatus(row.id),
    broker: {
      host: new URL(config.PUBLIC_URL).hostname,
      port: config.MQTT_PORT,
      tls: config.MQTT_TLS_CERT_FILE !== undefined,
    },
  };
}

export async function listControllers(context: ServerContext, companyId: string): Promise<Controller[]> {
  const rows = await findControllerRows(context.database, companyId);
  return sortByName(rows).map((row) => deriveController(context, row));
}

export async function createController(
  context: ServerContext,
  companyId: string,
  request: ControllerRequest,
): Promise<ControllerCredential> {
  const password = generatePassword();
  const row = await changeRecords(context, companyId, ['controllers'], (transaction) =>
    insertControllerRow(transaction, {
      ...request,
      companyId,
      username: generateUsername(),
      passwordHash: hashSecret(password),
      createdAt: formatTimestamp(context.clock.getTimeMs()),
    }),
  );
  return { ...deriveController(context, row), password };
}

export async function renameController(
  context: ServerContext,
  companyId: string,
  id: string,
  name: string,
): Promise<Controller> {
  const row = await changeRecords(context, companyId, ['controllers'], (transaction) =>
    updateControllerRow(transaction, companyId, id, { name }),
  );
  return deriveController(context, row);
}

export async function regeneratePassword(
  context: ServerContext,
  companyId: string,
  id: string,
): Promise<ControllerCredential> {
  const password = generatePassword();
  const row = await updateControllerRow(context.database, companyId, id, { passwordHash: hashSecret(password) });
  context.controllerConnections.disconnectController(id);
  return { ...deriveController(context, row), connected: false, password };
}

export async function deleteController(context: ServerContext, companyId: string, id: string): Promise<void> {
  await changeRecords(context, companyId, ['controllers', 'devices', 'discovered-devices'], (transaction) =>
    deleteControllerRow(transaction, companyId, id),
  );
  context.controllerConnections.disconnectController(id);
  const devices = await findDeviceSnapshots(context.database, companyId);
  const unassignedDevices = devices.filter(({ controllerId }) => controllerId === null);
  // These stops fail, which leaves them unconfirmed, so the next controller that reports a device receives one.
  await repeatLockStops(context, companyId, unassignedDevices);
}
